import { normalizeSearchText } from '@fairlead/domain/common/searchText';
import type { LocationKind } from '@fairlead/domain/locations/location';
import type { LocationRow } from '../tables';
import { listCorrections } from './corrections';
import type { IndexEntry, LocationIndex } from './locationIndex';
import { matchesQualifier } from './qualifiers';

const STOP_WORDS = ['port', 'of'];
const MIN_LENGTH_FOR_TYPO = 4;
/** With a typo, a shorter word would be the start of too many unrelated names. */
const MIN_LENGTH_FOR_PREFIX_TYPO = 6;

export interface SearchQuery {
  /** Normalized and without spaces, so that "hai phong" and "haiphong" match each other. */
  text: string;
  words: string[];
  /** The query read as a location code: "nl rtm" gives NLRTM. */
  code: string;
  kind?: LocationKind;
}

/** Best first. */
enum MatchQuality {
  Name,
  Code,
  NamePrefix,
  WordPrefix,
  Qualifier,
}

export interface Match {
  row: LocationRow;
  quality: MatchQuality;
}

export function parseQuery(rawQuery: string, kind?: LocationKind): SearchQuery {
  const words = normalizeSearchText(rawQuery).split(' ');
  return {
    text: words.join(''),
    words: words.filter((word) => !STOP_WORDS.includes(word)),
    code: rawQuery.replace(/\s/g, '').toUpperCase(),
    kind,
  };
}

function getQuality({ names, nameTerms }: IndexEntry, prefix: string): MatchQuality {
  if (names.includes(prefix)) return MatchQuality.Name;
  if (names.some((name) => name.startsWith(prefix))) return MatchQuality.NamePrefix;
  if (nameTerms.some((term) => term.startsWith(prefix))) return MatchQuality.WordPrefix;
  return MatchQuality.Qualifier;
}

function toMatches(entries: IndexEntry[], prefix: string): Match[] {
  return entries.map((entry) => ({ row: entry.row, quality: getQuality(entry, prefix) }));
}

function hasEveryWord({ row, nameTerms }: IndexEntry, words: string[]): boolean {
  return words.every(
    (word) => nameTerms.some((term) => term.startsWith(word)) || matchesQualifier(row, word),
  );
}

function matchTypo(index: LocationIndex, mistypedWord: string, otherWords: string[]): Match[] {
  if (mistypedWord.length < MIN_LENGTH_FOR_TYPO) return [];
  const acceptsPrefix = mistypedWord.length >= MIN_LENGTH_FOR_PREFIX_TYPO;
  return listCorrections(index, mistypedWord).flatMap((correction) => {
    const entries = index
      .findByPrefix(correction)
      .filter((entry) => acceptsPrefix || entry.nameTerms.includes(correction))
      .filter((entry) => hasEveryWord(entry, otherWords));
    return toMatches(entries, correction);
  });
}

/** "rott", "NL RTM" */
function matchText(index: LocationIndex, { text, code }: SearchQuery): Match[] {
  const matches = toMatches(index.findByPrefix(text), text);
  const row = index.findByCode(code)?.row;
  return row ? [...matches, { row, quality: MatchQuality.Code }] : matches;
}

/** "valencia spain", "port of rotterdam" */
function matchWords(index: LocationIndex, { words }: SearchQuery): Match[] {
  return words.flatMap((word) => {
    const entries = index.findByPrefix(word).filter((entry) => hasEveryWord(entry, words));
    return toMatches(entries, word);
  });
}

/** "roterdam", "los angles" */
function matchMistypedText(index: LocationIndex, { text }: SearchQuery): Match[] {
  return matchTypo(index, text, []).filter(({ quality }) => quality !== MatchQuality.Qualifier);
}

/** "roterdam netherlands" */
function matchMistypedFirstWord(index: LocationIndex, { text, words }: SearchQuery): Match[] {
  const [firstWord = text, ...otherWords] = words;
  return firstWord === text ? [] : matchTypo(index, firstWord, otherWords);
}

/** The matches of the strictest strategy that finds any. A location can occur more than once. */
export function findMatches(index: LocationIndex, query: SearchQuery): Match[] {
  const hasKind = ({ row }: Match): boolean => query.kind === undefined || row.kind === query.kind;
  for (const applyStrategy of [matchText, matchWords, matchMistypedText, matchMistypedFirstWord]) {
    const matches = applyStrategy(index, query).filter(hasKind);
    if (matches.length > 0) return matches;
  }
  return [];
}
