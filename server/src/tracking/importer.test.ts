import fc from 'fast-check';
import { createEventBuilder, getTimeFromToday } from '../../../test/support/dcsaEvents';
import { getDayTime } from '../../../test/support/trackingEvents';
import {
  createTestShipment,
  startTrackingServer,
  type TrackingServer,
} from '../../../test/support/trackingServer';
import { waitUntil } from '../../../test/support/waitUntil';
import { connectClient } from '../db/database';
import { SHIPMENTS_CHANGED_CHANNEL } from './changeNotifications';

let server: TrackingServer;

beforeAll(async () => {
  server = await startTrackingServer();
});
afterAll(() => server.close());

/** `xmin` changes whenever a row is written, even with the same values. */
function getRowVersions() {
  return server.database.query(`
    select xmin::text from shipments union all select xmin::text from shipment_events order by 1`);
}

test('importing a payload twice writes no event and no shipment', async () => {
  const { events } = createTestShipment();
  const payload = [
    events.load('CNSHA', getDayTime(1)),
    events.arrive('DEHAM', getTimeFromToday(9), { classifier: 'EST' }),
  ];
  await server.importPayload(payload);
  const rowVersions = await getRowVersions();

  const { counts } = await server.importPayload(payload);

  expect(counts).toMatchObject({ stored: 0, unchanged: 2 });
  expect(await getRowVersions()).toEqual(rowVersions);
});

test('an event that comes again under another ID is stored once', async () => {
  const load = createTestShipment().events.load('CNSHA', getDayTime(1));

  const { counts } = await server.importPayload([
    { ...load, eventID: '1' },
    { ...load, eventID: '2' },
  ]);

  expect(counts).toMatchObject({ stored: 1, unchanged: 1 });
});

describe('estimates whose creation time copies the event time', () => {
  async function getEtaAfter(payloads: { eventID: string; dayOffsets: number[] }[]) {
    const { booking, events } = createTestShipment();
    for (const { eventID, dayOffsets } of payloads) {
      const estimates = dayOffsets.map(getTimeFromToday).map((time) => ({
        ...events.arrive('DEHAM', time, { classifier: 'EST', createdAt: time }),
        eventID,
      }));
      await server.importPayload(estimates);
    }
    return Date.parse((await server.traceReference(booking)).eta);
  }
  const first = { eventID: '1', dayOffsets: [20] };
  const second = { eventID: '2', dayOffsets: [18] };

  test.each([
    ['date from their receipt', [first, second], 18],
    ['are not revived by a replay of their payload', [first, second, first], 18],
    ['can return to an earlier value', [first, second, { ...first, eventID: '3' }], 20],
    [
      'keep their order when sent again together',
      [first, second, { eventID: '3', dayOffsets: [18, 20] }],
      18,
    ],
  ])('%s', async (_title, payloads, expectedDayOffset) => {
    expect(await getEtaAfter(payloads)).toBe(Date.parse(getTimeFromToday(expectedDayOffset)));
  });
});

test('a payload that fails while its shipments are saved leaves no event behind', async () => {
  const { booking, events } = createTestShipment();
  await server.database.query(
    `alter table shipments add check (reference_key <> 'BOOKING:${booking}')`,
  );
  const rowVersions = await getRowVersions();

  await expect(server.importPayload([events.load('CNSHA', getDayTime(1))])).rejects.toThrow();

  expect(await getRowVersions()).toEqual(rowVersions);
});

test('an import waits for the lock that an import in another process holds', async () => {
  const { booking, events } = createTestShipment();
  const otherProcess = await connectClient(server.database.url);
  await otherProcess.query(`select pg_advisory_lock(hashtext('fairlead_event_import'))`);
  const locodes = Array.from({ length: 20 }, (_, index) => `CN${100 + index}`);

  const feeds = locodes.map((locode) =>
    server.postFeed('events', [events.gateIn(locode, getDayTime(1))]),
  );
  await waitUntil(async () => {
    const waiting = await server.database.query(
      `select from pg_stat_activity where wait_event = 'advisory' and datname = current_database()`,
    );
    expect(waiting).toHaveLength(1);
  });
  expect((await server.getJson(`/trace?ref=${booking}`)).status).toBe(404);
  await otherProcess.end();
  await Promise.all(feeds);

  expect((await server.traceReference(booking)).containers[0].events).toHaveLength(20);
});

