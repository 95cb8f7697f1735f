import { MINUTE_MS } from '@fairlead/domain/common/calendar';
import type { Coordinates } from '@fairlead/domain/common/coordinates';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
  type LocationPermissionResponse,
} from 'expo-location';

const MAX_POSITION_AGE_MS = 30 * MINUTE_MS;

type LocationPermission = 'granted' | 'prompt' | 'denied';

export interface Geolocation {
  getPermission(): Promise<LocationPermission>;
  /** Shows the system's prompt where it still can, and resolves when the user has answered. */
  requestPermission(): Promise<void>;
  /** Rejects when there is no position, and may never settle: the caller sets the timeout. */
  getPosition(): Promise<Coordinates>;
}

function toPermission({ granted, canAskAgain }: LocationPermissionResponse): LocationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'prompt' : 'denied';
}

export function createGeolocation(): Geolocation {
  return {
    getPermission: async () => toPermission(await getForegroundPermissionsAsync()),
    async requestPermission() {
      await requestForegroundPermissionsAsync();
    },
    async getPosition() {
      const { coords } =
        (await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
        (await getCurrentPositionAsync({
          accuracy: Accuracy.Low,
          mayShowUserSettingsDialog: false,
        }));
      return { lat: coords.latitude, lng: coords.longitude };
    },
  };
}
