import type { ShipmentReference } from '@fairlead/domain/shipments/reference';
import type { Shipment } from '@fairlead/domain/shipments/shipment';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectQueryEntry } from '../../store/queriesSlice';
import { useAutoRefresh } from '../../store/useAutoRefresh';
import { useLiveShipments } from '../../store/useLiveShipments';
import type { QueryResult } from '../../store/useQuery';
import { refreshShipments } from '../shipments/shipmentsApi';
import { getShipmentQueryKey, selectShipmentEntry } from '../shipments/shipmentSelectors';
import { createLookupQuery, selectResolvedReference, traceReference } from './traceApi';

export interface TraceLookup extends ShipmentReference {
  /** Pins one journey. Without it, the reference resolves to its latest journey. */
  shipmentId?: string;
}

export function useTrace(lookup: TraceLookup): QueryResult<Shipment> {
  const dispatch = useAppDispatch();
  const pinnedId = lookup.shipmentId;
  const requestKey = pinnedId ? getShipmentQueryKey(pinnedId) : createLookupQuery(lookup).key;
  const request = useAppSelector((state) => selectQueryEntry<Shipment>(state, requestKey));
  const { data, fetchedAt } = useAppSelector((state) => {
    const shipmentId = pinnedId ?? selectResolvedReference(state, lookup)?.shipmentId;
    return shipmentId ? selectShipmentEntry(state, shipmentId) : request;
  });

  const refresh = (): Promise<void> =>
    dispatch(pinnedId ? refreshShipments([pinnedId]) : traceReference(lookup));
  useAutoRefresh(requestKey, refresh);
  useLiveShipments(data ? [data.id] : [], (changedIds) => dispatch(refreshShipments(changedIds)));

  const isFetching = request.latestRequest > request.answeredRequest;
  return { data, fetchedAt, error: request.error, isFetching, refresh };
}
