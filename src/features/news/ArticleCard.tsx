import type { NewsArticle } from '@fairlead/domain/news/article';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { toDeviceDate, useDateFormatter } from '../../utils/dateFormat';
import { CategoryLabel } from './CategoryLabel';
import { CATEGORY_DETAILS } from './newsCategories';

const EXCERPT_LENGTH = 280;

interface ArticleCardProps {
  article: NewsArticle;
  isUnread: boolean;
  onOpen: (articleId: number) => void;
}

export const ArticleCard = memo(function ArticleCard({
  article,
  isUnread,
  onOpen,
}: ArticleCardProps): ReactElement {
  const styles = useStyles();
  const { id, category, title, body, publishedAt } = article;
  const date = useDateFormatter().formatShortDate(toDeviceDate(new Date(publishedAt)));
  const summary = `${title}, ${CATEGORY_DETAILS[category].label}, ${date}`;
  return (
    <Card aria-label={isUnread ? `Unread: ${summary}` : summary} onPress={() => onOpen(id)}>
      <Row spread>
        <CategoryLabel category={category} />
        <Row>
          <Text variant="caption" color="muted">
            {date}
          </Text>
          {isUnread && <View style={styles.unreadDot} />}
        </Row>
      </Row>
      <Text variant="heading" weight={isUnread ? 'semibold' : 'regular'}>
        {title}
      </Text>
      <Text variant="detail" color="muted" numberOfLines={2}>
        {body.slice(0, EXCERPT_LENGTH).replace(/\s+/g, ' ').trim()}
      </Text>
    </Card>
  );
});

const useStyles = createStylesHook((theme) => ({
  unreadDot: {
    width: SPACING.sm,
    height: SPACING.sm,
    borderRadius: RADIUS.full,
    backgroundColor: theme.progress,
  },
}));
