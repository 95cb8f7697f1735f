import type { Headline, PushMessage } from '@fairlead/domain/push/pushMessage';
import { collapseNotifications } from '../../services/collapseNotifications';
import type { LocalNotification } from '../../services/notifier';
import type { AppThunk } from '../../store/types';
import { getArticlePath } from './newsApi';
import { CATEGORY_DETAILS } from './newsCategories';
import { selectCursor, selectIsCategoryEnabled, setCursor } from './newsSlice';
import { reconcileSubscriptions } from './subscriptionThunks';

function createNotifications(articles: Headline[]): LocalNotification[] {
  const notifications = articles.map(({ id, category, title }) => ({
    id: `article/${id}`,
    channel: 'news' as const,
    title: CATEGORY_DETAILS[category].label,
    body: title,
    linkPath: getArticlePath(id),
  }));
  return collapseNotifications(notifications, {
    channel: 'news',
    title: `${articles.length} new articles`,
    body: `Latest: ${articles.at(-1)?.title}`,
    linkPath: '/news',
  });
}

export function handlePushMessage(message: PushMessage): AppThunk<Promise<void>> {
  return async (dispatch, getState, { notifier }) => {
    const { cursor, articles, mutedCategories } = message;
    // A message without articles may lower the cursor: the server sends one after a restore.
    const isDuplicate = articles.length > 0 && cursor <= (selectCursor(getState()) ?? 0);
    if (isDuplicate) return;
    dispatch(setCursor(cursor));

    const subscribedArticles = articles.filter(({ category }) =>
      selectIsCategoryEnabled(getState(), category),
    );
    await Promise.all([
      ...createNotifications(subscribedArticles).map((item) => notifier.show(item)),
      dispatch(reconcileSubscriptions(mutedCategories)),
    ]);
  };
}
