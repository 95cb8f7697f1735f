import type { ShipmentReference } from '@fairlead/domain/shipments/reference';
import { traceBatchEndpoint } from '@fairlead/domain/shipments/traceEndpoints';
import { getApiErrorMessage } from '../../services/apiErrorMessage';
import type { AppThunk } from '../../store/types';
import { cacheShipment } from '../shipments/shipmentsApi';
import { selectRemainingWatchCount, watchShipment } from '../shipments/watchThunks';
import { WATCH_LIMIT_MESSAGE } from './referenceErrors';

export interface WatchReferencesResult {
  notFoundReferences: string[];
  errorMessage?: string;
}

function getLimitMessage(remainingCount: number): string {
  const advice = remainingCount === 0 ? 'Unwatch some first.' : `Choose ${remainingCount} at most.`;
  return `${WATCH_LIMIT_MESSAGE} ${advice}`;
}

/** Looks up `references` in one request and watches those that are found. */
export function watchReferences(
  references: ShipmentReference[],
): AppThunk<Promise<WatchReferencesResult>> {
  return async (dispatch, getState, { api }) => {
    const remainingCount = selectRemainingWatchCount(getState());
    if (references.length > remainingCount) {
      return { notFoundReferences: [], errorMessage: getLimitMessage(remainingCount) };
    }

    const lookups = references.map(({ reference, refType }) => ({ ref: reference, type: refType }));
    const batch = await api.send(traceBatchEndpoint, { lookups });
    if (!batch.ok) return { notFoundReferences: [], errorMessage: getApiErrorMessage(batch.error) };

    const shipments = batch.data.filter((shipment) => shipment !== null);
    await Promise.all(shipments.map((shipment) => dispatch(cacheShipment(shipment))));
    // Another tab may have added watches during the request.
    const areAllWatched = shipments.every((shipment) => dispatch(watchShipment(shipment)));
    return {
      notFoundReferences: lookups.filter((_, index) => !batch.data[index]).map(({ ref }) => ref),
      errorMessage: areAllWatched ? undefined : getLimitMessage(0),
    };
  };
}
