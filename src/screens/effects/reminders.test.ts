import { createContainerNumber } from '../../../test/support/dcsaEvents';
import { setUpDeviceTimeZone } from '../../../test/support/deviceTimeZone';
import { createEventTime, createShipment } from '../../../test/support/shipmentFixtures';
import { createImportContainer, createTerms } from '../../../test/support/tariffFixtures';
import { createStoreWithWatches } from '../../../test/support/watchedShipments';
import { updateNotifications } from '../../features/notifications/notificationsSlice';
import { rescheduleReminders } from './shipmentAlerts';

/** With the tariff's 7 free days, the last free day is 11 December. */
const DISCHARGE = { availableAt: '2026-12-05T12:00:00+00:00' };

setUpDeviceTimeZone('Asia/Singapore');
beforeEach(() => jest.useFakeTimers({ now: new Date('2026-12-06T12:00:00+08:00') }));
afterEach(() => jest.useRealTimers());

async function watchContainers(...milestonesByContainer) {
  const containers = milestonesByContainer.map((milestones, index) =>
    createImportContainer(milestones, { number: createContainerNumber(index) }),
  );
  const { store, services } = await createStoreWithWatches([createShipment({ containers })]);
  services.api.handlers['/tariffs/free-time'] = () => createTerms();
  return { store, services };
}

async function getReminders({ store, services }) {
  await store.dispatch(rescheduleReminders());
  return services.notifier.replaceScheduled.mock.lastCall[0];
}

test('the reminder is due at 09:00 phone time on the day before the last free day', async () => {
  expect(await getReminders(await watchContainers(DISCHARGE))).toMatchObject([
    { title: 'Last free day is tomorrow', date: new Date('2026-12-10T09:00:00+08:00') },
  ]);
});

test('once that time has passed, the reminder is due on the last free day', async () => {
  jest.setSystemTime(new Date('2026-12-10T15:00:00+08:00'));

  expect(await getReminders(await watchContainers(DISCHARGE))).toMatchObject([
    { title: 'Last free day is today', date: new Date('2026-12-11T09:00:00+08:00') },
  ]);
});

test('containers with the same last free day share a reminder', async () => {
  expect(await getReminders(await watchContainers(DISCHARGE, DISCHARGE))).toMatchObject([
    { body: expect.stringContaining('Pick up 2 containers at Rotterdam by 11 Dec.') },
  ]);
});

test('a reminder based on an ETA says that the day is expected', async () => {
  const forecast = { availableAt: '2026-12-20T12:00:00+00:00', isForecast: true };

  expect(await getReminders(await watchContainers(forecast))).toMatchObject([
    { title: 'Last free day expected tomorrow' },
  ]);
});

test('a container that was picked up has no reminder', async () => {
  const pickedUp = { ...DISCHARGE, gateOutAt: '2026-12-06T01:00:00+00:00' };

  expect(await getReminders(await watchContainers(pickedUp))).toEqual([]);
});

test('with alerts off there is no reminder', async () => {
  const app = await watchContainers(DISCHARGE);

  app.store.dispatch(updateNotifications({ areShipmentAlertsEnabled: false }));

  expect(await getReminders(app)).toEqual([]);
});

test('only the 64 soonest reminders are scheduled', async () => {
  const latestFirst = Array.from({ length: 70 }, (_, index) => ({
    availableAt: createEventTime(70 - index),
    isForecast: true,
  }));

  const reminders = await getReminders(await watchContainers(...latestFirst));

  expect(reminders).toHaveLength(64);
  expect(reminders[0].date).toEqual(new Date('2026-12-12T09:00:00+08:00'));
});

test('tariffs that arrive after all local data was deleted schedule nothing', async () => {
  const { store, services } = await watchContainers(DISCHARGE);

  await Promise.all([store.dispatch(rescheduleReminders()), store.deleteAllLocalData()]);

  expect(services.notifier.replaceScheduled).not.toHaveBeenCalled();
});
