import { MINUTE_MS } from '@fairlead/domain/common/calendar';
import { clear, createStore, update } from 'idb-keyval';
import { createTaskQueue } from '../utils/taskQueue';
import type {
  LocalNotification,
  Notifier,
  PermissionStatus,
  ScheduledNotification,
} from './notifier';

const CLAIM_EXPIRY_MS = 5 * MINUTE_MS;
const SCHEDULE_POLL_INTERVAL_MS = MINUTE_MS;

/** What public/notification-click.js posts to the tab that it has focused. */
interface ClickMessage {
  notificationLinkPath?: string;
}

const claimStore = createStore('fairlead-notifications', 'claims');
/** Undefined outside secure contexts. */
const serviceWorker = navigator.serviceWorker as ServiceWorkerContainer | undefined;

function readPermission(): PermissionStatus {
  if (!isSecureContext || !('Notification' in window)) return 'unsupported';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

/** Open tabs detect the same change together. The transaction gives true to exactly one. */
async function claimNotification(id: string): Promise<boolean> {
  const now = Date.now();
  let isFirstClaim = false;
  await update<[id: string, claimedAt: number][]>(
    'recent',
    (claims = []) => {
      const recentClaims = claims.filter(([, claimedAt]) => now - claimedAt < CLAIM_EXPIRY_MS);
      isFirstClaim = !recentClaims.some(([claimedId]) => claimedId === id);
      return [...recentClaims, [id, now]];
    },
    claimStore,
  );
  return isFirstClaim;
}

export function createNotifier(): Notifier {
  const enqueue = createTaskQueue();
  const tapHandlers = new Set<(linkPath: string) => void>();
  const pageNotifications = new Set<Notification>();
  let scheduledNotifications: ScheduledNotification[] = [];

  function emitTap(linkPath: string): void {
    for (const openLink of tapHandlers) openLink(linkPath);
  }

  async function showNotification({ id, title, body, linkPath }: LocalNotification): Promise<void> {
    if (readPermission() !== 'granted' || !(await claimNotification(id))) return;
    const options = { body, tag: id, data: { linkPath } };
    // Chrome on Android shows notifications through a service worker only.
    const registration = await serviceWorker?.getRegistration();
    if (registration?.active) return registration.showNotification(title, options);
    const notification = new Notification(title, options);
    pageNotifications.add(notification);
    notification.onclose = () => pageNotifications.delete(notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      emitTap(linkPath);
    };
  }

  async function clearNotifications(): Promise<void> {
    scheduledNotifications = [];
    const registration = await serviceWorker?.getRegistration();
    const workerNotifications =
      registration && readPermission() === 'granted' ? await registration.getNotifications() : [];
    for (const notification of [...pageNotifications, ...workerNotifications]) notification.close();
    await clear(claimStore);
  }

  function showDueNotifications(): void {
    const now = new Date();
    for (const notification of scheduledNotifications) {
      if (notification.date <= now) void enqueue(() => showNotification(notification));
    }
    scheduledNotifications = scheduledNotifications.filter(({ date }) => date > now);
  }

  // Browsers cannot schedule a notification, so one is shown only if a tab is open when it is due.
  setInterval(showDueNotifications, SCHEDULE_POLL_INTERVAL_MS);

  serviceWorker?.addEventListener('message', ({ data }: MessageEvent<ClickMessage>) => {
    if (data.notificationLinkPath) emitTap(data.notificationLinkPath);
  });

  return {
    getPermission: () => Promise.resolve(readPermission()),
    async requestPermission() {
      if (readPermission() === 'undetermined') await Notification.requestPermission();
      return readPermission();
    },
    show: (notification) => enqueue(() => showNotification(notification)),
    replaceScheduled(notifications) {
      showDueNotifications();
      scheduledNotifications = notifications;
      return Promise.resolve();
    },
    clear: () => enqueue(clearNotifications),
    onTap(openLink) {
      tapHandlers.add(openLink);
      return () => tapHandlers.delete(openLink);
    },
  };
}
