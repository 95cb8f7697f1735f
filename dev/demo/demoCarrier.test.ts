import { DAY_MS, MINUTE_MS } from '@fairlead/domain/common/calendar';
import { isDueThisWeek } from '@fairlead/domain/shipments/arrival';
import { FEATURE_ROUTERS } from '../../server/src/featureRouters';
import { getZonedDate } from '../../server/src/time/zonedTime';
import { createContainerNumber, createEventBuilder } from '../../test/support/dcsaEvents';
import { createTestDatabase, type TestDatabase } from '../../test/support/testDatabase';
import { startTestServer, type TestServer } from '../../test/support/testServer';
import { waitUntil } from '../../test/support/waitUntil';
import { seedDemoCarrier } from './demoCarrier';
import { createDemoClock } from './feeds/clock';
import { updateFeeds } from './feeds/feeds';
import { DEMO_SHIPMENTS } from './shipments';

const NOW = new Date();

const EXPECTED_STATUSES: Record<keyof typeof DEMO_SHIPMENTS, string> = {
  timeLapse: 'BOOKED',
  delayedInTransit: 'IN_TRANSIT',
  arrivingTomorrow: 'IN_TRANSIT',
  nearLastFreeDay: 'DISCHARGED',
  reeferGatedIn: 'GATE_IN',
  bookedWithoutContainer: 'BOOKED',
  loaded: 'LOADED',
  atHub: 'TRANSSHIPMENT',
  onRail: 'IN_TRANSIT',
  overdue: 'IN_TRANSIT',
  inDemurrage: 'DISCHARGED',
  partlyDelivered: 'DISCHARGED',
  delivered: 'DELIVERED',
  twoHundredContainers: 'IN_TRANSIT',
};

let database: TestDatabase;
let server: TestServer;

/** Gives the enclosing `describe` a server on a database that was seeded at `seededAt`. */
function setUpDemoCarrier(seededAt: Date) {
  beforeAll(async () => {
    database = await createTestDatabase();
    await seedDemoCarrier(database.db, seededAt);
    server = await startTestServer(database.url, FEATURE_ROUTERS);
  });
  afterAll(async () => {
    await server.close();
    await database.drop();
  });
}

async function traceReference(reference: string) {
  return (await server.getJson(`/trace?ref=${reference}`)).body;
}

