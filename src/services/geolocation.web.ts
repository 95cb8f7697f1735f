import { MINUTE_MS } from '@fairlead/domain/common/calendar';
import type { Geolocation } from './geolocation';

function requestPosition(options: PositionOptions): Promise<GeolocationPosition> {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(resolve, reject, options);
  });
}

export function createGeolocation(): Geolocation {
  // Safari keeps reporting 'prompt' after the user has allowed access for the session.
  let isAllowedForSession = false;

  return {
    async getPermission() {
      const { state } = await navigator.permissions.query({ name: 'geolocation' });
      return state === 'prompt' && isAllowedForSession ? 'granted' : state;
    },
    // Browsers prompt only for a position request. Its timeout starts after the user has answered.
    async requestPermission() {
      isAllowedForSession = await requestPosition({ timeout: 1 }).then(
        () => true,
        (error: GeolocationPositionError) => error.code !== error.PERMISSION_DENIED,
      );
    },
    async getPosition() {
      const { coords } = await requestPosition({ maximumAge: MINUTE_MS });
      return { lat: coords.latitude, lng: coords.longitude };
    },
  };
}
