import type { NewsCategory } from '@fairlead/domain/news/article';
import { setSubscriptionEndpoint } from '@fairlead/domain/push/pushEndpoints';
import type { PushMessage } from '@fairlead/domain/push/pushMessage';
import type { ApiClient } from './apiClient';
import type { EventStream } from './eventStream';

export interface PushChannel {
  /** Rejects when the subscription could not be stored. */
  setCategory(category: NewsCategory, enabled: boolean): Promise<void>;
  /** Returns the function that unsubscribes. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}

export function createPushChannel(api: ApiClient, eventStream: EventStream): PushChannel {
  return {
    async setCategory(category, enabled) {
      const deviceId = eventStream.getDeviceId();
      const result = await api.send(setSubscriptionEndpoint, { deviceId, category, enabled });
      if (!result.ok) throw new Error(`setCategory(${category}) failed: ${result.error.kind}`);
    },
    onMessage: (handler) => eventStream.subscribeToNews(handler),
  };
}
