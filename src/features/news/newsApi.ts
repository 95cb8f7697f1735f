import { addDays } from '@fairlead/domain/common/calendar';
import type { NewsArticle } from '@fairlead/domain/news/article';
import { articleEndpoint, newsEndpoint } from '@fairlead/domain/news/newsEndpoints';
import { createQuery, createStoredQuery, type Query } from '../../store/queries';
import { selectQueryEntry, type QueryEntry } from '../../store/queriesSlice';
import { loadStoredCopy } from '../../store/storedCopies';
import type { AppThunk, RootState } from '../../store/types';
import { getDeviceToday } from '../../utils/dateFormat';

export const FEED_SPAN_DAYS = 90;
const FEED_KEY = 'news';

/** Each answer covers the whole span and replaces the copy, so edits and withdrawals arrive. */
export function createFeedQuery(): Query<NewsArticle[]> {
  const since = addDays(getDeviceToday(), -FEED_SPAN_DAYS);
  return createStoredQuery(FEED_KEY, newsEndpoint, { since });
}

export function createArticleQuery(articleId: number): Query<NewsArticle> {
  return createQuery(articleEndpoint, { id: articleId });
}

export function loadStoredFeed(): AppThunk<Promise<void>> {
  return loadStoredCopy(FEED_KEY, { schema: newsEndpoint.output });
}

export function selectFeedEntry(state: RootState): QueryEntry<NewsArticle[]> {
  return selectQueryEntry(state, FEED_KEY);
}

export function getArticlePath(articleId: number): string {
  return `/news/${articleId}`;
}
