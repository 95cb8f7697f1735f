import { randomUUID } from 'node:crypto';
import { shipmentSchema } from '@fairlead/domain/shipments/shipment';
import fc from 'fast-check';
import { startTestServer } from '../../../test/support/testServer';
import { getDayTime } from '../../../test/support/trackingEvents';
import {
  createTestShipment,
  startTrackingServer,
  type TrackingServer,
} from '../../../test/support/trackingServer';
import { createTraceRouter } from './router';

const UNKNOWN_BOOKING = '99999999';
const { booking, bl, container, events } = createTestShipment();
const sibling = createTestShipment().container;
let server: TrackingServer;

beforeAll(async () => {
  server = await startTrackingServer();
  await server.postFeed('events', [
    events.discharge('DEHAM', getDayTime(30)),
    events.discharge('DEHAM', getDayTime(30), { container: sibling }),
    {
      ...events.deliverToDoor('DEBER', getDayTime(33), { description: `Delivered to Acme, ${bl}` }),
      eventLocation: {
        locationName: 'Acme warehouse',
        address: { name: 'Acme', street: 'Acme Street', city: 'Berlin' },
      },
      seals: [{ sealNumber: 'Acme4293798' }],
      references: [{ referenceType: 'PO', referenceValue: 'Acme 7731' }],
    },
  ]);
});
afterAll(() => server.close());

describe('GET /trace', () => {
  test('answers a shipment that fits the contract', async () => {
    const shipment = await server.traceReference(booking);

    expect(shipmentSchema.parse(shipment)).toEqual(shipment);
    expect(shipment).toMatchObject({
      reference: booking,
      containers: [{ number: container }, { number: sibling }],
    });
  });

  test.each([
    ['gzip, deflate, br', 'gzip'],
    ['identity', null],
  ])('answers Accept-Encoding %j with Content-Encoding %j', async (accepted, expected) => {
    const { headers, body } = await server.sendRequest(`/trace?ref=${booking}`, {
      headers: { 'Accept-Encoding': accepted },
    });

    expect(headers.get('Content-Encoding')).toBe(expected);
    expect(body.reference).toBe(booking);
  });

  test('accepts a reference as people type it', async () => {
    const typed = `${container.slice(0, 4).toLowerCase()} ${container.slice(4, 10)}-${container.slice(10)}`;

    expect((await server.traceReference(typed)).reference).toBe(container);
  });

  test.each([
    ['BL', 'BOOKING', booking],
    ['BOOKING', 'BL', bl],
  ])('falls back from %s to %s', async (askedType, expectedType, reference) => {
    const { body } = await server.getJson(`/trace?ref=${reference}&type=${askedType}`);

    expect(body.refType).toBe(expectedType);
  });

  test.each(['BL', 'BOOKING'])('keeps type %s for a number that is both', async (type) => {
    await server.importPayload([
      createTestShipment().events.load('CNSHA', getDayTime(1), {
        booking: '900000001',
        bl: '900000001',
      }),
    ]);

    expect((await server.getJson(`/trace?ref=900000001&type=${type}`)).body.refType).toBe(type);
  });

  test('answers an unknown reference with an empty 404', async () => {
    expect(await server.getJson(`/trace?ref=${UNKNOWN_BOOKING}`)).toMatchObject({
      status: 404,
      body: undefined,
    });
  });

  test.each([
    ['ref=ABCU1234561', 'check digit'],
    ['ref=12345678&type=CONTAINER', '4 letters and 7 digits'],
    ['ref=AB%0012345', '6 to 20 letters and digits'],
    ['type=BL', 'ref: Required'],
  ])('answers %s with 400 and the cause', async (query, cause) => {
    expect(await server.getJson(`/trace?${query}`)).toMatchObject({
      status: 400,
      body: { detail: expect.stringContaining(cause) },
    });
  });

  test('answers arbitrary text with 400 or 404', async () => {
    const property = fc.asyncProperty(fc.string({ unit: 'binary' }), async (ref) => {
      expect([400, 404]).toContain(
        (await server.getJson(`/trace?${new URLSearchParams({ ref })}`)).status,
      );
    });
    await fc.assert(property, { seed: 404, numRuns: 50 });
  });

  test('shows at once what another server has just imported', async () => {
    const shipment = createTestShipment();
    const otherServer = await startTestServer(server.database.url, []);
    await server.importPayload([shipment.events.gateIn('CNSHA', getDayTime(0))]);
    await server.traceReference(shipment.booking);

    await otherServer.postFeed('events', [shipment.events.load('CNSHA', getDayTime(1))]);
    const { status } = await server.traceReference(shipment.booking);
    await otherServer.close();

    expect(status).toBe('LOADED');
  });
});

