import { createFakeServices } from '../../../test/support/fakeServices';
import { createEventTime, createShipment } from '../../../test/support/shipmentFixtures';
import { createStoreWithWatches, listRequestInputs } from '../../../test/support/watchedShipments';
import { selectChangeLog, selectUnseenChangeCount } from '../../features/changes/changesSlice';
import { updateNotifications } from '../../features/notifications/notificationsSlice';
import { unwatchShipment } from '../../features/shipments/watchThunks';
import { createEventStream } from '../../services/eventStream';
import { createPushChannel } from '../../services/pushChannel';
import { createStore } from '../../store/createStore';
import { STORE_MODULES } from '../../storeModules';
import { runBackgroundCheck } from './backgroundCheck';
import { reportShipmentChanges } from './shipmentAlerts';

jest.mock('expo/fetch', () => ({}));

/** With a new store on the same storage, as when the system starts the app for the task. */
async function runHeadlessCheck(services) {
  await runBackgroundCheck(await createStore(STORE_MODULES, services));
}

/** Watches shipments, whose ETA then moves by four days on the server. */
async function setUpDelayedShipments(length = 1) {
  const shipments = Array.from({ length }, () => createShipment({ eta: createEventTime(20) }));
  const delayedShipments = shipments.map((shipment) => ({ ...shipment, eta: createEventTime(24) }));
  const { store, services } = await createStoreWithWatches(shipments, delayedShipments);
  await store.dispatch(reportShipmentChanges());
  await store.saveChanges();
  jest.advanceTimersByTime(1000);
  return { store, services, shipment: shipments[0] };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('news is polled from the stored cursor and shown', async () => {
  const article = { id: 3, category: 'LINER', title: 'New rotation' };
  const services = createFakeServices({
    '/push/catch-up': ({ cursor }) =>
      cursor === undefined
        ? { cursor: 7, articles: [], mutedCategories: [] }
        : { cursor: 8, articles: [article], mutedCategories: [] },
  });
  services.eventStream = createEventStream(services.config.apiUrl, services.api, services.network);
  services.pushChannel = createPushChannel(services.api, services.eventStream);

  await runHeadlessCheck(services);
  await runHeadlessCheck(services);

  expect(listRequestInputs(services, '/push/catch-up').at(-1).cursor).toBe(7);
  expect(services.notifier.show.mock.calls).toMatchObject([
    [{ title: 'Liner Services', body: 'New rotation', linkPath: '/news/3' }],
  ]);
});

test('a delay notifies once over several checks', async () => {
  const { services, shipment } = await setUpDelayedShipments();

  await runHeadlessCheck(services);
  await runHeadlessCheck(services);

  expect(services.notifier.show.mock.calls).toMatchObject([
    [{ title: 'ETA 4 days later', linkPath: `/trace/BOOKING/${shipment.reference}` }],
  ]);
});

test('a store that holds an older copy does not report the change in reverse', async () => {
  const { store, services } = await setUpDelayedShipments();
  await runHeadlessCheck(services);

  await store.loadChanges();
  await store.dispatch(reportShipmentChanges());

  expect(services.notifier.show).toHaveBeenCalledTimes(1);
});

test('more than five changes at once become one notification', async () => {
  const { services } = await setUpDelayedShipments(6);

  await runHeadlessCheck(services);

  expect(services.notifier.show.mock.calls).toMatchObject([
    [{ title: '6 changes to your shipments' }],
  ]);
});

test('with alerts off, a change is logged and not shown', async () => {
  const { store, services, shipment } = await setUpDelayedShipments();
  store.dispatch(updateNotifications({ areShipmentAlertsEnabled: false }));

  await runBackgroundCheck(store);

  expect(selectUnseenChangeCount(store.getState(), shipment.id)).toBe(1);
  expect(services.notifier.show).not.toHaveBeenCalled();
});

test('unwatching deletes the logged changes', async () => {
  const { store, shipment } = await setUpDelayedShipments();
  await runBackgroundCheck(store);

  store.dispatch(unwatchShipment(shipment.id));

  expect(selectChangeLog(store.getState(), shipment.id)).toBeUndefined();
});

test('no request is sent while the stream is connected', async () => {
  const { store, services } = await setUpDelayedShipments();
  services.eventStream.isConnected.mockReturnValue(true);

  await runBackgroundCheck(store);

  expect(services.api.send).not.toHaveBeenCalled();
});
