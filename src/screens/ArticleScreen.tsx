import type { ReactElement } from 'react';
import { ScrollPage } from '../components/Page';
import { QueryFallback, StaleDataNotice } from '../components/QueryStates';
import { ArticleView, ShareArticleButton } from '../features/news/ArticleView';
import { useArticle } from '../features/news/useArticle';
import { Screen } from './navigation/Screen';
import type { ScreenProps } from './navigation/screenParams';

export default function ArticleScreen({ route }: ScreenProps<'Article'>): ReactElement {
  const query = useArticle(route.params.articleId);
  const { data: article } = query;
  return (
    <Screen title="Article" actions={article && <ShareArticleButton article={article} />}>
      {article ? (
        <ScrollPage key={article.id} onRefresh={query.refresh}>
          <StaleDataNotice query={query} />
          <ArticleView article={article} />
        </ScrollPage>
      ) : (
        <QueryFallback query={query} notFoundMessage="This article is no longer available." />
      )}
    </Screen>
  );
}
