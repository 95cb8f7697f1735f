import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Notice } from '../../components/Notice';
import { useServices } from '../../store/hooks';
import type { DevicePosition } from './useDevicePosition';

/** Offers the nearest-first order, or says why the list is alphabetical. */
export function SortOrderNotice({ status, requestPosition }: DevicePosition): ReactElement | null {
  const { externalApps } = useServices();
  const settingsAction = {
    label: 'Open settings',
    onPress: () => void externalApps.openSystemSettings(),
  };

  switch (status) {
    case 'prompt':
      return (
        <Notice
          tone="accent"
          icon="navigate-outline"
          message="See the nearest offices first. Your location stays on this device."
          action={{ label: 'Use location', onPress: () => void requestPosition() }}
        />
      );
    case 'denied':
      return (
        <Notice
          tone="neutral"
          icon="navigate-outline"
          message="Allow location access to see the nearest offices first."
          action={Platform.OS === 'web' ? undefined : settingsAction}
        />
      );
    case 'unavailable':
      return (
        <Notice
          role="status"
          tone="neutral"
          icon="navigate-outline"
          message="Could not find your location. Check that it is switched on."
          action={{ label: 'Try again', onPress: () => void requestPosition() }}
        />
      );
    default:
      return null;
  }
}
