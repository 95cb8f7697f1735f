// Expo compiles only this file. The hook lets it import another TypeScript file.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import rootConfig from '../app.config';

/** Expo resolves asset paths from the directory that it runs in, which is dev/ here. */
const rebasedConfig = JSON.stringify(rootConfig).replaceAll('"./assets/', '"../assets/');

export default JSON.parse(rebasedConfig) as ExpoConfig;
