import type { ApiError } from '../services/apiClient';
import { useAppDispatch, useAppSelector } from './hooks';
import { runQuery, type Query } from './queries';
import { selectQueryEntry } from './queriesSlice';
import { useAutoRefresh } from './useAutoRefresh';

export interface QueryResult<Data = unknown> {
  data?: Data;
  fetchedAt?: string;
  error?: ApiError;
  isFetching: boolean;
  refresh: () => Promise<void>;
}

/** Pass undefined while there is nothing to ask. */
export function useQuery<Data>(query: Query<Data> | undefined): QueryResult<Data> {
  const dispatch = useAppDispatch();
  const key = query?.key ?? '';
  const { data, fetchedAt, error, latestRequest, answeredRequest } = useAppSelector((state) =>
    selectQueryEntry<Data>(state, key),
  );

  async function refresh(): Promise<void> {
    if (query) await dispatch(runQuery(query));
  }
  useAutoRefresh(key, refresh);

  return { data, fetchedAt, error, isFetching: latestRequest > answeredRequest, refresh };
}
