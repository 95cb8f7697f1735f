import { catchUpEndpoint } from '@fairlead/domain/push/pushEndpoints';
import type { PushDevice, PushMessage } from '@fairlead/domain/push/pushMessage';
import {
  MAX_STREAM_SHIPMENTS,
  STREAM_PATH,
  type StreamEvent,
} from '@fairlead/domain/push/streamProtocol';
import type { ApiClient } from './apiClient';
import type { NetworkMonitor } from './networkMonitor';
import { readStreamEvents } from './streamConnection';
import { runInStreamSlot } from './streamSlot';

const MIN_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 15_000;

type Unsubscribe = () => void;

interface ShipmentSubscription {
  shipmentIds: string[];
  handleChange: (changedIds: string[]) => void;
}

/** The app's one connection for news and shipment changes. While open, it reconnects by itself. */
export interface EventStream {
  /** The store holds the deviceId and cursor, and is created after the services. */
  setDeviceProvider(provideDevice: () => PushDevice): void;
  getDeviceId(): string;
  open(): void;
  close(): void;
  isConnected(): boolean;
  /** Delivers missed news by one request, for use while the stream is not connected. */
  pollNews(): Promise<void>;
  subscribeToNews(handleMessage: (message: PushMessage) => void): Unsubscribe;
  /** Each new connection reports all `shipmentIds`, since changes before it were not delivered. */
  subscribeToShipments(subscription: ShipmentSubscription): Unsubscribe;
}

function createStreamUrl(apiUrl: string, device: PushDevice, shipmentIds: string[]): string {
  const query = new URLSearchParams({ deviceId: device.deviceId });
  if (device.cursor !== undefined) query.set('cursor', String(device.cursor));
  if (shipmentIds.length > 0) query.set('shipmentIds', shipmentIds.join(','));
  return `${apiUrl}${STREAM_PATH}?${query.toString()}`;
}

/** Exponential backoff with jitter, so that devices do not all return at once after a restart. */
function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

export function createEventStream(
  apiUrl: string,
  api: ApiClient,
  network: NetworkMonitor,
): EventStream {
  const newsHandlers = new Set<(message: PushMessage) => void>();
  const shipmentSubscriptions = new Set<ShipmentSubscription>();
  let provideDevice: (() => PushDevice) | undefined;
  let status: 'closed' | 'connecting' | 'connected' = 'closed';
  let connection: AbortController | undefined;
  let requestedIds: string[] = [];
  let connectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function getDevice(): PushDevice {
    if (!provideDevice) throw new Error('EventStream was used before setDeviceProvider');
    return provideDevice();
  }

  function emitNews(message: PushMessage): void {
    for (const handleMessage of newsHandlers) handleMessage(message);
  }

  function emitShipmentChanges(changedIds: string[]): void {
    for (const { shipmentIds, handleChange } of [...shipmentSubscriptions]) {
      const matchingIds = shipmentIds.filter((id) => changedIds.includes(id));
      if (matchingIds.length > 0) handleChange(matchingIds);
    }
  }

  function handleEvent(event: StreamEvent): void {
    if (status === 'connecting') {
      status = 'connected';
      failureCount = 0;
      emitShipmentChanges(requestedIds);
    }
    if (event.type === 'news') emitNews(event.message);
    else emitShipmentChanges(event.shipmentIds);
  }

  async function connect(): Promise<void> {
    const attempt = new AbortController();
    connection = attempt;
    const subscribedIds = [...shipmentSubscriptions].flatMap(({ shipmentIds }) => shipmentIds);
    requestedIds = [...new Set(subscribedIds)].slice(0, MAX_STREAM_SHIPMENTS);
    const url = createStreamUrl(apiUrl, getDevice(), requestedIds);
    // A failed connection and one that the server has ended are both retried.
    await Promise.allSettled([runInStreamSlot(() => readStreamEvents(url, attempt, handleEvent))]);
    if (connection === attempt) scheduleConnection(getRetryDelayMs(failureCount++));
  }

  function close(): void {
    status = 'closed';
    clearTimeout(connectTimer);
    connection?.abort();
    connection = undefined;
  }

  function scheduleConnection(delayMs = 0): void {
    close();
    status = 'connecting';
    connectTimer = setTimeout(() => void connect(), delayMs);
  }

  network.onReconnect(() => {
    if (status !== 'closed') scheduleConnection();
  });

  return {
    setDeviceProvider(provider) {
      provideDevice = provider;
    },
    getDeviceId: () => getDevice().deviceId,
    open: () => scheduleConnection(),
    close,
    isConnected: () => status === 'connected',
    async pollNews() {
      const device = getDevice();
      const result = await api.send(catchUpEndpoint, device);
      const wasSuperseded = getDevice().cursor !== device.cursor;
      if (result.ok && !wasSuperseded) emitNews(result.data);
    },
    subscribeToNews(handleMessage) {
      newsHandlers.add(handleMessage);
      return () => newsHandlers.delete(handleMessage);
    },
    subscribeToShipments(subscription) {
      shipmentSubscriptions.add(subscription);
      const hasNewId = subscription.shipmentIds.some((id) => !requestedIds.includes(id));
      if (hasNewId && status !== 'closed') scheduleConnection();
      return () => shipmentSubscriptions.delete(subscription);
    },
  };
}
