import { normalizeSearchText } from '@fairlead/domain/common/searchText';
import type { LocationRow } from '../tables';

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];
const BUCKET_KEY_LENGTH = 2;
/** Bounds the cost of a common prefix such as "san". Exact terms sort first, so they are kept. */
const MAX_ENTRIES_PER_LOOKUP = 150;
const MAX_ENTRIES_PER_LETTER = 20;

export interface IndexEntry {
  row: LocationRow;
  /** Its names and aliases, normalized and without spaces: "hongkong". */
  names: string[];
  /** `names` and each of their words: "hongkong", "hong", "kong". */
  nameTerms: string[];
}

/** Parallel arrays, sorted by term. */
interface Bucket {
  terms: string[];
  entries: IndexEntry[];
}

function createEntry(row: LocationRow): IndexEntry {
  const aliases =
    row.aliases?.split(/[,;/]/).filter((alias) => normalizeSearchText(alias) !== '') ?? [];
  const wordLists = [...new Set([row.name, row.unlocodeName ?? row.name, ...aliases])].map((name) =>
    normalizeSearchText(name).split(' '),
  );
  const names = wordLists.map((words) => words.join(''));
  return { row, names, nameTerms: [...new Set(names.concat(...wordLists))] };
}

/** The index of the first of `sortedTerms` that is not less than `term`. */
function findLowerBound(sortedTerms: string[], term: string): number {
  let low = 0;
  let high = sortedTerms.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((sortedTerms[middle] ?? '') < term) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** A sorted term list, split into buckets by its first letters so that a row is cheap to replace. */
export class LocationIndex {
  private readonly entriesByCode = new Map<string, IndexEntry>();
  private readonly buckets = new Map<string, Bucket>();

  constructor(private readonly getTerms = (entry: IndexEntry): string[] => entry.nameTerms) {}

  addRow(row: LocationRow): void {
    const entry = createEntry(row);
    this.entriesByCode.set(row.code, entry);
    for (const term of this.getTerms(entry)) {
      const bucket = this.getBucket(term);
      const termIndex = findLowerBound(bucket.terms, term);
      bucket.terms.splice(termIndex, 0, term);
      bucket.entries.splice(termIndex, 0, entry);
      this.buckets.set(term.slice(0, BUCKET_KEY_LENGTH), bucket);
    }
  }

  removeCode(code: string): void {
    const entry = this.entriesByCode.get(code);
    if (!entry) return;
    this.entriesByCode.delete(code);
    for (const term of this.getTerms(entry)) {
      const { terms, entries } = this.getBucket(term);
      const termIndex = entries.indexOf(entry, findLowerBound(terms, term));
      terms.splice(termIndex, 1);
      entries.splice(termIndex, 1);
    }
  }

  findByCode(code: string): IndexEntry | undefined {
    return this.entriesByCode.get(code);
  }

  /** The entries with a term that starts with `prefix`, once for each such term. */
  findByPrefix(prefix: string): IndexEntry[] {
    if (prefix.length === 1) {
      return this.findNextLetters(prefix).flatMap((letter) =>
        this.findByPrefix(prefix + letter).slice(0, MAX_ENTRIES_PER_LETTER),
      );
    }
    const { terms, entries } = this.getBucket(prefix);
    const start = findLowerBound(terms, prefix);
    let end = start;
    while (end - start < MAX_ENTRIES_PER_LOOKUP && terms[end]?.startsWith(prefix)) end++;
    return entries.slice(start, end);
  }

  /** The letters that can follow `prefix` in a term. After a very short prefix, any can. */
  findNextLetters(prefix: string): string[] {
    if (prefix.length < BUCKET_KEY_LENGTH) return ALPHABET;
    const letters: string[] = [];
    const { terms } = this.getBucket(prefix);
    let term = terms[findLowerBound(terms, `${prefix}\u0000`)];
    while (term?.startsWith(prefix)) {
      const letter = term.charAt(prefix.length);
      letters.push(letter);
      term = terms[findLowerBound(terms, `${prefix}${letter}\uffff`)];
    }
    return letters;
  }

  private getBucket(term: string): Bucket {
    return this.buckets.get(term.slice(0, BUCKET_KEY_LENGTH)) ?? { terms: [], entries: [] };
  }
}
