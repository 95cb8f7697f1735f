import { locationCodeSchema } from '@fairlead/domain/common/primitives';
import type { Location } from '@fairlead/domain/locations/location';
import { useAppSelector } from '../../store/hooks';
import { useQuery, type QueryResult } from '../../store/useQuery';
import { createPlaceSearchQuery } from './placesApi';
import { selectRecentPlaces } from './placesSlice';

/**
 * Resolves an untrusted location code from a link or a prefill. A recent pick resolves offline.
 * A malformed or unknown code gives a `notFound` error; an undefined one gives no error.
 */
export function usePlaceByCode(rawCode: string | undefined): QueryResult<Location> {
  const code = locationCodeSchema.safeParse(rawCode).data;
  const hasCode = (location: Location): boolean => location.code === code;
  const recentPlace = useAppSelector(selectRecentPlaces).find(hasCode);
  const search = useQuery(code ? createPlaceSearchQuery(code) : undefined);

  const data = search.data?.find(hasCode) ?? recentPlace;
  if (data || rawCode === undefined) return { ...search, data, error: undefined };
  const isUnknown = code === undefined || search.data !== undefined;
  return { ...search, data, error: isUnknown ? { kind: 'notFound' } : search.error };
}
