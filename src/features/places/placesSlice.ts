import { locationSchema, type Location } from '@fairlead/domain/locations/location';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { RootState, StoreModule } from '../../store/types';

const MAX_RECENT_PICKS = 8;

const recentPickSchema = z.object({ location: locationSchema, pickedAt: z.string() });
type RecentPick = z.infer<typeof recentPickSchema>;

interface PlacesState {
  /** By location code. */
  recentPicks: Record<string, RecentPick>;
}

declare module '../../store/types' {
  interface RootState {
    places: PlacesState;
  }
}

function sortNewestFirst(recentPicks: PlacesState['recentPicks']): Location[] {
  return Object.values(recentPicks)
    .sort((first, second) => second.pickedAt.localeCompare(first.pickedAt))
    .map(({ location }) => location);
}

const initialState: PlacesState = { recentPicks: {} };

const slice = createSlice({
  name: 'places',
  initialState,
  reducers: {
    addRecentPick({ recentPicks }, { payload }: PayloadAction<RecentPick>) {
      recentPicks[payload.location.code] = payload;
      const evictedLocations = sortNewestFirst(recentPicks).slice(MAX_RECENT_PICKS);
      for (const { code } of evictedLocations) delete recentPicks[code];
    },
  },
});

export const { addRecentPick } = slice.actions;

export const selectRecentPlaces = createSelector(
  (state: RootState) => state.places.recentPicks,
  sortNewestFirst,
);

export const placesModule: StoreModule = {
  slice,
  storedFields: { recentPicks: { schema: recentPickSchema, isCollection: true } },
};
