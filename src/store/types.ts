import type { Reducer, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { z } from 'zod';
import type { Services } from '../services/services';

/** Each slice adds its own key by declaration merging, so the store imports no feature. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface RootState {}

export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;

/** Upgrades a stored value by one format version. */
type Migration = (value: unknown) => unknown;

export interface StoredFormat<Value = unknown> {
  schema: z.ZodType<Value, z.ZodTypeDef, unknown>;
  /** Oldest first. The current format version is their count plus one. */
  migrations?: Migration[];
}

export interface StoredField extends StoredFormat {
  /** The field is a `Record<id, Value>`, and each entry is stored under a key of its own. */
  isCollection?: boolean;
}

export interface StoreModule {
  slice: { name: string; reducer: Reducer };
  /** The fields of the slice that survive a restart. */
  storedFields?: Record<string, StoredField>;
  /** Runs once stored records are loaded, and again after "Delete all local data". */
  initialize?: AppThunk;
  /** Runs before "Delete all local data", to remove what the feature keeps outside the store. */
  deleteExternalData?: AppThunk<Promise<void> | void>;
}
