import type { ShipmentReference } from '@fairlead/domain/shipments/reference';
import type { Shipment } from '@fairlead/domain/shipments/shipment';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectQueryEntry } from '../../store/queriesSlice';
import { useAutoRefresh } from '../../store/useAutoRefresh';
import type { QueryResult } from '../../store/useQuery';
import { refreshShipments } from '../shipments/shipmentsApi';
import { getShipmentQueryKey, selectShipmentEntry } from '../shipments/shipmentSelectors';
import { useLiveShipments } from '../shipments/useLiveShipments';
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
  const shipmentEntry = useAppSelector((state) => {
    const shipmentId = pinnedId ?? selectResolvedReference(state, lookup)?.shipmentId;
    return shipmentId ? selectShipmentEntry(state, shipmentId) : request;
  });
  const { data, fetchedAt } = shipmentEntry;

  const refresh = (): Promise<void> =>
    dispatch(pinnedId ? refreshShipments([pinnedId]) : traceReference(lookup));
  useAutoRefresh(requestKey, refresh);
  useLiveShipments(data ? [data.id] : []);

  // A live refresh goes by id, so its outcome can be newer than that of the lookup.
  const { error } =
    shipmentEntry.answeredRequest > request.answeredRequest ? shipmentEntry : request;
  const isFetching = request.latestRequest > request.answeredRequest;
  return { data, fetchedAt, error, isFetching, refresh };
}
