import { getDistanceKm, type Coordinates } from '../common/coordinates';
import { matchesSearchQuery } from '../common/searchText';
import type { Office } from './office';

/** Names in everyday use that the official country name does not contain. */
const COUNTRY_ALIASES: Record<string, string> = {
  AE: 'UAE',
  CI: 'Ivory Coast',
  GB: 'UK Great Britain',
  NL: 'Holland',
  TR: 'Turkey',
  US: 'USA',
};

export interface RankedOffice {
  office: Office;
  distanceKm?: number;
}

export function filterOffices(offices: Office[], query: string): Office[] {
  return offices.filter(({ name, city, country, countryName }) =>
    matchesSearchQuery(query, [name, city, country, countryName, COUNTRY_ALIASES[country]]),
  );
}

/** Nearest to `position` first, or alphabetical by name without a position. */
export function rankOffices(offices: Office[], position?: Coordinates): RankedOffice[] {
  const collator = new Intl.Collator('en');
  const alphabeticalOffices = [...offices].sort((first, second) =>
    collator.compare(first.name, second.name),
  );
  if (!position) return alphabeticalOffices.map((office) => ({ office }));
  return alphabeticalOffices
    .map((office) => ({ office, distanceKm: getDistanceKm(position, office) }))
    .sort((first, second) => first.distanceKm - second.distanceKm);
}
