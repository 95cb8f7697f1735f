import { matchesSearchQuery } from '@fairlead/domain/common/searchText';
import type { NewsArticle } from '@fairlead/domain/news/article';
import { useDeferredValue, useEffect, useMemo, useRef } from 'react';
import { useAppSelector } from '../../store/hooks';
import { useQuery, type QueryResult } from '../../store/useQuery';
import { createFeedQuery } from './newsApi';
import { CATEGORY_DETAILS } from './newsCategories';
import { selectCursor, selectEnabledCategories } from './newsSlice';

interface NewsFeed {
  query: QueryResult<NewsArticle[]>;
  /** Those of enabled categories that match the search text, newest first. */
  articles: NewsArticle[];
  hasEnabledCategory: boolean;
}

function matchesArticle(searchText: string, { category, title, body }: NewsArticle): boolean {
  if (searchText === '') return true;
  return matchesSearchQuery(searchText, [CATEGORY_DETAILS[category].label, title, body]);
}

export function useNewsFeed(searchText: string): NewsFeed {
  const query = useQuery(createFeedQuery());
  const { data, refresh } = query;
  const enabledCategories = useAppSelector(selectEnabledCategories);
  const deferredSearchText = useDeferredValue(searchText);

  // The cursor moves when an article becomes visible, whatever its category.
  const cursor = useAppSelector(selectCursor);
  const previousCursor = useRef(cursor);
  useEffect(() => {
    if (previousCursor.current !== cursor) void refresh();
    previousCursor.current = cursor;
  }, [cursor, refresh]);

  const articles = useMemo(
    () =>
      (data ?? [])
        .filter(({ category }) => enabledCategories.includes(category))
        .filter((article) => matchesArticle(deferredSearchText, article)),
    [data, enabledCategories, deferredSearchText],
  );
  return { query, articles, hasEnabledCategory: enabledCategories.length > 0 };
}
