import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const ACCENT_COLOR = '#05E6F2';
const LINKED_PATH_PREFIXES = ['/trace', '/schedule', '/news', '/services', '/tariffs', '/offices'];
const STORE_BUILD_URLS = ['EXPO_PUBLIC_API_URL', 'EXPO_PUBLIC_PORTAL_URL'] as const;

const { env, argv } = process;

function isHttpsUrl(url: string | undefined): url is string {
  return url !== undefined && URL.canParse(url) && url.startsWith('https://');
}

// Xcode and Gradle bundle a release with "expo export:embed", which inlines these addresses.
const isStoreBuild = argv.includes('export:embed') && env.NODE_ENV === 'production';
const invalidUrlNames = STORE_BUILD_URLS.filter((name) => !isHttpsUrl(env[name]));
if (isStoreBuild && invalidUrlNames.length > 0) {
  throw new Error(`A store build needs an https:// address in ${invalidUrlNames.join(' and ')}.`);
}

const applicationId = env.APP_ID ?? 'com.fairlead.app';
const buildNumber = env.APP_BUILD_NUMBER ?? '1';
/** Shared links point at the PWA, which is served from the API's host. */
const linkHosts = [env.EXPO_PUBLIC_API_URL].filter(isHttpsUrl).map((url) => new URL(url).hostname);

const config: ExpoConfig = {
  name: 'Fairlead',
  slug: 'fairlead',
  scheme: 'fairlead',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: applicationId,
    buildNumber,
    supportsTablet: true,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: applicationId,
    versionCode: Number(buildNumber),
    // A restored backup would give two phones one deviceId.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ACCENT_COLOR,
    },
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: LINKED_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    'expo-background-task',
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Fairlead uses your location to list the nearest offices first. It never leaves your phone.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 96,
        backgroundColor: '#F9F9F9',
        dark: { backgroundColor: '#121212' },
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: env.EXPO_PUBLIC_ANDROID_MAPS_KEY,
        iosGoogleMapsApiKey: env.EXPO_PUBLIC_IOS_MAPS_KEY,
      },
    ],
    // This plugin only uploads source maps, and fails a build that has no token.
    ...(env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : []),
  ],
};

export default config;
