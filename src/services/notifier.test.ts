import { HOUR_MS } from '@fairlead/domain/common/calendar';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotifier } from './notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(async () => []),
  cancelScheduledNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const NOTIFICATION = {
  id: 'a',
  channel: 'news',
  title: 'Rates',
  body: 'Text',
  linkPath: '/news/1',
};
const TAP_RESPONSE = { notification: { request: { content: { data: { linkPath: '/news/1' } } } } };

function createScheduledRequest(identifier, date) {
  return { identifier, content: { data: { dueAtMs: date.getTime() } } };
}

beforeEach(() => jest.clearAllMocks());

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true, status: 'denied' }, 'undetermined'],
  [{ granted: false, canAskAgain: false, status: 'denied' }, 'denied'],
])('the system response %j is the status %s', async (response, expectedStatus) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce(response);

  expect(await createNotifier().getPermission()).toBe(expectedStatus);
});

test('on Android, channels exist before permission is requested', async () => {
  let channelCountAtRequest;
  Notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
    channelCountAtRequest = Notifications.setNotificationChannelAsync.mock.calls.length;
    return { granted: true };
  });

  await createNotifier().requestPermission();

  expect(channelCountAtRequest).toBe(Platform.OS === 'android' ? 2 : 0);
});

test('a notification is shown immediately, on its channel and with its link', async () => {
  await createNotifier().show(NOTIFICATION);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'a',
    content: { title: 'Rates', body: 'Text', data: { linkPath: '/news/1' }, sound: true },
    trigger: { channelId: 'news' },
  });
});

test('nothing is shown without permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false });

  await createNotifier().show(NOTIFICATION);

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('replacing the schedule cancels obsolete notifications and schedules the rest', async () => {
  const date = new Date(Date.now() + HOUR_MS);
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce([
    createScheduledRequest('a', date),
    createScheduledRequest('obsolete', date),
  ]);

  await createNotifier().replaceScheduled([{ ...NOTIFICATION, date }]);

  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([['obsolete']]);
  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ identifier: 'a', trigger: { type: 'date', date, channelId: 'news' } }],
  ]);
});

test('replacing the schedule retains a due notification that Android has not shown yet', async () => {
  const notifier = createNotifier();
  await notifier.replaceScheduled([{ ...NOTIFICATION, date: new Date() }]);
  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce([request]);

  await notifier.replaceScheduled([]);

  expect(Notifications.cancelScheduledNotificationAsync).not.toHaveBeenCalled();
});

test('clearing removes scheduled and shown notifications', async () => {
  await createNotifier().clear();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('the tap that started the app is reported and then cleared', () => {
  const openLink = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(TAP_RESPONSE);

  createNotifier().onTap(openLink);

  expect(openLink.mock.calls).toEqual([['/news/1']]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a tap while the app runs is reported', () => {
  const openLink = jest.fn();
  createNotifier().onTap(openLink);
  const [handleResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  handleResponse(TAP_RESPONSE);

  expect(openLink.mock.calls).toEqual([['/news/1']]);
});
