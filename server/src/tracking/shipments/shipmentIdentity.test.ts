import { createEventBuilder } from '../../../../test/support/dcsaEvents';
import { getDayTime } from '../../../../test/support/trackingEvents';
import {
  createTestShipment,
  startTrackingServer,
  type TrackingServer,
} from '../../../../test/support/trackingServer';

let server: TrackingServer;

beforeAll(async () => {
  server = await startTrackingServer();
});
afterAll(() => server.close());

test('an id stays with its journey when the container is reused', async () => {
  const { container, events } = createTestShipment();
  await server.importPayload([events.discharge('DEHAM', getDayTime(30))]);
  const { id } = await server.traceReference(container);

  await server.importPayload([
    events.returnEmpty('DEHAM', getDayTime(35)),
    createTestShipment().events.gateIn('DEHAM', getDayTime(42), { container }),
  ]);

  const nextJourney = await server.traceReference(container);
  expect(await server.traceId(id)).toMatchObject({ id, status: 'DELIVERED' });
  expect(nextJourney.status).toBe('GATE_IN');
  expect(nextJourney.id).not.toBe(id);
});

test('an id stays the same when earlier events and journeys arrive late', async () => {
  const { container, events } = createTestShipment();
  await server.importPayload([events.load('CNSHA', getDayTime(50))]);
  const { id } = await server.traceReference(container);

  await server.importPayload([
    events.gateIn('CNSHA', getDayTime(48)),
    createTestShipment().events.discharge('CNSHA', getDayTime(20), { container }),
  ]);

  expect(await server.traceReference(container)).toMatchObject({ id, status: 'LOADED' });
});

test('both ids follow the journey when a late event merges two', async () => {
  const { container, bl, booking } = createTestShipment();
  const events = createEventBuilder({ container });
  await server.importPayload([events.load('CNSHA', getDayTime(2), { booking })]);
  const first = await server.traceReference(container);
  await server.importPayload([
    events.discharge('DEHAM', getDayTime(30), { bl, booking: createTestShipment().booking }),
  ]);
  const second = await server.traceReference(container);

  await server.importPayload([events.gateIn('CNSHA', getDayTime(1), { booking, bl })]);

  const merged = await server.traceReference(container);
  expect(second.id).not.toBe(first.id);
  expect(merged.id).toBe(second.id);
  expect(await server.traceId(first.id)).toEqual({ ...merged, id: first.id });
});

test('a journey whose events were deleted stops answering at the next import', async () => {
  const { container, events } = createTestShipment();
  await server.importPayload([events.load('CNSHA', getDayTime(2))]);
  const { id } = await server.traceReference(container);
  await server.database.query('delete from shipment_events');

  await server.importPayload([events.gateIn('CNSHA', getDayTime(1))]);

  expect(await server.traceId(id)).toBeNull();
  expect((await server.traceReference(container)).status).toBe('GATE_IN');
});
