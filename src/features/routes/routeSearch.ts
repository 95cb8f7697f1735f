import { normalizeSearchText } from '@fairlead/domain/common/searchText';
import type { Route, RoutePort } from '@fairlead/domain/routes/routeEndpoints';

/** Words match at their start only, so that "ham" finds Hamburg and not Southampton. */
function matchesWordPrefixes(searchText: string, fields: string[]): boolean {
  const fieldWords = normalizeSearchText(fields.join(' ')).split(' ');
  return normalizeSearchText(searchText)
    .split(' ')
    .every((word) => fieldWords.some((fieldWord) => fieldWord.startsWith(word)));
}

export function matchesPort({ name, countryName, locode }: RoutePort, searchText: string): boolean {
  return matchesWordPrefixes(searchText, [name, countryName, locode, locode.slice(2)]);
}

export function matchesRoute({ id, name, ports }: Route, searchText: string): boolean {
  return (
    matchesWordPrefixes(searchText, [id, name]) ||
    ports.some((port) => matchesPort(port, searchText))
  );
}
