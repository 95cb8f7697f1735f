/** Build-time settings. Expo inlines them into the bundle. */
declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_API_URL?: string;
    EXPO_PUBLIC_PORTAL_URL?: string;
    EXPO_PUBLIC_PORTAL_SIGN_IN_ORIGINS?: string;
    EXPO_PUBLIC_IOS_MAPS_KEY?: string;
    EXPO_PUBLIC_ANDROID_MAPS_KEY?: string;
    EXPO_PUBLIC_SENTRY_DSN?: string;
  }
}
