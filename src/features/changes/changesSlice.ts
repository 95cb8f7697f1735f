import { baselineSchema, type Baseline } from '@fairlead/domain/changes/baseline';
import { shipmentChangeSchema, type ShipmentChange } from '@fairlead/domain/changes/shipmentChange';
import type { OffsetTime } from '@fairlead/domain/common/primitives';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { StoreModule } from '../../store/types';
import { removeWatch } from '../shipments/shipmentsSlice';

const MAX_LOG_ENTRIES = 20;

const logEntrySchema = z.object({
  sequenceNumber: z.number(),
  detectedAt: z.string(),
  change: shipmentChangeSchema,
});
export type LogEntry = z.infer<typeof logEntrySchema>;

const changeLogSchema = z.object({
  baseline: baselineSchema,
  /** When the answer behind `baseline` was fetched. */
  fetchedAt: z.string(),
  /** Newest first. */
  entries: z.array(logEntrySchema),
  lastSeenNumber: z.number(),
});
type ChangeLog = z.infer<typeof changeLogSchema>;

interface ChangesState {
  /** By shipment id. */
  logs: Record<string, ChangeLog>;
}

interface Comparison {
  shipmentId: string;
  fetchedAt: string;
  baseline: Baseline;
  changes: ShipmentChange[];
}

declare module '../../store/types' {
  interface RootState {
    changes: ChangesState;
  }
}

const initialState: ChangesState = { logs: {} };

function getLatestNumber({ entries }: ChangeLog): number {
  return entries[0]?.sequenceNumber ?? 0;
}

const slice = createSlice({
  name: 'changes',
  initialState,
  reducers: {
    applyComparison({ logs }, { payload }: PayloadAction<Comparison>) {
      const { shipmentId, fetchedAt, baseline, changes } = payload;
      const log = logs[shipmentId] ?? { baseline, fetchedAt, entries: [], lastSeenNumber: 0 };
      const newEntries = changes.map((change, index) => ({
        sequenceNumber: getLatestNumber(log) + index + 1,
        detectedAt: fetchedAt,
        change,
      }));
      const entries = [...newEntries.reverse(), ...log.entries].slice(0, MAX_LOG_ENTRIES);
      logs[shipmentId] = { ...log, baseline, fetchedAt, entries };
    },
    markChangesSeen({ logs }, { payload: shipmentId }: PayloadAction<string>) {
      const log = logs[shipmentId];
      if (log) log.lastSeenNumber = getLatestNumber(log);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(removeWatch, ({ logs }, { payload: shipmentId }) => {
      delete logs[shipmentId];
    }),
  selectors: {
    selectChangeLog: ({ logs }, shipmentId: string): ChangeLog | undefined => logs[shipmentId],
    selectFirstSeenEta({ logs }, shipmentId: string): OffsetTime | undefined {
      const baseline = logs[shipmentId]?.baseline;
      if (!baseline?.etaLocationKey) return undefined;
      return baseline.etas[baseline.etaLocationKey]?.firstSeenTime;
    },
    selectUnseenChangeCount({ logs }, shipmentId: string): number {
      const log = logs[shipmentId];
      return log ? Math.min(getLatestNumber(log) - log.lastSeenNumber, MAX_LOG_ENTRIES) : 0;
    },
  },
});

export const { applyComparison, markChangesSeen } = slice.actions;
export const { selectChangeLog, selectFirstSeenEta, selectUnseenChangeCount } = slice.selectors;

export const changesModule: StoreModule = {
  slice,
  storedFields: { logs: { schema: changeLogSchema, isCollection: true } },
};
