import type { Shipment } from '@fairlead/domain/shipments/shipment';
import { MAX_WATCHED_SHIPMENTS } from '@fairlead/domain/shipments/traceEndpoints';
import { isWatchExpired } from '@fairlead/domain/shipments/watchExpiry';
import type { AppThunk, RootState } from '../../store/types';
import { refreshShipments } from './shipmentsApi';
import { selectShipment, selectWatchedShipmentIds } from './shipmentSelectors';
import { addWatch, markStoredCopiesLoaded, removeWatch, selectWatches } from './shipmentsSlice';
import { applyRetentionChange, loadStoredShipment } from './storedShipments';

export function selectRemainingWatchCount(state: RootState): number {
  return Math.max(0, MAX_WATCHED_SHIPMENTS - selectWatches(state).length);
}

/** Returns false when the watch limit is reached. */
export function watchShipment({ id, reference, refType }: Shipment): AppThunk<boolean> {
  return (dispatch, getState) => {
    if (selectRemainingWatchCount(getState()) === 0) return false;
    const watchedAt = new Date().toISOString();
    dispatch(applyRetentionChange(addWatch({ shipmentId: id, reference, refType, watchedAt })));
    return true;
  };
}

export function unwatchShipment(shipmentId: string): AppThunk {
  return applyRetentionChange(removeWatch(shipmentId));
}

function removeExpiredWatches(): AppThunk {
  return (dispatch, getState) => {
    for (const { shipmentId, watchedAt } of selectWatches(getState())) {
      const shipment = selectShipment(getState(), shipmentId);
      if (shipment && isWatchExpired(shipment, watchedAt, new Date())) {
        dispatch(unwatchShipment(shipmentId));
      }
    }
  };
}

export function loadWatchedShipments(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const shipmentIds = selectWatchedShipmentIds(getState());
    await Promise.all(shipmentIds.map((shipmentId) => dispatch(loadStoredShipment(shipmentId))));
    dispatch(markStoredCopiesLoaded());
  };
}

export function refreshWatchedShipments(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(refreshShipments(selectWatchedShipmentIds(getState())));
    dispatch(removeExpiredWatches());
  };
}
