import type { LocationKind } from '@fairlead/domain/locations/location';
import type { LocationMatch } from '@fairlead/domain/locations/locationEndpoints';
import { toLocation } from '../queries';
import type { LocationRow } from '../tables';
import { findMatches, parseQuery, type Match, type SearchQuery } from './findMatches';
import type { LocationIndex } from './locationIndex';
import type { ServedLocations } from './servedLocations';

const MAX_RESULT_COUNT = 20;

function compareUnservedMatches(first: Match, second: Match): number {
  return (
    first.quality - second.quality ||
    Number(second.row.staffColumns.length > 0) - Number(first.row.staffColumns.length > 0) ||
    Number(second.row.kind === 'PORT') - Number(first.row.kind === 'PORT') ||
    first.row.name.length - second.row.name.length ||
    (first.row.code < second.row.code ? -1 : 1)
  );
}

function findRows(
  index: LocationIndex,
  served: ServedLocations,
  query: SearchQuery,
): LocationRow[] {
  const getRank = ({ row }: Match): number => served.ranks.get(row.code) ?? 0;
  const servedMatches = findMatches(served.index, query).sort(
    (first, second) => first.quality - second.quality || getRank(first) - getRank(second),
  );
  const unservedMatches = findMatches(index, query)
    .filter(({ row }) => !served.ranks.has(row.code))
    .sort(compareUnservedMatches);
  return [...new Set([...servedMatches, ...unservedMatches].map(({ row }) => row))];
}

export function searchLocations(
  index: LocationIndex,
  served: ServedLocations,
  rawQuery: string,
  kind?: LocationKind,
): LocationMatch[] {
  const query = parseQuery(rawQuery, kind);
  const rows =
    rawQuery.trim() === ''
      ? served.rows.filter((row) => kind === undefined || row.kind === kind)
      : findRows(index, served, query);
  return rows
    .filter(({ code }, rowIndex) => rowIndex < MAX_RESULT_COUNT || code === query.code)
    .map((row) => ({
      ...toLocation(row),
      subdivision: row.subdivision,
      isServed: served.ranks.has(row.code),
    }));
}