describe('privacy', () => {
  test.each([
    ['container', container, [sibling, booking, bl]],
    ['booking', booking, [bl]],
    ['B/L', bl, [booking]],
  ])(
    'a %s lookup and its id reveal no other reference, party, address or seal',
    async (_type, reference, secrets) => {
      const shipment = await server.traceReference(reference);

      expect(JSON.stringify(shipment)).not.toMatch(new RegExp([...secrets, 'Acme'].join('|')));
      expect(await server.traceId(shipment.id)).toEqual(shipment);
    },
  );

  test("a customer's site shows as its city", async () => {
    expect((await server.traceReference(container)).lastEvent).toMatchObject({
      description: 'Delivered',
      location: 'Berlin',
    });
  });
});

describe('POST /trace/batch', () => {
  test('answers in lookup order, with null for a miss', async () => {
    const { id } = await server.traceReference(container);
    const lookups = [
      { ref: UNKNOWN_BOOKING },
      { id },
      { id: randomUUID() },
      { ref: bl, type: 'BOOKING' },
    ];

    const { body } = await server.sendJson('POST', '/trace/batch', { lookups });

    expect(body).toMatchObject([null, { id }, null, { reference: bl, refType: 'BL' }]);
  });

  test('refuses 31 lookups', async () => {
    const lookups = Array(31).fill({ ref: booking });

    expect((await server.sendJson('POST', '/trace/batch', { lookups })).status).toBe(400);
  });

  test('names the lookup that is malformed', async () => {
    const { body } = await server.sendJson('POST', '/trace/batch', {
      lookups: [{ ref: booking }, { ref: 'A' }],
    });

    expect(body.detail).toMatch(/^lookups\.1\.ref: /);
  });
});

describe('a client that has used up its missed lookups in a batch', () => {
  let limitedServer: Awaited<ReturnType<typeof startTestServer>>;

  beforeAll(async () => {
    limitedServer = await startTestServer(server.database.url, [createTraceRouter], {
      MISSED_LOOKUPS_PER_HOUR: '3',
    });
    await limitedServer.sendJson('POST', '/trace/batch', {
      lookups: Array(3).fill({ ref: UNKNOWN_BOOKING }),
    });
  });
  afterAll(() => limitedServer.close());

  test.each([
    ['a known', booking],
    ['an unknown', UNKNOWN_BOOKING],
  ])('gets 429 for %s reference, whatever forwarding header it sends', async (_title, ref) => {
    const single = await limitedServer.sendRequest(`/trace?ref=${ref}`, {
      headers: { 'X-Forwarded-For': '203.0.113.9' },
    });
    const batch = await limitedServer.sendJson('POST', '/trace/batch', { lookups: [{ ref }] });

    expect([single.status, batch.status]).toEqual([429, 429]);
  });

  test('can still refresh its watched shipments', async () => {
    const { id } = await server.traceReference(booking);

    const { body } = await limitedServer.sendJson('POST', '/trace/batch', { lookups: [{ id }] });

    expect(body).toMatchObject([{ id }]);
  });
});
