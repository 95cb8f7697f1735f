/** Build-time settings. Expo inlines the EXPO_PUBLIC_ ones into the bundle. */
declare namespace NodeJS {
  interface ProcessEnv {
    APP_ID?: string;
    APP_BUILD_NUMBER?: string;
    SENTRY_AUTH_TOKEN?: string;
    EXPO_PUBLIC_API_URL?: string;
    EXPO_PUBLIC_PORTAL_URL?: string;
    EXPO_PUBLIC_PORTAL_SIGN_IN_ORIGINS?: string;
    EXPO_PUBLIC_IOS_MAPS_KEY?: string;
    EXPO_PUBLIC_ANDROID_MAPS_KEY?: string;
    EXPO_PUBLIC_SENTRY_DSN?: string;
  }
}