test('the ids of the changed shipments, and no others, are notified', async () => {
  const { booking, bl, container, events } = createTestShipment();
  const sibling = createTestShipment().container;
  const gateIns = [container, sibling].map((number) =>
    events.gateIn('CNSHA', getDayTime(0), { container: number }),
  );
  await server.importPayload(gateIns);
  const shipments = await Promise.all([booking, bl, container].map(server.traceReference));
  const listener = await connectClient(server.database.url);
  const notifiedIds: string[] = [];
  listener.on('notification', ({ payload }) => notifiedIds.push(...payload!.split(',')));
  await listener.query(`listen ${SHIPMENTS_CHANGED_CHANNEL}`);

  await server.importPayload([...gateIns, events.load('CNSHA', getDayTime(1))]);
  await waitUntil(() => expect(notifiedIds).not.toEqual([]));
  await listener.end();

  expect(notifiedIds.sort()).toEqual(shipments.map(({ id }) => id).sort());
});

test('a booking of 400 containers is derived whole, across several batches', async () => {
  const { booking, events } = createTestShipment();
  const loads = Array.from({ length: 400 }, () =>
    events.load('CNSHA', getDayTime(1), { container: createTestShipment().container }),
  );

  await server.importPayload([...loads, events.depart('CNSHA', getDayTime(2))]);

  const shipment = await server.traceReference(booking);
  expect(shipment.status).toBe('IN_TRANSIT');
  expect(shipment.containers).toHaveLength(400);
});

describe('arbitrary events that carry their own references', () => {
  const [first, second] = [createTestShipment(), createTestShipment()];
  const references = [first, second].flatMap(({ booking, bl, container }) => [
    booking,
    bl,
    container,
  ]);
  const methodNames = [
    'releaseEmpty',
    'gateIn',
    'load',
    'depart',
    'arrive',
    'discharge',
    'gateOut',
    'returnEmpty',
  ] as const;
  const eventArbitrary = fc.record({
    methodName: fc.constantFrom(...methodNames),
    locode: fc.constantFrom('CNSHA', 'SGSIN', 'DEHAM'),
    day: fc.nat(60),
    container: fc.constantFrom(first.container, second.container),
    booking: fc.constantFrom(first.booking, second.booking, undefined),
    bl: fc.constantFrom(first.bl, second.bl, undefined, undefined),
    classifier: fc.constantFrom('ACT' as const, 'ACT' as const, 'EST' as const),
    vessel: fc.constantFrom('Coral Tern', 'Pacific Auk'),
  });
  const eventsArbitrary = fc.array(eventArbitrary, { minLength: 4, maxLength: 10 }).map((items) =>
    items
      .map(({ methodName, locode, day, ...options }, index) =>
        createEventBuilder(options)[methodName](locode, getDayTime(day), {
          createdAt: getDayTime(index),
        }),
      )
      .filter((event) => event.eventType === 'EQUIPMENT' || event.documentReferences.length > 0),
  );

  async function deleteAllEvents() {
    await server.database.query(
      'delete from shipments; delete from shipment_events; delete from document_containers',
    );
  }

  async function traceAllReferences() {
    const lookups = references.map((ref) => ({ ref }));
    const { body } = await server.sendJson('POST', '/trace/batch', { lookups });
    return body.filter(Boolean) as { id: string }[];
  }

  test('give the same shipments whole or one by one in reverse, and no id stops resolving', async () => {
    const property = fc.asyncProperty(eventsArbitrary, async (events) => {
      await deleteAllEvents();
      await server.importPayload(events);
      const expected = (await traceAllReferences()).map((shipment) => ({
        ...shipment,
        id: expect.any(String),
      }));

      await deleteAllEvents();
      const issuedIds = new Set<string>();
      for (const event of events.toReversed()) {
        await server.importPayload([event]);
        for (const { id } of await server.database.query('select id from shipments')) {
          issuedIds.add(id);
        }
      }

      expect(await traceAllReferences()).toEqual(expected);
      expect(await Promise.all([...issuedIds].map(server.traceId))).not.toContain(null);
    });
    await fc.assert(property, { seed: 6346, numRuns: 15 });
  });
});
