import { describeChange } from '../../features/changes/changeText';
import { recordChanges } from '../../features/changes/recordChanges';
import { loadLastFreeDays } from '../../features/freeTime/lastFreeDays';
import { scheduleReminders } from '../../features/notifications/reminders';
import {
  selectDateFormatter,
  showShipmentAlerts,
} from '../../features/notifications/shipmentNotifications';
import { selectWatchedShipments } from '../../features/shipments/shipmentSelectors';
import type { AppThunk } from '../../store/types';

/** Logs the changes of all watched shipments and notifies of them. */
export function reportShipmentChanges(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const dateFormatter = selectDateFormatter(getState());
    const alerts = selectWatchedShipments(getState()).flatMap((shipment) => {
      const changes = dispatch(recordChanges(shipment.id));
      return changes.map((change) => ({ shipment, ...describeChange(change, dateFormatter) }));
    });
    await dispatch(showShipmentAlerts(alerts));
  };
}

export function rescheduleReminders(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const shipments = selectWatchedShipments(getState());
    const lastFreeDays = await dispatch(loadLastFreeDays(shipments));
    const wasSuperseded = selectWatchedShipments(getState()) !== shipments;
    if (!wasSuperseded) await dispatch(scheduleReminders(lastFreeDays));
  };
}
