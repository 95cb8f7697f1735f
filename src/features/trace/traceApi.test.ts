import { createShipment } from '../../../test/support/shipmentFixtures';
import { createStoreWithWatches } from '../../../test/support/watchedShipments';
import { refreshShipments } from '../shipments/shipmentsApi';
import {
  getShipmentQueryKey,
  selectShipment,
  selectWatchedShipments,
} from '../shipments/shipmentSelectors';
import { selectHistory } from '../shipments/shipmentsSlice';
import { traceReference } from './traceApi';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function traceInOrder(shipments) {
  const { store, services } = await createStoreWithWatches([], shipments);
  for (const shipment of shipments) {
    await store.dispatch(traceReference(shipment));
    await jest.advanceTimersByTimeAsync(1000);
  }
  return { store, services };
}

function listHistoryIds(store) {
  return selectHistory(store.getState()).map(({ shipmentId }) => shipmentId);
}

test('the 51st lookup removes the oldest entry and its stored copy', async () => {
  const shipments = Array.from({ length: 51 }, () => createShipment());
  const expectedIds = shipments.slice(1).map(({ id }) => id);

  const { store, services } = await traceInOrder(shipments);

  expect(listHistoryIds(store).reverse()).toEqual(expectedIds);
  expect([...services.responseCache.texts.keys()]).toEqual(expectedIds.map(getShipmentQueryKey));
});

test('a repeated reference moves to the top of the history', async () => {
  const [first, second] = [createShipment(), createShipment()];

  const { store } = await traceInOrder([first, second, first]);

  expect(listHistoryIds(store)).toEqual([first.id, second.id]);
});

test('a reused container resolves to its new journey while the watch keeps the old', async () => {
  const lookup = { reference: 'CSQU3054383', refType: 'CONTAINER' };
  const [oldJourney, newJourney] = [createShipment(lookup), createShipment(lookup)];
  const { store } = await createStoreWithWatches([oldJourney], [newJourney, oldJourney]);

  await store.dispatch(traceReference(lookup));

  expect(listHistoryIds(store)).toEqual([newJourney.id]);
  expect(selectWatchedShipments(store.getState())).toEqual([oldJourney]);
});

test('a slow lookup does not overwrite the response to a later refresh', async () => {
  const shipment = createShipment();
  const changedShipment = { ...shipment, status: 'DISCHARGED' };
  const { store, services } = await createStoreWithWatches([shipment], [changedShipment]);
  let resolveLookup;
  services.api.handlers['/trace'] = () => new Promise((resolve) => (resolveLookup = resolve));

  const pendingLookup = store.dispatch(traceReference(shipment));
  await store.dispatch(refreshShipments([shipment.id]));
  resolveLookup(shipment);
  await pendingLookup;

  expect(selectShipment(store.getState(), shipment.id)).toEqual(changedShipment);
});
