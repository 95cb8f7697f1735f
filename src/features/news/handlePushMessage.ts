import type { Headline, PushMessage } from '@fairlead/domain/push/pushMessage';
import type { LocalNotification } from '../../services/notifier';
import type { AppThunk } from '../../store/types';
import { getArticlePath } from './newsApi';
import { CATEGORY_DETAILS } from './newsCategories';
import { selectCursor, selectIsCategoryEnabled, setCursor } from './newsSlice';
import { reconcileSubscriptions } from './subscriptionThunks';

/** A longer backlog, as after a holiday, becomes one notification. */
const MAX_SEPARATE_NOTIFICATIONS = 5;

function createNotifications(articles: Headline[], cursor: number): LocalNotification[] {
  if (articles.length <= MAX_SEPARATE_NOTIFICATIONS) {
    return articles.map(({ id, category, title }) => ({
      id: `article/${id}`,
      channel: 'news',
      title: CATEGORY_DETAILS[category].label,
      body: title,
      linkPath: getArticlePath(id),
    }));
  }
  const latestArticles = articles.slice(-MAX_SEPARATE_NOTIFICATIONS).reverse();
  return [
    {
      id: `articles/${cursor}`,
      channel: 'news',
      title: `${articles.length} new articles`,
      body: latestArticles.map(({ title }) => title).join('\n'),
      linkPath: '/news',
    },
  ];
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
      ...createNotifications(subscribedArticles, cursor).map((item) => notifier.show(item)),
      dispatch(reconcileSubscriptions(mutedCategories)),
    ]);
  };
}
