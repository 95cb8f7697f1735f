import { createAction, type Dispatch, type Middleware } from '@reduxjs/toolkit';
import type { RecordStorage } from '../services/recordStorage';
import { createTaskQueue } from '../utils/taskQueue';
import {
  findChangedRecords,
  findStoredField,
  type SliceStates,
  type StoredRecord,
} from './records';
import { showStorageFailure } from './storageFailure';
import type { StoreModule } from './types';
import { decodeVersionedText, encodeVersionedText } from './versionedText';

export const applyStoredRecords = createAction<StoredRecord[]>('store/applyStoredRecords');
export const resetState = createAction('store/resetState');

/**
 * Keeps stored fields and storage in step. A second tab and the background task write to the same
 * storage, so only records that changed are written, and only records that changed are read back.
 */
export class Persistence {
  private readonly enqueue = createTaskQueue();
  /** What storage held when this instance last read or wrote each key. */
  private readonly knownTexts = new Map<string, string | undefined>();
  /** A record stays here until its write succeeds, so a failed write is retried with the next. */
  private readonly unsavedRecords = new Map<string, StoredRecord>();

  constructor(
    private readonly modules: StoreModule[],
    private readonly storage: RecordStorage,
  ) {}

  readonly middleware: Middleware = (store) => (next) => (action) => {
    if (applyStoredRecords.match(action) || resetState.match(action)) return next(action);
    const stateBefore = store.getState() as SliceStates;
    const result = next(action);
    const records = findChangedRecords(this.modules, stateBefore, store.getState() as SliceStates);
    for (const record of records) this.unsavedRecords.set(record.key, record);
    if (records.length > 0) void this.saveChanges();
    return result;
  };

  loadChanges(dispatch: Dispatch): Promise<void> {
    return this.enqueue(async () => {
      const texts = await this.storage.readAll();
      const records: StoredRecord[] = [];
      for (const key of new Set([...this.knownTexts.keys(), ...texts.keys()])) {
        const text = texts.get(key);
        const field = findStoredField(this.modules, key);
        if (!field || text === this.knownTexts.get(key) || this.unsavedRecords.has(key)) continue;
        this.knownTexts.set(key, text);
        records.push({ key, value: text ? decodeVersionedText(field, text) : undefined });
      }
      if (records.length > 0) dispatch(applyStoredRecords(records));
    });
  }

  saveChanges(): Promise<void> {
    return this.enqueue(async () => {
      const writes = [...this.unsavedRecords.values()].map((record) => this.saveRecord(record));
      const results = await Promise.allSettled(writes);
      if (results.some(({ status }) => status === 'rejected')) showStorageFailure();
    });
  }

  deleteRecords(): Promise<void> {
    this.unsavedRecords.clear();
    return this.enqueue(async () => {
      await this.storage.clear();
      this.knownTexts.clear();
    });
  }

  private async saveRecord(record: StoredRecord): Promise<void> {
    const { key, value } = record;
    const field = findStoredField(this.modules, key);
    const text = field && value !== undefined ? encodeVersionedText(field, value) : undefined;
    await (text ? this.storage.write(key, text) : this.storage.remove(key));
    this.knownTexts.set(key, text);
    if (this.unsavedRecords.get(key) === record) this.unsavedRecords.delete(key);
  }
}
