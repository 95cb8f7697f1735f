import { DAY_MS } from '@fairlead/domain/common/calendar';
import { FakeApiFailure } from '../../../test/support/fakeServices';
import { createEventTime, createShipment } from '../../../test/support/shipmentFixtures';
import { createStoreWithWatches, listRequestInputs } from '../../../test/support/watchedShipments';
import { createStore } from '../../store/createStore';
import { STORE_MODULES } from '../../storeModules';
import { refreshShipments } from './shipmentsApi';
import { selectShipment, selectWatchedShipments } from './shipmentSelectors';
import { refreshWatchedShipments, unwatchShipment, watchShipment } from './watchThunks';

const flushPromises = () => new Promise(setImmediate);

afterEach(() => jest.useRealTimers());

test('30 watched shipments refresh in one request', async () => {
  const shipments = Array.from({ length: 30 }, () => createShipment());
  const changedShipments = shipments.map((shipment) => ({ ...shipment, status: 'DISCHARGED' }));
  const { store, services } = await createStoreWithWatches(shipments, changedShipments);

  await store.dispatch(refreshWatchedShipments());

  expect(listRequestInputs(services, '/trace/batch')).toHaveLength(1);
  expect(shipments.map(({ id }) => selectShipment(store.getState(), id))).toEqual(changedShipments);
});

test.each([
  ['a server error', () => Promise.reject(new FakeApiFailure({ kind: 'server' }))],
  ['a shipment that is no longer found', () => [null]],
])('%s leaves the stored copy unchanged', async (_description, handleBatch) => {
  const shipment = createShipment();
  const { store, services } = await createStoreWithWatches([shipment]);
  services.api.handlers['/trace/batch'] = handleBatch;
  await store.dispatch(refreshWatchedShipments());

  const restartedStore = await createStore(STORE_MODULES, services);
  await restartedStore.dispatch(refreshWatchedShipments());

  expect(selectWatchedShipments(restartedStore.getState())).toEqual([shipment]);
});

test.each([
  [29, 1],
  [30, 0],
])('%i days after watching a delivered shipment, %i remain', async (dayCount, expectedCount) => {
  const shipment = createShipment({ status: 'DELIVERED', deliveredAt: createEventTime(-1) });
  const { store } = await createStoreWithWatches([shipment]);
  jest.useFakeTimers({ now: Date.now() + dayCount * DAY_MS });

  await store.dispatch(refreshWatchedShipments());

  expect(selectWatchedShipments(store.getState())).toHaveLength(expectedCount);
});

test('unwatching deletes the stored copy but keeps it in memory', async () => {
  const shipment = createShipment();
  const { store, services } = await createStoreWithWatches([shipment]);

  store.dispatch(unwatchShipment(shipment.id));
  await flushPromises();

  expect(services.responseCache.texts.size).toBe(0);
  expect(selectShipment(store.getState(), shipment.id)).toEqual(shipment);
});

test('a response that arrives after unwatching is not stored', async () => {
  const shipment = createShipment();
  const { store, services } = await createStoreWithWatches([shipment]);

  const pendingRefresh = store.dispatch(refreshWatchedShipments());
  store.dispatch(unwatchShipment(shipment.id));
  await pendingRefresh;
  await flushPromises();

  expect(services.responseCache.texts.size).toBe(0);
});

test('a shipment fetched by id is stored only once it is watched', async () => {
  const shipment = createShipment();
  const { store, services } = await createStoreWithWatches([], [shipment]);
  await store.dispatch(refreshShipments([shipment.id]));
  expect(services.responseCache.texts.size).toBe(0);

  store.dispatch(watchShipment(shipment));
  await flushPromises();

  expect(services.responseCache.texts.size).toBe(1);
});
