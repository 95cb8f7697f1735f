import { setUpDeviceTimeZone } from '../../../test/support/deviceTimeZone';
import { createFakeServices } from '../../../test/support/fakeServices';
import { createShipment } from '../../../test/support/shipmentFixtures';
import { createImportContainer, createTerms } from '../../../test/support/tariffFixtures';
import { createStore } from '../../store/createStore';
import { selectUrgentClock } from './clockSelectors';
import { refreshTerms } from './freeTimeApi';
import { freeTimeModule, setContractFreeDays } from './freeTimeSlice';
import { loadLastFreeDays } from './lastFreeDays';

const NOW_MS = Date.parse('2026-12-10T12:00:00+01:00');

function createDischargedShipment(milestones = {}) {
  const availableAt = '2026-12-05T10:00:00+01:00';
  return createShipment({ containers: [createImportContainer({ availableAt, ...milestones })] });
}

async function createStoreWithTerms() {
  const terms = createTerms({ offsetSchedule: ['2026-12-01T00:00:00+01:00'] });
  const services = createFakeServices({ '/tariffs/free-time': () => terms });
  const store = await createStore([freeTimeModule], services);
  await store.dispatch(refreshTerms(['NLRTM']));
  return { store, services };
}

describe.each(['Pacific/Auckland', 'America/Los_Angeles'])('with the device in %s', (timeZone) => {
  setUpDeviceTimeZone(timeZone);

  test.each([
    { now: '2026-12-11T23:59:00+01:00', daysLeft: 0, amount: 0 },
    { now: '2026-12-12T00:00:00+01:00', daysLeft: -1, amount: 45 },
  ])('daysLeft is $daysLeft at $now', async ({ now, ...expected }) => {
    const { store } = await createStoreWithTerms();

    const clock = selectUrgentClock(store.getState(), createDischargedShipment(), Date.parse(now));

    expect(clock).toMatchObject(expected);
  });
});

test("a shipment's clock keeps its identity when another shipment changes", async () => {
  const { store } = await createStoreWithTerms();
  const shipment = createDischargedShipment();
  const expected = selectUrgentClock(store.getState(), shipment, NOW_MS);

  store.dispatch(setContractFreeDays({ shipmentId: 'other', kind: 'DEMURRAGE', freeDays: 14 }));
  await store.dispatch(refreshTerms(['NLRTM']));

  expect(selectUrgentClock(store.getState(), shipment, NOW_MS + 60_000)).toBe(expected);
});

test("contract free days do not carry over to the container's next journey", async () => {
  const { store } = await createStoreWithTerms();
  const journeys = [createDischargedShipment(), createDischargedShipment()];

  store.dispatch(
    setContractFreeDays({ shipmentId: journeys[0].id, kind: 'DEMURRAGE', freeDays: 14 }),
  );

  expect(await store.dispatch(loadLastFreeDays(journeys))).toMatchObject([
    { lastFreeDay: '2026-12-18' },
    { lastFreeDay: '2026-12-11' },
  ]);
});

test('loadLastFreeDays omits a container that has been picked up', async () => {
  const { store } = await createStoreWithTerms();
  const shipment = createDischargedShipment({ gateOutAt: '2026-12-08T10:00:00+01:00' });

  expect(await store.dispatch(loadLastFreeDays([shipment]))).toEqual([]);
});

test('loadLastFreeDays uses the stored terms in a new store that is offline', async () => {
  const { services } = await createStoreWithTerms();
  delete services.api.handlers['/tariffs/free-time'];
  const store = await createStore([freeTimeModule], services);

  expect(await store.dispatch(loadLastFreeDays([createDischargedShipment()]))).toMatchObject([
    { lastFreeDay: '2026-12-11', terminalName: 'Rotterdam', isForecast: false },
  ]);
});

test('deleting all local data removes contract free days and stored terms', async () => {
  const { store, services } = await createStoreWithTerms();
  store.dispatch(setContractFreeDays({ shipmentId: 'any', kind: 'DEMURRAGE', freeDays: 14 }));
  await store.saveChanges();

  await store.deleteAllLocalData();

  expect([...services.recordStorage.texts, ...services.responseCache.texts]).toEqual([]);
});
