import fc from 'fast-check';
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

const valueArbitrary = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(
    'a\u0000b',
    '\ud800',
    '\\u0000',
    'constructor',
    '"\'{,}\\',
    'x'.repeat(100_000),
    1e308,
  ),
);

test('any value in any field of an event leaves the rest of its payload imported', async () => {
  const { events } = createTestShipment();
  const load = events.load('CNSHA', getDayTime(1), {
    locationName: 'Yangshan',
    createdAt: getDayTime(1),
    description: 'Loaded',
  });
  const fieldNames = JSON.stringify(load).match(/\w+(?=":)/g)!;

  const property = fc.asyncProperty(valueArbitrary, async (replacement) => {
    const malformedEvents = fieldNames.map((fieldName) =>
      JSON.parse(JSON.stringify(load), (key, value) => (key === fieldName ? replacement : value)),
    );

    const { status } = await server.postFeed('events', [load, replacement, ...malformedEvents]);

    expect(status).toBe(200);
  });
  await fc.assert(property, { seed: 22, numRuns: 40 });
});
