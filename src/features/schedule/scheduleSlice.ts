import { localDateSchema } from '@fairlead/domain/common/primitives';
import { locationSchema } from '@fairlead/domain/locations/location';
import { dateModeSchema } from '@fairlead/domain/schedules/scheduleSearch';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { RootState, StoreModule } from '../../store/types';

const MAX_HISTORY_ENTRIES = 20;

const scheduleQuerySchema = z.object({
  id: z.string(),
  origin: locationSchema,
  destination: locationSchema,
  dateMode: dateModeSchema,
  startDate: localDateSchema,
  weeks: z.number().int(),
  searchedAt: z.string(),
});
export type ScheduleQuery = z.infer<typeof scheduleQuerySchema>;

interface ScheduleState {
  history: Record<string, ScheduleQuery>;
}

declare module '../../store/types' {
  interface RootState {
    schedule: ScheduleState;
  }
}

function listNewestFirst(history: ScheduleState['history']): ScheduleQuery[] {
  return Object.values(history).sort((a, b) => b.searchedAt.localeCompare(a.searchedAt));
}

const initialState: ScheduleState = { history: {} };

const slice = createSlice({
  name: 'schedule',
  initialState,
  reducers: {
    /** The id is derived from the search, so a repeated search moves to the top. */
    addHistoryEntry({ history }, { payload }: PayloadAction<Omit<ScheduleQuery, 'id'>>) {
      const { origin, destination, dateMode, startDate, weeks } = payload;
      const id = [origin.code, destination.code, dateMode, startDate, weeks].join('_');
      history[id] = { ...payload, id };
      for (const entry of listNewestFirst(history).slice(MAX_HISTORY_ENTRIES)) {
        delete history[entry.id];
      }
    },
    removeHistoryEntries({ history }, { payload: ids }: PayloadAction<string[]>) {
      for (const id of ids) delete history[id];
    },
  },
});

export const { addHistoryEntry, removeHistoryEntries } = slice.actions;

export const selectScheduleHistory = createSelector(
  (state: RootState) => state.schedule.history,
  listNewestFirst,
);

export const scheduleModule: StoreModule = {
  slice,
  storedFields: { history: { schema: scheduleQuerySchema, isCollection: true } },
};
