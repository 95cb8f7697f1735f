import type { LocationKind } from '@fairlead/domain/locations/location';
import type { LocationMatch } from '@fairlead/domain/locations/locationEndpoints';
import { useEffect, useState } from 'react';
import { useQuery, type QueryResult } from '../../store/useQuery';
import { createPlaceSearchQuery } from './placesApi';

const DEBOUNCE_DELAY_MS = 150;

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText;
}

/** The previous matches stay in `data` while the next load, so the list does not flicker. */
export function usePlaceSearch(text: string, kind?: LocationKind): QueryResult<LocationMatch[]> {
  const search = useQuery(createPlaceSearchQuery(useDebouncedText(text), kind));
  const [previousMatches, setPreviousMatches] = useState(search.data);
  const isSettled = search.data !== undefined || search.error !== undefined;
  if (isSettled && search.data !== previousMatches) setPreviousMatches(search.data);
  return isSettled ? search : { ...search, data: previousMatches };
}
