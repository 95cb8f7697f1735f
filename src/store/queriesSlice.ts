import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiError } from '../services/apiClient';
import type { RootState } from './types';

export interface QueryEntry<Data = unknown> {
  /** The last good answer. A failed refresh sets `error` and leaves this as it is. */
  data?: Data;
  fetchedAt?: string;
  error?: ApiError;
  /** Requests are numbered in the order in which they start. */
  firstRequest?: number;
  latestRequest: number;
  answeredRequest: number;
}

export interface StoredCopy<Data = unknown> {
  data: Data;
  fetchedAt: string;
}

type QueriesState = Record<string, QueryEntry | undefined>;

declare module './types' {
  interface RootState {
    queries: QueriesState;
  }
}

const EMPTY_ENTRY: QueryEntry = { latestRequest: 0, answeredRequest: 0 };
const initialState: QueriesState = {};

export const queriesSlice = createSlice({
  name: 'queries',
  initialState,
  reducers: {
    updateEntry(state, { payload }: PayloadAction<{ key: string; changes: Partial<QueryEntry> }>) {
      Object.assign((state[payload.key] ??= { ...EMPTY_ENTRY }), payload.changes);
    },
    removeEntry(state, { payload: key }: PayloadAction<string>) {
      delete state[key];
    },
  },
});

export const { updateEntry, removeEntry } = queriesSlice.actions;

export function selectQueryEntry<Data>(state: RootState, key: string): QueryEntry<Data> {
  return (state.queries[key] ?? EMPTY_ENTRY) as QueryEntry<Data>;
}
