import { shipmentSchema, type Shipment } from '@fairlead/domain/shipments/shipment';
import type { UnknownAction } from '@reduxjs/toolkit';
import { updateEntry } from '../../store/queriesSlice';
import { deleteStoredCopy, loadStoredCopy, saveStoredCopy } from '../../store/storedCopies';
import type { AppThunk, RootState, StoredFormat } from '../../store/types';
import { getShipmentQueryKey, selectShipmentEntry } from './shipmentSelectors';
import { selectHistory, selectWatches } from './shipmentsSlice';

const SHIPMENT_FORMAT: StoredFormat<Shipment> = { schema: shipmentSchema };

/** A shipment is stored on the device only while a watch or a history entry refers to it. */
export function selectRetainedShipmentIds(state: RootState): Set<string> {
  const records = [...selectWatches(state), ...selectHistory(state)];
  return new Set(records.map(({ shipmentId }) => shipmentId));
}

export function loadStoredShipment(shipmentId: string): AppThunk<Promise<void>> {
  return loadStoredCopy(getShipmentQueryKey(shipmentId), SHIPMENT_FORMAT);
}

export function saveStoredShipment(shipmentId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const key = getShipmentQueryKey(shipmentId);
    const { data, fetchedAt } = selectShipmentEntry(getState(), shipmentId);
    if (fetchedAt) await dispatch(saveStoredCopy(key, SHIPMENT_FORMAT, { data, fetchedAt }));
  };
}

/** The copy stays in memory, since an open screen may be showing it. */
function deleteStoredShipment(shipmentId: string): AppThunk {
  return (dispatch, getState) => {
    const key = getShipmentQueryKey(shipmentId);
    const { data, fetchedAt, error } = selectShipmentEntry(getState(), shipmentId);
    void dispatch(deleteStoredCopy(key));
    dispatch(updateEntry({ key, changes: { data, fetchedAt, error } }));
  };
}

/** Dispatches a change of watches or history, then saves and deletes stored copies to match. */
export function applyRetentionChange(action: UnknownAction): AppThunk {
  return (dispatch, getState) => {
    const previousIds = selectRetainedShipmentIds(getState());
    dispatch(action);
    const currentIds = selectRetainedShipmentIds(getState());
    for (const id of currentIds) if (!previousIds.has(id)) void dispatch(saveStoredShipment(id));
    for (const id of previousIds) if (!currentIds.has(id)) dispatch(deleteStoredShipment(id));
  };
}
