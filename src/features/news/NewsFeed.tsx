import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FilterField } from '../../components/FilterField';
import { Column } from '../../components/Layout';
import { ListPage, ScrollPage } from '../../components/Page';
import { LastUpdated, QueryFallback, StaleDataNotice } from '../../components/QueryStates';
import { SectionTitle } from '../../components/SectionTitle';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { ArticleCard } from './ArticleCard';
import { FEED_SPAN_DAYS } from './newsApi';
import { markArticlesRead, selectReadTimes } from './newsSlice';
import { useNewsFeed } from './useNewsFeed';

const NO_MATCH_MESSAGE = 'No article matches your search. Try another word.';
const NO_NEWS_MESSAGE = `No news in your categories in the last ${FEED_SPAN_DAYS} days.`;

interface NewsFeedProps {
  /** Shown above the search field. */
  banner: ReactNode;
  onOpenArticle: (articleId: number) => void;
  onOpenCategories: () => void;
}

function UnreadSummary({ articleIds }: { articleIds: number[] }): ReactElement {
  const dispatch = useAppDispatch();
  const markAllRead = (): void => void dispatch(markArticlesRead(articleIds));
  return (
    <SectionTitle
      title={`${articleIds.length} unread`}
      action={<Button variant="link" label="Mark all read" onPress={markAllRead} />}
    />
  );
}

export function NewsFeed({ banner, onOpenArticle, onOpenCategories }: NewsFeedProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const { query, articles, hasEnabledCategory } = useNewsFeed(searchText);
  const readTimes = useAppSelector(selectReadTimes);
  const unreadIds = articles.map(({ id }) => id).filter((id) => !readTimes[id]);

  if (!hasEnabledCategory) {
    return (
      <ScrollPage>
        <EmptyState icon="newspaper-outline" message="Turn on a category to see news.">
          <Button label="Choose categories" onPress={onOpenCategories} />
        </EmptyState>
      </ScrollPage>
    );
  }
  if (!query.data) return <QueryFallback query={query} />;

  return (
    <ListPage
      data={articles}
      extraData={readTimes}
      keyExtractor={({ id }) => String(id)}
      renderItem={({ item }) => (
        <ArticleCard article={item} isUnread={!readTimes[item.id]} onOpen={onOpenArticle} />
      )}
      onRefresh={query.refresh}
      header={
        <>
          <StaleDataNotice query={query} />
          {banner}
          <Column gap="sm">
            <FilterField label="Search news" value={searchText} onChange={setSearchText} />
            {unreadIds.length > 0 && <UnreadSummary articleIds={unreadIds} />}
          </Column>
        </>
      }
      ListEmptyComponent={
        <EmptyState
          icon={searchText ? 'search-outline' : 'newspaper-outline'}
          message={searchText ? NO_MATCH_MESSAGE : NO_NEWS_MESSAGE}
        />
      }
      footer={<LastUpdated query={query} />}
    />
  );
}
