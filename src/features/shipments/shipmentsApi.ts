import type { Shipment } from '@fairlead/domain/shipments/shipment';
import {
  MAX_WATCHED_SHIPMENTS,
  traceBatchEndpoint,
} from '@fairlead/domain/shipments/traceEndpoints';
import type { ApiResult } from '../../services/apiClient';
import { runQuery } from '../../store/queries';
import type { AppThunk } from '../../store/types';
import { getShipmentQueryKey } from './shipmentSelectors';
import {
  loadStoredShipment,
  saveStoredShipment,
  selectRetainedShipmentIds,
} from './storedShipments';

function runShipmentQuery(
  shipmentId: string,
  pendingResult: Promise<ApiResult<Shipment>>,
  requestNumber?: number,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const query = { key: getShipmentQueryKey(shipmentId), send: () => pendingResult };
    const result = await dispatch(runQuery(query, requestNumber));
    if (result.ok && selectRetainedShipmentIds(getState()).has(shipmentId)) {
      await dispatch(saveStoredShipment(shipmentId));
    }
  };
}

function getBatchItem(batch: ApiResult<(Shipment | null)[]>, index: number): ApiResult<Shipment> {
  if (!batch.ok) return batch;
  const shipment = batch.data[index];
  return shipment ? { ok: true, data: shipment } : { ok: false, error: { kind: 'notFound' } };
}

/** Caches, under its id, a shipment that a lookup by reference returned. */
export function cacheShipment(shipment: Shipment, requestNumber?: number): AppThunk<Promise<void>> {
  const result: ApiResult<Shipment> = { ok: true, data: shipment };
  return runShipmentQuery(shipment.id, Promise.resolve(result), requestNumber);
}

function refreshBatch(shipmentIds: string[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    const lookups = shipmentIds.map((id) => ({ id }));
    const pendingBatch = api.send(traceBatchEndpoint, { lookups });
    const refreshes = shipmentIds.map((shipmentId, index) => {
      const pendingResult = pendingBatch.then((batch) => getBatchItem(batch, index));
      return dispatch(runShipmentQuery(shipmentId, pendingResult));
    });
    await Promise.all(refreshes);
  };
}

/** Sends one request per `MAX_WATCHED_SHIPMENTS` ids. A failure leaves stored copies unchanged. */
export function refreshShipments(shipmentIds: string[]): AppThunk<Promise<void>> {
  return async (dispatch) => {
    // Read up front, so that the answers of a batch are applied, and notified of, together.
    await Promise.all(shipmentIds.map((shipmentId) => dispatch(loadStoredShipment(shipmentId))));
    for (let start = 0; start < shipmentIds.length; start += MAX_WATCHED_SHIPMENTS) {
      await dispatch(refreshBatch(shipmentIds.slice(start, start + MAX_WATCHED_SHIPMENTS)));
    }
  };
}
