import type { Office } from '@fairlead/domain/offices/office';
import { Platform } from 'react-native';
import type { MapApp } from '../preferences/preferencesSlice';

export type ChosenMapApp = Exclude<MapApp, 'ASK'>;

const HAS_APPLE_MAPS =
  Platform.OS === 'web' ? navigator.userAgent.includes('Mac OS X') : Platform.OS === 'ios';

export const MAP_APP_LABELS: Record<ChosenMapApp, string> = {
  SYSTEM: HAS_APPLE_MAPS ? 'Apple Maps' : 'Default map app',
  GOOGLE: 'Google Maps',
  WAZE: 'Waze',
};

/** In order of preference. The last is a web page, which opens when the app is not installed. */
export function createMapUrls(mapApp: ChosenMapApp, { name, lat, lng }: Office): string[] {
  const coordinates = `${lat},${lng}`;
  // encodeURIComponent keeps parentheses, which delimit the label of a geo: URL.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  const googleUrl = `https://www.google.com/maps/search/?api=1&query=${coordinates}`;

  switch (mapApp) {
    case 'SYSTEM':
      return [
        HAS_APPLE_MAPS
          ? `maps://?ll=${coordinates}&q=${label}`
          : `geo:0,0?q=${coordinates}(${label})`,
        googleUrl,
      ];
    case 'GOOGLE':
      return [googleUrl];
    case 'WAZE': {
      const query = `ll=${coordinates}&navigate=yes`;
      const webUrl = `https://waze.com/ul?${query}`;
      return Platform.OS === 'web' ? [webUrl] : [`waze://?${query}`, webUrl];
    }
  }
}
