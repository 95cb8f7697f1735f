import type { LocationKind } from '@fairlead/domain/locations/location';
import {
  locationsEndpoint,
  type LocationMatch,
} from '@fairlead/domain/locations/locationEndpoints';
import { createQuery, type Query } from '../../store/queries';

export function createPlaceSearchQuery(text: string, kind?: LocationKind): Query<LocationMatch[]> {
  return createQuery(locationsEndpoint, { q: text, kind });
}
