import type { NewsCategory } from '@fairlead/domain/news/article';
import type { Headline, PushMessage } from '@fairlead/domain/push/pushMessage';
import type { PushChannel } from '../src/services/pushChannel';

interface LocalPushChannel extends PushChannel {
  /** Delivers `articles` as the backend would: those of a muted category are left out. */
  fireMessage(...articles: Headline[]): void;
}

/** Keeps the switches in memory and sends nothing to the backend. */
export function createLocalPushChannel(): LocalPushChannel {
  const mutedCategories = new Set<NewsCategory>();
  const handlers = new Set<(message: PushMessage) => void>();
  // Above any cursor that an earlier run stored, or the app would skip messages as duplicates.
  let cursor = Date.now();

  return {
    setCategory(category, enabled) {
      if (enabled) mutedCategories.delete(category);
      else mutedCategories.add(category);
      return Promise.resolve();
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    fireMessage(...articles) {
      cursor += articles.length;
      const message = {
        cursor,
        articles: articles.filter(({ category }) => !mutedCategories.has(category)),
        mutedCategories: [...mutedCategories],
      };
      for (const handler of handlers) handler(message);
    },
  };
}
