import { Platform, TurboModuleRegistry, type TurboModule } from 'react-native';
import { readAppConfig } from '../src/services/appConfig';
import { createServices } from '../src/services/services';
import { startApp } from '../src/start';
import { createLocalPushChannel } from './localPushChannel';

interface SourceCodeModule extends TurboModule {
  getConstants(): { scriptURL: string };
}

/** The host that served this bundle also runs the API and the portal. */
function getBundleHost(): string {
  if (Platform.OS === 'web') return location.hostname;
  const sourceCode = TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode');
  return new URL(sourceCode.getConstants().scriptURL).hostname;
}

const host = getBundleHost();
const services = createServices({
  ...readAppConfig(),
  apiUrl: `http://${host}:${process.env.EXPO_PUBLIC_DEV_API_PORT}/api`,
  portalUrl: `http://${host}:${process.env.EXPO_PUBLIC_DEV_PORTAL_PORT}/quote`,
});

if (process.env.EXPO_PUBLIC_DEV_LOCAL_PUSH === 'true') {
  services.pushChannel = createLocalPushChannel();
  // A developer calls localPush.fireMessage() from the JavaScript console.
  Object.assign(globalThis, { localPush: services.pushChannel });
}

startApp(services);
