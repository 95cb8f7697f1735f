import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Fairlead',
  slug: 'fairlead',
  scheme: 'fairlead',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
};

export default config;
