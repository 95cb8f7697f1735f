import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { useShipmentClocks } from '../../features/freeTime/useShipmentClocks';
import { usePushConnection } from '../../features/news/usePushConnection';
import {
  selectAreShipmentAlertsEnabled,
  selectPermission,
} from '../../features/notifications/notificationsSlice';
import { usePermissionEffects } from '../../features/notifications/usePermissionEffects';
import { usePreferences } from '../../features/preferences/usePreferences';
import {
  selectWatchedShipmentIds,
  selectWatchedShipments,
} from '../../features/shipments/shipmentSelectors';
import {
  selectAreStoredCopiesLoaded,
  selectWatches,
} from '../../features/shipments/shipmentsSlice';
import { useLiveShipments } from '../../features/shipments/useLiveShipments';
import { useAppDispatch, useAppSelector, useServices } from '../../store/hooks';
import { reportShipmentChanges, rescheduleReminders } from './shipmentAlerts';

function useShipmentChanges(): void {
  const dispatch = useAppDispatch();
  const shipments = useAppSelector(selectWatchedShipments);
  useLiveShipments(useAppSelector(selectWatchedShipmentIds));
  useEffect(() => void dispatch(reportShipmentChanges()), [dispatch, shipments]);
}

/** Reschedules whenever something that a reminder's time or text depends on changes. */
function useReminders(): void {
  const dispatch = useAppDispatch();
  const isLoaded = useAppSelector(selectAreStoredCopiesLoaded);
  const shipments = useAppSelector(selectWatchedShipments);
  const watches = useAppSelector(selectWatches);
  const clocks = useShipmentClocks(shipments);
  const isEnabled = useAppSelector(selectAreShipmentAlertsEnabled);
  const permission = useAppSelector(selectPermission);
  const { dateFormat } = usePreferences();
  useEffect(() => {
    if (isLoaded) void dispatch(rescheduleReminders());
  }, [dispatch, isLoaded, shipments, watches, clocks, isEnabled, permission, dateFormat]);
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
