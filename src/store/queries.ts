import type { Endpoint } from '@fairlead/domain/common/endpoint';
import type { z } from 'zod';
import type { ApiClient, ApiResult } from '../services/apiClient';
import { selectQueryEntry, updateEntry } from './queriesSlice';
import { loadStoredCopy, saveStoredCopy } from './storedCopies';
import type { AppThunk, StoredFormat } from './types';

/** A read from the API. Two queries with the same `key` are the same read. */
export interface Query<Data> {
  key: string;
  send: (api: ApiClient) => Promise<ApiResult<Data>>;
  /** When set, the answer is kept on the device and shown at once the next time. */
  storedFormat?: StoredFormat<Data>;
}

let requestCount = 0;

/** A read that needs a connection. */
export function createQuery<Input extends z.ZodTypeAny, Output extends z.ZodTypeAny>(
  endpoint: Endpoint<Input, Output>,
  input: z.input<Input>,
): Query<z.output<Output>> {
  return {
    key: `${endpoint.path} ${JSON.stringify(input)}`,
    send: (api) => api.send(endpoint, input),
  };
}

/** A read that works offline. `key` names the stored copy, so it must stay across releases. */
export function createStoredQuery<Input extends z.ZodTypeAny, Output extends z.ZodTypeAny>(
  key: string,
  endpoint: Endpoint<Input, Output>,
  input: z.input<Input>,
): Query<z.output<Output>> {
  return { ...createQuery(endpoint, input), key, storedFormat: { schema: endpoint.output } };
}

function applyResult<Data>(
  { key, storedFormat }: Query<Data>,
  answeredRequest: number,
  result: ApiResult<Data>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const entry = selectQueryEntry(getState(), key);
    const wasDeleted = entry.firstRequest === undefined || entry.firstRequest > answeredRequest;
    const wasSuperseded = entry.answeredRequest > answeredRequest;
    if (wasDeleted || wasSuperseded) return;
    if (!result.ok) {
      dispatch(updateEntry({ key, changes: { answeredRequest, error: result.error } }));
      return;
    }
    // Unchanged data keeps its identity, so that components showing it do not render again.
    const isUnchanged = JSON.stringify(entry.data) === JSON.stringify(result.data);
    const copy = {
      data: isUnchanged ? entry.data : result.data,
      fetchedAt: new Date().toISOString(),
    };
    dispatch(updateEntry({ key, changes: { ...copy, answeredRequest, error: undefined } }));
    if (storedFormat) await dispatch(saveStoredCopy(key, storedFormat, copy));
  };
}

/**
 * Shows the stored copy at once, then refreshes it. Pass `requestNumber` only when `query.send`
 * replays the answer of an earlier request, so that it cannot replace a newer answer.
 */
export function runQuery<Data>(
  query: Query<Data>,
  requestNumber = ++requestCount,
): AppThunk<Promise<ApiResult<Data>>> {
  return async (dispatch, getState, { api }) => {
    const entry = selectQueryEntry(getState(), query.key);
    const firstRequest = Math.min(requestNumber, entry.firstRequest ?? requestNumber);
    const latestRequest = Math.max(requestNumber, entry.latestRequest);
    dispatch(updateEntry({ key: query.key, changes: { firstRequest, latestRequest } }));
    const pendingResult = query.send(api);
    if (query.storedFormat) await dispatch(loadStoredCopy(query.key, query.storedFormat));
    const result = await pendingResult;
    await dispatch(applyResult(query, requestNumber, result));
    return result;
  };
}
