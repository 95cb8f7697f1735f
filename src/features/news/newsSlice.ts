import { NEWS_CATEGORIES, type NewsCategory } from '@fairlead/domain/news/article';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

type Subscriptions = Partial<Record<NewsCategory, boolean>>;
type SubscriptionAction = PayloadAction<{ category: NewsCategory; enabled: boolean }>;

interface NewsState {
  /** A category without an entry is on. */
  subscriptions: Subscriptions;
  /** While a category's sync is pending: the value that the push service last confirmed. */
  rollbackValues: Subscriptions;
  /** The last publication number received. Undefined until the first push message. */
  cursor?: number;
  /** By article id: when it was read. */
  readTimes: Record<string, string>;
}

declare module '../../store/types' {
  interface RootState {
    news: NewsState;
  }
}

const initialState: NewsState = { subscriptions: {}, rollbackValues: {}, readTimes: {} };

function isEnabled(subscriptions: Subscriptions, category: NewsCategory): boolean {
  return subscriptions[category] ?? true;
}

export const newsSlice = createSlice({
  name: 'news',
  initialState,
  reducers: {
    setSubscription({ subscriptions, rollbackValues }, { payload }: SubscriptionAction) {
      rollbackValues[payload.category] ??= isEnabled(subscriptions, payload.category);
      subscriptions[payload.category] = payload.enabled;
    },
    confirmSubscription({ subscriptions, rollbackValues }, { payload }: SubscriptionAction) {
      const { category, enabled } = payload;
      if (isEnabled(subscriptions, category) === enabled) delete rollbackValues[category];
      else rollbackValues[category] = enabled;
    },
    rollBackSubscription(state, { payload: category }: PayloadAction<NewsCategory>) {
      state.subscriptions[category] = state.rollbackValues[category];
      delete state.rollbackValues[category];
    },
    setCursor(state, { payload: cursor }: PayloadAction<number>) {
      state.cursor = cursor;
    },
    markArticlesRead: {
      prepare: (articleIds: number[]) => ({
        payload: { articleIds, readAt: new Date().toISOString() },
      }),
      reducer({ readTimes }, { payload }: PayloadAction<{ articleIds: number[]; readAt: string }>) {
        for (const articleId of payload.articleIds) readTimes[articleId] ??= payload.readAt;
      },
    },
    removeReadMarksBefore({ readTimes }, { payload: cutoff }: PayloadAction<string>) {
      for (const [articleId, readAt] of Object.entries(readTimes)) {
        if (readAt < cutoff) delete readTimes[articleId];
      }
    },
  },
  selectors: {
    selectEnabledCategories: createSelector(
      [(state: NewsState) => state.subscriptions],
      (subscriptions) => NEWS_CATEGORIES.filter((category) => isEnabled(subscriptions, category)),
    ),
    selectIsCategoryEnabled: (state, category: NewsCategory) =>
      isEnabled(state.subscriptions, category),
    selectIsSyncPending: (state, category: NewsCategory) => category in state.rollbackValues,
    selectCursor: (state) => state.cursor,
    selectReadTimes: (state) => state.readTimes,
  },
});

export const {
  setSubscription,
  confirmSubscription,
  rollBackSubscription,
  setCursor,
  markArticlesRead,
  removeReadMarksBefore,
} = newsSlice.actions;

export const {
  selectEnabledCategories,
  selectIsCategoryEnabled,
  selectIsSyncPending,
  selectCursor,
  selectReadTimes,
} = newsSlice.selectors;
