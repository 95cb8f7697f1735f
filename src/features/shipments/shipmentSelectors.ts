import type { Shipment } from '@fairlead/domain/shipments/shipment';
import { lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { selectQueryEntry, type QueryEntry } from '../../store/queriesSlice';
import type { RootState } from '../../store/types';
import { selectWatches } from './shipmentsSlice';

/** The selected array keeps its identity until one of its items changes. */
function createListSelector<Item>(
  selectItems: (state: RootState) => Item[],
): (state: RootState) => Item[] {
  return lruMemoize(selectItems, { resultEqualityCheck: shallowEqual });
}

export function getShipmentQueryKey(shipmentId: string): string {
  return `shipment-${shipmentId}`;
}

export function selectShipmentEntry(state: RootState, shipmentId: string): QueryEntry<Shipment> {
  return selectQueryEntry(state, getShipmentQueryKey(shipmentId));
}

export function selectShipment(state: RootState, shipmentId: string): Shipment | undefined {
  return selectShipmentEntry(state, shipmentId).data;
}

/** Sorted by id, so reordering the Dashboard does not change it. */
export const selectWatchedShipmentIds = createListSelector((state) =>
  selectWatches(state)
    .map(({ shipmentId }) => shipmentId)
    .sort(),
);

/** Omits a watched shipment that has no copy in memory yet. */
export const selectWatchedShipments = createListSelector((state) =>
  selectWatchedShipmentIds(state).flatMap((shipmentId) => selectShipment(state, shipmentId) ?? []),
);
