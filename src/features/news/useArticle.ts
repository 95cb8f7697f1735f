import type { NewsArticle } from '@fairlead/domain/news/article';
import { articleEndpoint } from '@fairlead/domain/news/newsEndpoints';
import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useQuery, type QueryResult } from '../../store/useQuery';
import { createArticleQuery, loadStoredFeed, selectFeedEntry } from './newsApi';

/** Returns the feed's stored copy at once, then the server's, which also has older articles. */
export function useArticle(articleIdParam: string): QueryResult<NewsArticle> {
  const dispatch = useAppDispatch();
  const articleId = articleEndpoint.input.safeParse({ id: articleIdParam }).data?.id;
  const query = useQuery(articleId ? createArticleQuery(articleId) : undefined);
  const feed = useAppSelector(selectFeedEntry);
  useEffect(() => void dispatch(loadStoredFeed()), [dispatch]);

  if (!articleId || query.error?.kind === 'notFound') {
    return { ...query, data: undefined, error: { kind: 'notFound' } };
  }
  if (query.data) return query;
  const storedArticle = feed.data?.find(({ id }) => id === articleId);
  return { ...query, data: storedArticle, fetchedAt: feed.fetchedAt };
}
