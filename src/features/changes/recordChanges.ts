import { detectChanges } from '@fairlead/domain/changes/detectChanges';
import type { ShipmentChange } from '@fairlead/domain/changes/shipmentChange';
import type { AppThunk } from '../../store/types';
import { selectShipmentEntry } from '../shipments/shipmentSelectors';
import { applyComparison, selectChangeLog } from './changesSlice';

/** Logs and returns what changed since the previous call, so each change is returned once. */
export function recordChanges(shipmentId: string): AppThunk<ShipmentChange[]> {
  return (dispatch, getState) => {
    const { data: shipment, fetchedAt } = selectShipmentEntry(getState(), shipmentId);
    if (!shipment || !fetchedAt) return [];
    const log = selectChangeLog(getState(), shipmentId);
    // Another tab has logged a newer answer. Comparing this one would log its changes in reverse.
    if (log && fetchedAt < log.fetchedAt) return [];

    const { changes, baseline } = detectChanges(shipment, log?.baseline);
    if (JSON.stringify(baseline) !== JSON.stringify(log?.baseline)) {
      dispatch(applyComparison({ shipmentId, fetchedAt, baseline, changes }));
    }
    return changes;
  };
}
