import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { usePushConnection } from '../../features/news/usePushConnection';
import {
  selectAreShipmentAlertsEnabled,
  selectPermission,
} from '../../features/notifications/notificationsSlice';
import { usePermissionEffects } from '../../features/notifications/usePermissionEffects';
import { usePreferences } from '../../features/preferences/usePreferences';
import { refreshShipments } from '../../features/shipments/shipmentsApi';
import {
  selectWatchedShipmentIds,
  selectWatchedShipments,
} from '../../features/shipments/shipmentSelectors';
import {
  selectAreStoredCopiesLoaded,
  selectWatches,
} from '../../features/shipments/shipmentsSlice';
import { useAppDispatch, useAppSelector, useServices } from '../../store/hooks';
import { useLiveShipments } from '../../store/useLiveShipments';
import { reportShipmentChanges, rescheduleReminders } from './shipmentAlerts';

function useShipmentChanges(): void {
  const dispatch = useAppDispatch();
  const shipmentIds = useAppSelector(selectWatchedShipmentIds);
  const shipments = useAppSelector(selectWatchedShipments);
  useLiveShipments(shipmentIds, (changedIds) => dispatch(refreshShipments(changedIds)));
  useEffect(() => void dispatch(reportShipmentChanges()), [dispatch, shipments]);
}

/** Reschedules whenever something that a reminder's time or text depends on changes. */
function useReminders(): void {
  const dispatch = useAppDispatch();
  const isLoaded = useAppSelector(selectAreStoredCopiesLoaded);
  const shipments = useAppSelector(selectWatchedShipments);
  const watches = useAppSelector(selectWatches);
  const contracts = useAppSelector((state) => state.freeTime.contractFreeDays);
  const isEnabled = useAppSelector(selectAreShipmentAlertsEnabled);
  const permission = useAppSelector(selectPermission);
  const { dateFormat } = usePreferences();
  useEffect(() => {
    if (isLoaded) void dispatch(rescheduleReminders());
  }, [dispatch, isLoaded, shipments, watches, contracts, isEnabled, permission, dateFormat]);
}

function useNotificationTaps(): void {
  const { notifier } = useServices();
  const linkTo = useLinkTo();
  useEffect(() => notifier.onTap(linkTo), [notifier, linkTo]);
}

/** Mount after the navigator, so that navigation is ready for the tap that started the app. */
export function AppEffects(): null {
  usePushConnection();
  usePermissionEffects();
  useShipmentChanges();
  useReminders();
  useNotificationTaps();
  return null;
}
