import { normalizeSearchText } from '@fairlead/domain/common/searchText';
import { getCountryName } from '../countryNames';
import type { LocationRow } from '../tables';

const COUNTRY_ABBREVIATIONS: Record<string, string> = { AE: 'UAE', GB: 'UK', US: 'USA' };

const countryWordsByCode = new Map<string, string[]>();

function getCountryWords(country: string): string[] {
  let words = countryWordsByCode.get(country);
  if (!words) {
    const names = `${getCountryName(country)} ${COUNTRY_ABBREVIATIONS[country] ?? ''}`;
    words = normalizeSearchText(names).split(' ');
    countryWordsByCode.set(country, words);
  }
  return words;
}

/** The location's code, with and without its country, and the words of its country's name. */
export function getQualifiers({ code, country }: LocationRow): string[] {
  const codeTerm = code.toLowerCase();
  return [codeTerm, codeTerm.slice(country.length), ...getCountryWords(country)];
}

/** A qualifier tells namesakes apart: "valencia spain", "portland or", "rotterdam nlrtm". */
export function matchesQualifier(
  { code, country, subdivision }: LocationRow,
  word: string,
): boolean {
  return (
    [code, country, subdivision].includes(word.toUpperCase()) ||
    getCountryWords(country).some((countryWord) => countryWord.startsWith(word))
  );
}
