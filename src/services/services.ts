import { getRandomBytes } from 'expo-crypto';
import { v4 as createUuid } from 'uuid';
import { createApiClient, type ApiClient } from './apiClient';
import type { AppConfig } from './appConfig';
import { createBackgroundTask, type BackgroundTask } from './backgroundTask';
import { createCrashReporter, type CrashReporter } from './crashReporter';
import { createEventStream, type EventStream } from './eventStream';
import { createExternalApps, type ExternalApps } from './externalApps';
import { createGeolocation, type Geolocation } from './geolocation';
import { createImageCache, type ImageCache } from './imageCache';
import { createImageStorage } from './imageStorage';
import { createNetworkMonitor, type NetworkMonitor } from './networkMonitor';
import { createNotifier, type Notifier } from './notifier';
import { createPushChannel, type PushChannel } from './pushChannel';
import { createRecordStorage, type RecordStorage } from './recordStorage';
import { createResponseCache, type ResponseCache } from './responseCache';
import { createSharing, type Sharing } from './sharing';

/** Everything outside the app's own state. Thunks receive it as their extra argument. */
export interface Services {
  config: AppConfig;
  api: ApiClient;
  network: NetworkMonitor;
  recordStorage: RecordStorage;
  responseCache: ResponseCache;
  imageCache: ImageCache;
  sharing: Sharing;
  externalApps: ExternalApps;
  geolocation: Geolocation;
  eventStream: EventStream;
  pushChannel: PushChannel;
  notifier: Notifier;
  backgroundTask: BackgroundTask;
  crashReporter: CrashReporter;
  createId: () => string;
}

/** Only entry points call this. */
export function createServices(config: AppConfig): Services {
  const network = createNetworkMonitor();
  const api = createApiClient(config.apiUrl, network);
  const eventStream = createEventStream(config.apiUrl, api, network);
  return {
    config,
    api,
    network,
    recordStorage: createRecordStorage(),
    responseCache: createResponseCache(),
    imageCache: createImageCache(config.apiUrl, createImageStorage()),
    sharing: createSharing(),
    externalApps: createExternalApps(),
    geolocation: createGeolocation(),
    eventStream,
    pushChannel: createPushChannel(api, eventStream),
    notifier: createNotifier(),
    backgroundTask: createBackgroundTask(),
    crashReporter: createCrashReporter(config.sentryDsn),
    // Browsers offer randomUUID on HTTPS only, and random bytes everywhere.
    createId: () => createUuid({ random: getRandomBytes(16) }),
  };
}