async function traceStatuses() {
  const entries = Object.entries(DEMO_SHIPMENTS).map(async ([name, { booking }]) => [
    name,
    (await traceReference(booking)).status,
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

async function searchSchedule(from: string, to: string, startMs = NOW.getTime()) {
  const start = getZonedDate(startMs, 'UTC');
  const path = `/schedule?from=${from}&to=${to}&mode=DEPART&start=${start}&weeks=3`;
  return (await server.getJson(path)).body;
}

describe('a newly seeded demo carrier', () => {
  setUpDemoCarrier(NOW);

  test('has shipments in every status', async () => {
    expect(await traceStatuses()).toEqual(EXPECTED_STATUSES);
  });

  test('has a vessel arrival that is due this week', async () => {
    const shipment = await traceReference(DEMO_SHIPMENTS.arrivingTomorrow.booking);

    expect(isDueThisWeek(shipment, NOW)).toBe(true);
  });

  test('has a shipment with three containers, a hub and a rail leg', async () => {
    expect(await traceReference('DEMOSHA2611480')).toMatchObject({
      origin: { name: 'Shanghai' },
      destination: { name: 'Munich' },
      vessel: 'Northern Petrel',
      legsDone: 1,
      legsTotal: 3,
      containers: { length: 3 },
    });
  });

  test('puts its shipments on sailings of its timetable', async () => {
    const shipment = await traceReference(DEMO_SHIPMENTS.loaded.booking);

    const routings = await searchSchedule('CNYTN', 'AEJEA');

    const { vessel, voyage, eta } = shipment;
    expect(routings.map(({ legs }) => legs)).toContainEqual([
      expect.objectContaining({ vessel, voyage, arrive: eta }),
    ]);
  });

  test.each([
    { from: 'CNNGB', to: 'USCHI', maxTransitDays: 25 },
    { from: 'ESVLC', to: 'CATOR', maxTransitDays: 20 },
    { from: 'DEMUC', to: 'USCHI', maxTransitDays: 28 },
    { from: 'USCHI', to: 'CNCKG', maxTransitDays: 50 },
  ])('offers a good routing from $from to $to', async ({ from, to, maxTransitDays }) => {
    const routings = await searchSchedule(from, to);

    expect(routings.length).toBeGreaterThanOrEqual(3);
    expect(routings[0].transitDays).toBeLessThanOrEqual(maxTransitDays);
  });
});

describe('a running demo carrier', () => {
  setUpDemoCarrier(NOW);

  async function runFeedsUntil(minuteCount: number) {
    await updateFeeds(database.db, createDemoClock(NOW), NOW.getTime() + minuteCount * MINUTE_MS);
  }

  test('revises the ETAs of sea arrivals within a minute', async () => {
    const { loaded, reeferGatedIn, bookedWithoutContainer, atHub } = DEMO_SHIPMENTS;
    const shipments = [loaded, reeferGatedIn, bookedWithoutContainer, atHub];
    const initialTraces = await Promise.all(
      shipments.map(({ booking }) => traceReference(booking)),
    );

    await runFeedsUntil(1);

    for (const { reference, eta } of initialTraces) {
      expect(Date.parse((await traceReference(reference)).eta)).toBeGreaterThan(Date.parse(eta));
    }
  });

  test('delivers the time-lapse shipment and starts it again under the same id', async () => {
    await runFeedsUntil(6);
    const { id, status } = await traceReference(DEMO_SHIPMENTS.timeLapse.containers[0]);
    expect(status).toBe('DELIVERED');

    await runFeedsUntil(7);

    const { body } = await server.sendJson('POST', '/trace/batch', { lookups: [{ id }] });
    expect(body).toMatchObject([{ status: 'BOOKED' }]);
  });
});

describe.each([1, 31])('a demo carrier seeded again after %i days', (dayCount) => {
  const addedEvents = createEventBuilder({
    booking: '70000001',
    container: createContainerNumber(),
  });
  let watchedIds: string[];

  setUpDemoCarrier(new Date(NOW.getTime() - dayCount * DAY_MS));
  beforeAll(async () => {
    const { booking, containers } = DEMO_SHIPMENTS.delayedInTransit;
    const watchedShipments = await Promise.all([booking, containers[0]].map(traceReference));
    watchedIds = watchedShipments.map(({ id }) => id);
    await server.postFeed('events', [addedEvents.gateIn('NLRTM', NOW.toISOString())]);
    await database.query(`insert into routes (code, name, trade_area) values ('X1', 'Trial', 'X')`);
    await seedDemoCarrier(database.db, NOW);
  });

  test('has its shipments in the same statuses', async () => {
    expect(await traceStatuses()).toEqual(EXPECTED_STATUSES);
  });

  test('dates its shipments from today, with no event of the earlier seeding', async () => {
    const { lastEvent, containers } = await traceReference(DEMO_SHIPMENTS.nearLastFreeDay.booking);

    const dischargeDay = (Date.parse(lastEvent.time) - createDemoClock(NOW).startOfDayMs) / DAY_MS;
    expect(Math.floor(dischargeDay)).toBe(-3);
    expect(containers[0].events.filter(({ code }) => code === 'DISC')).toHaveLength(1);
  });

  test('has sailings for the months ahead', () =>
    waitUntil(async () => {
      const routings = await searchSchedule('NLRTM', 'USNYC', NOW.getTime() + 90 * DAY_MS);
      expect(routings.length).toBeGreaterThanOrEqual(3);
    }));

  test('keeps the ids of watched shipments', async () => {
    const lookups = watchedIds.map((id) => ({ id }));

    const { body } = await server.sendJson('POST', '/trace/batch', { lookups });

    expect(body).toMatchObject(lookups);
  });

  test('keeps the rows that a developer added', async () => {
    expect(await traceReference('70000001')).toMatchObject({ status: 'GATE_IN' });
    expect(await database.query(`select from routes where code = 'X1'`)).toHaveLength(1);
  });
});
