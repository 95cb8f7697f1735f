import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createTaskQueue } from '../utils/taskQueue';

/** Android lists these in its settings, where each can be silenced separately. */
const CHANNEL_NAMES = { news: 'News', shipments: 'Shipment alerts' };

export type PermissionStatus = 'granted' | 'denied' | 'undetermined' | 'unsupported';

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  channel: keyof typeof CHANNEL_NAMES;
  title: string;
  body: string;
  /** The screen that a tap opens, such as `/news/12`. */
  linkPath: string;
}

export interface ScheduledNotification extends LocalNotification {
  date: Date;
}

/** Without permission, nothing is shown or scheduled. */
export interface Notifier {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  show(notification: LocalNotification): Promise<void>;
  /** Cancels every future notification that is not in `notifications`. */
  replaceScheduled(notifications: ScheduledNotification[]): Promise<void>;
  /** Removes shown and scheduled notifications. */
  clear(): Promise<void>;
  /** Also reports the tap that started the app. Returns the function that unsubscribes. */
  onTap(openLink: (linkPath: string) => void): () => void;
}

async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const [channelId, name] of Object.entries(CHANNEL_NAMES)) {
    const importance = Notifications.AndroidImportance.HIGH;
    await Notifications.setNotificationChannelAsync(channelId, { name, importance });
  }
}

async function getPermission(): Promise<PermissionStatus> {
  // Android 13 reports the status "denied" before the first request, so canAskAgain decides.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function requestPermission(): Promise<PermissionStatus> {
  // Android 13 shows its prompt only when a channel exists.
  await createAndroidChannels();
  const { granted } = await Notifications.requestPermissionsAsync();
  return granted ? 'granted' : 'denied';
}

/** A notification without `date` is shown immediately. */
async function scheduleNotifications(
  notifications: (LocalNotification & { date?: Date })[],
): Promise<void> {
  if ((await getPermission()) !== 'granted') return;
  await createAndroidChannels();
  for (const { id, channel: channelId, title, body, linkPath, date } of notifications) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        data: date ? { linkPath, dueAtMs: date.getTime() } : { linkPath },
        sound: true,
      },
      trigger: date
        ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId }
        : { channelId },
    });
  }
}

/** Android 12 and later use inexact alarms, so a notification stays scheduled past its time. */
function isAwaitingDelivery({ content }: Notifications.NotificationRequest): boolean {
  const dueAtMs = content.data?.dueAtMs;
  return typeof dueAtMs === 'number' && dueAtMs <= Date.now();
}

async function replaceScheduled(notifications: ScheduledNotification[]): Promise<void> {
  const retainedIds = new Set(notifications.map(({ id }) => id));
  for (const request of await Notifications.getAllScheduledNotificationsAsync()) {
    if (!retainedIds.has(request.identifier) && !isAwaitingDelivery(request)) {
      await Notifications.cancelScheduledNotificationAsync(request.identifier);
    }
  }
  await scheduleNotifications(notifications);
}

async function clearNotifications(): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

function subscribeToTaps(openLink: (linkPath: string) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const linkPath = response?.notification.request.content.data?.linkPath;
    if (typeof linkPath !== 'string') return;
    Notifications.clearLastNotificationResponse();
    openLink(linkPath);
  }
  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createNotifier(): Notifier {
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        // Android shows no banner for a silent notification.
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });
  // Calls run in order, so that a slow one cannot add a notification after `clear`.
  const enqueue = createTaskQueue();
  return {
    getPermission,
    requestPermission,
    show: (notification) => enqueue(() => scheduleNotifications([notification])),
    replaceScheduled: (notifications) => enqueue(() => replaceScheduled(notifications)),
    clear: () => enqueue(clearNotifications),
    onTap: subscribeToTaps,
  };
}
