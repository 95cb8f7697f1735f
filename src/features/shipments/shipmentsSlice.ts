import { referenceTypeSchema } from '@fairlead/domain/shipments/shipment';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

const MAX_HISTORY_ENTRIES = 50;

const shipmentKeySchema = z.object({
  shipmentId: z.string(),
  reference: z.string(),
  refType: referenceTypeSchema,
});

export const watchSchema = shipmentKeySchema.extend({
  label: z.string().optional(),
  sortIndex: z.number(),
  watchedAt: z.string(),
});
export type Watch = z.infer<typeof watchSchema>;

export const historyEntrySchema = shipmentKeySchema.extend({
  route: z.string().optional(),
  lookedUpAt: z.string(),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

interface ShipmentsState {
  /** By shipment id, so a watch stays with its journey when the container is reused. */
  watches: Record<string, Watch>;
  /** By reference, so a repeated lookup replaces its entry. */
  history: Record<string, HistoryEntry>;
  areStoredCopiesLoaded: boolean;
}

declare module '../../store/types' {
  interface RootState {
    shipments: ShipmentsState;
  }
}

const initialState: ShipmentsState = { watches: {}, history: {}, areStoredCopiesLoaded: false };

function sortNewestFirst(history: ShipmentsState['history']): HistoryEntry[] {
  return Object.values(history).sort((a, b) => Date.parse(b.lookedUpAt) - Date.parse(a.lookedUpAt));
}

export const shipmentsSlice = createSlice({
  name: 'shipments',
  initialState,
  reducers: {
    addWatch({ watches }, { payload }: PayloadAction<Omit<Watch, 'sortIndex'>>) {
      const sortIndexes = Object.values(watches).map(({ sortIndex }) => sortIndex);
      watches[payload.shipmentId] ??= { ...payload, sortIndex: Math.max(-1, ...sortIndexes) + 1 };
    },
    removeWatch({ watches }, { payload: shipmentId }: PayloadAction<string>) {
      delete watches[shipmentId];
    },
    setWatchLabel({ watches }, { payload }: PayloadAction<{ shipmentId: string; label: string }>) {
      const watch = watches[payload.shipmentId];
      if (watch) watch.label = payload.label.trim() || undefined;
    },
    setWatchOrder({ watches }, { payload: shipmentIds }: PayloadAction<string[]>) {
      shipmentIds.forEach((shipmentId, index) => {
        const watch = watches[shipmentId];
        if (watch) watch.sortIndex = index;
      });
    },
    addHistoryEntry({ history }, { payload }: PayloadAction<HistoryEntry>) {
      history[payload.reference] = payload;
      const olderEntries = sortNewestFirst(history).filter((entry) => entry !== payload);
      for (const { reference } of olderEntries.slice(MAX_HISTORY_ENTRIES - 1)) {
        delete history[reference];
      }
    },
    removeHistoryEntries({ history }, { payload: references }: PayloadAction<string[]>) {
      for (const reference of references) delete history[reference];
    },
    markStoredCopiesLoaded(state) {
      state.areStoredCopiesLoaded = true;
    },
  },
  selectors: {
    selectWatch: (state, shipmentId: string): Watch | undefined => state.watches[shipmentId],
    selectWatches: createSelector([(state: ShipmentsState) => state.watches], (watches) =>
      Object.values(watches).sort((a, b) => a.sortIndex - b.sortIndex),
    ),
    selectHistory: createSelector([(state: ShipmentsState) => state.history], sortNewestFirst),
    selectAreStoredCopiesLoaded: (state) => state.areStoredCopiesLoaded,
  },
});

export const {
  addWatch,
  removeWatch,
  setWatchLabel,
  setWatchOrder,
  addHistoryEntry,
  removeHistoryEntries,
  markStoredCopiesLoaded,
} = shipmentsSlice.actions;

export const { selectWatch, selectWatches, selectHistory, selectAreStoredCopiesLoaded } =
  shipmentsSlice.selectors;
