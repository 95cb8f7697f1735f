import type { LocalNotification } from './notifier';

const MAX_SEPARATE_NOTIFICATIONS = 5;

/** Replaces a long backlog, as after a holiday, with `summary`. */
export function collapseNotifications(
  notifications: LocalNotification[],
  summary: Omit<LocalNotification, 'id'>,
): LocalNotification[] {
  if (notifications.length <= MAX_SEPARATE_NOTIFICATIONS) return notifications;
  return [{ ...summary, id: `summary/${notifications[0]?.id}` }];
}
