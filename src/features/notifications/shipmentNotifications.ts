import type { Shipment } from '@fairlead/domain/shipments/shipment';
import { collapseNotifications } from '../../services/collapseNotifications';
import type { LocalNotification } from '../../services/notifier';
import type { AppThunk, RootState } from '../../store/types';
import { createDateFormatter, type DateFormatter } from '../../utils/dateFormat';
import { selectPreferences } from '../preferences/preferencesSlice';
import { selectWatch } from '../shipments/shipmentsSlice';
import { getShipmentPath, joinDetails } from '../shipments/shipmentText';
import { selectAreShipmentAlertsEnabled } from './notificationsSlice';

interface ShipmentAlert {
  shipment: Shipment;
  title: string;
  detail: string;
}

export function selectDateFormatter(state: RootState): DateFormatter {
  return createDateFormatter(selectPreferences(state).dateFormat);
}

/** The id derives from the text, so that every tab gives the same change the same id. */
export function createShipmentNotification(
  state: RootState,
  { shipment, title, detail }: ShipmentAlert,
): LocalNotification {
  const name = joinDetails(shipment.reference, selectWatch(state, shipment.id)?.label);
  return {
    id: encodeURI(`${shipment.id}/${title}/${detail}`),
    channel: 'shipments',
    title,
    body: `${name}\n${detail}`,
    linkPath: getShipmentPath(shipment),
  };
}

export function showShipmentAlerts(alerts: ShipmentAlert[]): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { notifier }) => {
    const state = getState();
    if (!selectAreShipmentAlertsEnabled(state)) return;
    const notifications = collapseNotifications(
      alerts.map((alert) => createShipmentNotification(state, alert)),
      {
        channel: 'shipments',
        title: `${alerts.length} changes to your shipments`,
        body: 'Open the Dashboard to see what is new.',
        linkPath: '/dashboard',
      },
    );
    await Promise.all(notifications.map((notification) => notifier.show(notification)));
  };
}
