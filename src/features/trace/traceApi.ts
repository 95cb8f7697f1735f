import type { ShipmentReference } from '@fairlead/domain/shipments/reference';
import type { Shipment } from '@fairlead/domain/shipments/shipment';
import { traceEndpoint } from '@fairlead/domain/shipments/traceEndpoints';
import { createQuery, runQuery, type Query } from '../../store/queries';
import { selectQueryEntry } from '../../store/queriesSlice';
import type { AppThunk, RootState } from '../../store/types';
import { cacheShipment } from '../shipments/shipmentsApi';
import {
  addHistoryEntry,
  selectHistory,
  selectWatches,
  type HistoryEntry,
} from '../shipments/shipmentsSlice';
import { formatRoute } from '../shipments/shipmentText';
import { applyRetentionChange, loadStoredShipment } from '../shipments/storedShipments';

type ResolvedReference = Omit<HistoryEntry, 'lookedUpAt'>;

export function createLookupQuery({ reference, refType }: ShipmentReference): Query<Shipment> {
  return createQuery(traceEndpoint, { ref: reference, type: refType });
}

/** B/L and booking match each other, as the server falls back from one to the other. */
export function selectResolvedReference(
  state: RootState,
  { reference, refType }: ShipmentReference,
): ResolvedReference | undefined {
  const isContainer = refType === 'CONTAINER';
  return [...selectHistory(state), ...selectWatches(state)].find(
    (record) => record.reference === reference && (record.refType === 'CONTAINER') === isContainer,
  );
}

function recordLookup({ shipmentId, reference, refType, route }: ResolvedReference): AppThunk {
  const lookedUpAt = new Date().toISOString();
  return applyRetentionChange(
    addHistoryEntry({ shipmentId, reference, refType, route, lookedUpAt }),
  );
}

/** Loads the stored copy that `lookup` last resolved to, then requests its latest journey. */
export function traceReference(lookup: ShipmentReference): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const resolved = selectResolvedReference(getState(), lookup);
    if (resolved) {
      dispatch(recordLookup(resolved));
      void dispatch(loadStoredShipment(resolved.shipmentId));
    }

    const query = createLookupQuery(lookup);
    const result = await dispatch(runQuery(query));
    // The entry holds the newest answer, even when `result` arrived out of order.
    const { data: shipment, answeredRequest } = selectQueryEntry<Shipment>(getState(), query.key);
    if (!result.ok || !shipment) return;
    dispatch(recordLookup({ ...shipment, shipmentId: shipment.id, route: formatRoute(shipment) }));
    await dispatch(cacheShipment(shipment, answeredRequest));
  };
}
