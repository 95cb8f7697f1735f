import { randomUUID } from 'node:crypto';
import type { ApiError } from '../../src/services/apiClient';
import { createFakePushServices } from './fakePushServices';

/** Thrown by an API handler to make the call fail. */
export class FakeApiFailure extends Error {
  constructor(readonly apiError: ApiError) {
    super(apiError.kind);
  }
}

/** `handlers` maps an endpoint's path to `(input) => data`. A path without one is offline. */
function createFakeApi(handlers) {
  return {
    handlers,
    cancelAll: jest.fn(),
    send: jest.fn(async (endpoint, input) => {
      const handleInput = handlers[endpoint.path];
      if (!handleInput) return { ok: false, error: { kind: 'offline' } };
      try {
        return { ok: true, data: endpoint.output.parse(await handleInput(input)) };
      } catch (error) {
        if (error instanceof FakeApiFailure) return { ok: false, error: error.apiError };
        throw error;
      }
    }),
  };
}

/** Serves as both RecordStorage and ResponseCache. */
function createMemoryStorage(texts = new Map<string, string>()) {
  return {
    texts,
    read: jest.fn(async (key) => texts.get(key)),
    readAll: jest.fn(async () => new Map(texts)),
    write: jest.fn(async (key, text) => void texts.set(key, text)),
    remove: jest.fn(async (key) => void texts.delete(key)),
    clear: jest.fn(async () => texts.clear()),
    onExternalChange: jest.fn(),
  };
}

export function createFakeServices(apiHandlers = {}, overrides = {}) {
  return {
    config: { apiUrl: 'https://app.example.com/api', portalSignInOrigins: [], hasMapsKey: false },
    api: createFakeApi(apiHandlers),
    network: {
      isOnline: jest.fn(async () => true),
      isCellular: jest.fn(async () => false),
      onReconnect: jest.fn(() => () => {}),
    },
    recordStorage: createMemoryStorage(),
    responseCache: createMemoryStorage(),
    imageCache: {
      findStoredUri: jest.fn(async () => undefined),
      loadUri: jest.fn(async (url) => `file://${url}`),
      removeAllExcept: jest.fn(async () => {}),
      clear: jest.fn(async () => {}),
    },
    sharing: {
      shareText: jest.fn(async () => 'shared'),
      shareFile: jest.fn(),
      deleteSharedFiles: jest.fn(),
    },
    externalApps: {
      openUrl: jest.fn(async () => true),
      openSystemSettings: jest.fn(),
      copyText: jest.fn(async () => true),
    },
    geolocation: {
      getPermission: jest.fn(async () => 'prompt'),
      requestPermission: jest.fn(async () => {}),
      getPosition: jest.fn(),
    },
    crashReporter: { setDeviceId: jest.fn(), reportError: jest.fn() },
    createId: randomUUID,
    ...createFakePushServices(),
    ...overrides,
  };
}
