import { shallowEqual } from 'react-redux';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/types';
import { useAutoRefresh } from '../../store/useAutoRefresh';
import type { QueryResult } from '../../store/useQuery';
import { selectShipmentEntry, selectWatchedShipmentIds } from '../shipments/shipmentSelectors';
import { refreshWatchedShipments } from '../shipments/watchThunks';

/** A shipment that the server no longer finds reports that on its own card. */
function selectCombinedStatus(state: RootState): Omit<QueryResult, 'refresh'> {
  const entries = selectWatchedShipmentIds(state)
    .map((shipmentId) => selectShipmentEntry(state, shipmentId))
    .filter(({ error }) => error?.kind !== 'notFound');
  const [oldestFetchedAt] = entries.flatMap(({ fetchedAt }) => fetchedAt ?? []).sort();
  return {
    fetchedAt: oldestFetchedAt,
    error: entries.find(({ error }) => error)?.error,
    isFetching: entries.some((entry) => entry.latestRequest > entry.answeredRequest),
  };
}

/** Refreshes all watched shipments, and reports on them as one query. */
export function useWatchedShipmentsQuery(): QueryResult {
  const dispatch = useAppDispatch();
  const shipmentIds = useAppSelector(selectWatchedShipmentIds);
  const refresh = (): Promise<void> => dispatch(refreshWatchedShipments());
  useAutoRefresh(shipmentIds.join(), refresh);
  return { ...useAppSelector(selectCombinedStatus, shallowEqual), refresh };
}
