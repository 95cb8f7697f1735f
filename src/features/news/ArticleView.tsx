import type { NewsArticle } from '@fairlead/domain/news/article';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Divider } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useAppDispatch } from '../../store/hooks';
import { useSharing } from '../../store/useSharing';
import { useDateFormatter } from '../../utils/dateFormat';
import { CategoryLabel } from './CategoryLabel';
import { getArticlePath } from './newsApi';
import { markArticlesRead } from './newsSlice';

interface ArticleProps {
  article: NewsArticle;
}

export function ShareArticleButton({ article }: ArticleProps): ReactElement {
  const { shareText } = useSharing();
  const shareArticle = (): Promise<void> =>
    shareText(`${article.title}\n\n${article.body.trim()}`, getArticlePath(article.id));
  return <IconButton icon="share-outline" label="Share" onPress={shareArticle} />;
}

/** Showing an article marks it as read. */
export function ArticleView({ article }: ArticleProps): ReactElement {
  const dispatch = useAppDispatch();
  const { formatDeviceTime } = useDateFormatter();
  const { id, category, title, body, publishedAt } = article;
  const paragraphs = body.trim().split(/\r?\n\s*\n/);
  useEffect(() => void dispatch(markArticlesRead([id])), [dispatch, id]);

  return (
    <Card role="article">
      <CategoryLabel category={category} />
      <Text role="heading" aria-level={2} variant="display" selectable>
        {title}
      </Text>
      <Column gap="lg">
        <Text variant="detail" color="muted">
          Published {formatDeviceTime(publishedAt)}
        </Text>
        <Divider />
        {paragraphs.map((paragraph, index) => (
          <Text key={index} variant="input" selectable style={styles.paragraph}>
            {paragraph}
          </Text>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ paragraph: { lineHeight: 24 } });
