import { getRandomBytes } from 'expo-crypto';
import { v4 as createUuid } from 'uuid';
import { createApiClient, type ApiClient } from './apiClient';
import type { AppConfig } from './appConfig';
import { createExternalApps, type ExternalApps } from './externalApps';
import { createNetworkMonitor, type NetworkMonitor } from './networkMonitor';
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
  sharing: Sharing;
  externalApps: ExternalApps;
  createId: () => string;
}

/** Only entry points call this. */
export function createServices(config: AppConfig): Services {
  const network = createNetworkMonitor();
  const api = createApiClient(config.apiUrl, network);
  return {
    config,
    api,
    network,
    recordStorage: createRecordStorage(),
    responseCache: createResponseCache(),
    sharing: createSharing(),
    externalApps: createExternalApps(),
    // Browsers offer randomUUID on HTTPS only, and random bytes everywhere.
    createId: () => createUuid({ random: getRandomBytes(16) }),
  };
}
