import { z } from 'zod';
import { createTaskQueue } from '../utils/taskQueue';
import { removeEntry, selectQueryEntry, updateEntry, type StoredCopy } from './queriesSlice';
import { showStorageFailure } from './storageFailure';
import type { AppThunk, StoredFormat } from './types';
import { decodeVersionedText, encodeVersionedText } from './versionedText';

/** File operations run in order, so that a slow write cannot outlive a deletion. */
const enqueue = createTaskQueue();

/** A copy's migrations receive and return the whole `StoredCopy`. */
function getCopyFormat({ schema, migrations }: StoredFormat): StoredFormat<Partial<StoredCopy>> {
  return { schema: z.object({ data: schema, fetchedAt: z.string() }), migrations };
}

/** A copy that cannot be read counts as absent; the next answer replaces it. */
export function loadStoredCopy(key: string, format: StoredFormat): AppThunk<Promise<void>> {
  return async (dispatch, getState, { responseCache }) => {
    if (selectQueryEntry(getState(), key).fetchedAt) return;
    dispatch(updateEntry({ key, changes: {} }));
    const text = await enqueue(() => responseCache.read(key)).catch(() => undefined);
    const entry = getState().queries[key];
    const isStillNeeded = entry !== undefined && !entry.fetchedAt;
    const copy = isStillNeeded && text && decodeVersionedText(getCopyFormat(format), text);
    if (copy) dispatch(updateEntry({ key, changes: copy }));
  };
}

export function saveStoredCopy(
  key: string,
  format: StoredFormat,
  copy: StoredCopy,
): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { responseCache }) =>
    enqueue(() => responseCache.write(key, encodeVersionedText(format, copy))).catch(
      showStorageFailure,
    );
}

export function deleteStoredCopy(key: string): AppThunk<Promise<void>> {
  return (dispatch, _getState, { responseCache }) => {
    dispatch(removeEntry(key));
    return enqueue(async () => responseCache.remove(key));
  };
}

export function deleteStoredCopies(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { responseCache }) => enqueue(async () => responseCache.clear());
}
