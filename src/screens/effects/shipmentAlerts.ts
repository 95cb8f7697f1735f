import { describeChange } from '../../features/changes/changeText';
import { recordChanges } from '../../features/changes/recordChanges';
import { loadLastFreeDays } from '../../features/freeTime/lastFreeDays';
import { selectAreShipmentAlertsEnabled } from '../../features/notifications/notificationsSlice';
import {
  createReminders,
  createShipmentNotification,
  selectDateFormatter,
} from '../../features/notifications/shipmentNotifications';
import { selectWatchedShipments } from '../../features/shipments/shipmentSelectors';
import { collapseNotifications } from '../../services/collapseNotifications';
import type { AppThunk } from '../../store/types';

/** Logs the changes of all watched shipments and, if alerts are on, notifies of them. */
export function reportShipmentChanges(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { notifier }) => {
    const state = getState();
    const dateFormatter = selectDateFormatter(state);
    const notifications = selectWatchedShipments(state).flatMap((shipment) => {
      const changes = dispatch(recordChanges(shipment.id));
      return changes.map((change) =>
        createShipmentNotification(state, shipment, describeChange(change, dateFormatter)),
      );
    });
    if (!selectAreShipmentAlertsEnabled(state)) return;
    const collapsedNotifications = collapseNotifications(notifications, {
      channel: 'shipments',
      title: `${notifications.length} changes to your shipments`,
      body: 'Open the Dashboard to see what is new.',
      linkPath: '/dashboard',
    });
    await Promise.all(collapsedNotifications.map((notification) => notifier.show(notification)));
  };
}

export function rescheduleReminders(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { notifier }) => {
    const shipments = selectWatchedShipments(getState());
    const lastFreeDays = await dispatch(loadLastFreeDays(shipments));
    const state = getState();
    const wasSuperseded = selectWatchedShipments(state) !== shipments;
    if (wasSuperseded) return;
    await notifier.replaceScheduled(
      selectAreShipmentAlertsEnabled(state) ? createReminders(state, lastFreeDays, new Date()) : [],
    );
  };
}
