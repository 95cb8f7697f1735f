import { useEffect } from 'react';
import type { ApiError } from '../../services/apiClient';
import { useAppDispatch, useAppSelector, useServices } from '../../store/hooks';
import type { RootState } from '../../store/types';
import { refreshShipments } from './shipmentsApi';
import { selectShipmentEntry } from './shipmentSelectors';

const RETRY_INTERVAL_MS = 15_000;
const TRANSIENT_ERROR_KINDS: ApiError['kind'][] = ['unreachable', 'timeout', 'server'];

function selectHasTransientError(state: RootState, shipmentId: string): boolean {
  const { error } = selectShipmentEntry(state, shipmentId);
  return error !== undefined && TRANSIENT_ERROR_KINDS.includes(error.kind);
}

/** Refreshes those of `shipmentIds` that the stream reports as changed. */
export function useLiveShipments(shipmentIds: string[]): void {
  const dispatch = useAppDispatch();
  const { eventStream } = useServices();
  const joinedIds = shipmentIds.join(',');
  const joinedFailedIds = useAppSelector((state) =>
    shipmentIds.filter((shipmentId) => selectHasTransientError(state, shipmentId)).join(','),
  );

  useEffect(() => {
    if (!joinedIds) return undefined;
    return eventStream.subscribeToShipments({
      shipmentIds: joinedIds.split(','),
      handleChange: (changedIds) => void dispatch(refreshShipments(changedIds)),
    });
  }, [dispatch, eventStream, joinedIds]);

  // The stream reports each change once, so a failed refresh has to be retried.
  useEffect(() => {
    if (!joinedFailedIds) return undefined;
    const failedIds = joinedFailedIds.split(',');
    const timer = setInterval(() => void dispatch(refreshShipments(failedIds)), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, joinedFailedIds]);
}
