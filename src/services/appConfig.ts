import { Platform } from 'react-native';

/** Deployment configuration. It is fixed at build time and never user-editable. */
export interface AppConfig {
  /** Ends in `/api`. The PWA is served from the same origin, so shared links point there too. */
  apiUrl: string;
  portalUrl?: string;
  portalSignInOrigins: string[];
  hasMapsKey: boolean;
  sentryDsn?: string;
}

export function readAppConfig(): AppConfig {
  const mapsKey = Platform.select({
    ios: process.env.EXPO_PUBLIC_IOS_MAPS_KEY,
    android: process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY,
  });
  return {
    apiUrl:
      Platform.OS === 'web' ? `${location.origin}/api` : (process.env.EXPO_PUBLIC_API_URL ?? ''),
    portalUrl: process.env.EXPO_PUBLIC_PORTAL_URL,
    portalSignInOrigins: process.env.EXPO_PUBLIC_PORTAL_SIGN_IN_ORIGINS?.match(/[^\s,]+/g) ?? [],
    hasMapsKey: Boolean(mapsKey),
    sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
  };
}
