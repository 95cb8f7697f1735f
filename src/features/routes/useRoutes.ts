import type { Route } from '@fairlead/domain/routes/routeEndpoints';
import { useEffect } from 'react';
import { useAppDispatch } from '../../store/hooks';
import { useQuery, type QueryResult } from '../../store/useQuery';
import { useTheme } from '../../theme/useTheme';
import { routesQuery, syncRouteImages } from './routesApi';

/** Also prefetches every route's image, so that a route first opened offline has its map. */
export function useRoutes(): QueryResult<Route[]> {
  const dispatch = useAppDispatch();
  const { scheme } = useTheme();
  const query = useQuery(routesQuery);
  const { data: routes, fetchedAt } = query;

  useEffect(() => {
    const sync = new AbortController();
    if (routes) void dispatch(syncRouteImages(routes, scheme, sync.signal));
    return () => sync.abort();
  }, [dispatch, routes, fetchedAt, scheme]);

  return query;
}

/** `routeId` may come from a link. An unknown one gives a `notFound` error. */
export function useRouteById(routeId: string): QueryResult<Route> {
  const query = useQuery(routesQuery);
  const data = query.data?.find(({ id }) => id === routeId);
  const isUnknown = query.data !== undefined && data === undefined && !query.error;
  return { ...query, data, error: isUnknown ? { kind: 'notFound' } : query.error };
}
