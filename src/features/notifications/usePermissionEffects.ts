import { useEffect, useRef } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useAutoRefresh } from '../../store/useAutoRefresh';
import { useIsForeground } from '../../utils/useIsForeground';
import { selectDeviceId } from '../preferences/preferencesSlice';
import { selectWatches } from '../shipments/shipmentsSlice';
import { selectAreShipmentAlertsEnabled } from './notificationsSlice';
import { refreshPermission, requestPermission } from './permissionThunks';

/** Keeps the permission status current, and requests permission when a shipment gets watched. */
export function usePermissionEffects(): void {
  const dispatch = useAppDispatch();
  const isForeground = useIsForeground();
  const areAlertsEnabled = useAppSelector(selectAreShipmentAlertsEnabled);
  const watchCount = useAppSelector((state) => selectWatches(state).length);
  const previousWatchCount = useRef(watchCount);

  // Deleting local data resets the status along with the deviceId.
  useAutoRefresh(useAppSelector(selectDeviceId), () => dispatch(refreshPermission()));
  useEffect(() => {
    const hasNewWatch = watchCount > previousWatchCount.current;
    previousWatchCount.current = watchCount;
    if (hasNewWatch && areAlertsEnabled && isForeground) void dispatch(requestPermission());
  }, [dispatch, watchCount, areAlertsEnabled, isForeground]);
}
