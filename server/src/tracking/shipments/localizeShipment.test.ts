import {
  createTestShipment,
  startTrackingServer,
  type TrackingServer,
} from '../../../../test/support/trackingServer';
import { connectClient } from '../../db/database';

let server: TrackingServer;

beforeAll(async () => {
  server = await startTrackingServer();
});
afterAll(() => server.close());

async function importDischarge(locode: string) {
  const { container, events } = createTestShipment();
  await server.importPayload([
    events.discharge(locode, '2026-07-01T22:30:00Z', { locationName: 'Baltic Hub Terminal' }),
  ]);
  return container;
}

function insertLocation(locode: string, name: string) {
  return server.database.query(
    `insert into locations (code, name, country, kind, lat, lng, time_zone)
     values ($1, $2, 'PL', 'PORT', 54.4, 18.7, 'Europe/Warsaw')`,
    [locode, name],
  );
}

test("an unknown location keeps the feed's name and offset", async () => {
  const { lastEvent } = await server.traceReference(await importDischarge('PLSZZ'));

  expect(lastEvent).toMatchObject({
    location: 'Baltic Hub Terminal',
    time: '2026-07-01T22:30:00+00:00',
  });
});

test('a location added after the events gives its name, coordinates and local time', async () => {
  const container = await importDischarge('PLGDN');

  await insertLocation('PLGDN', 'Gdańsk');

  const localTime = '2026-07-02T00:30:00+02:00';
  expect(await server.traceReference(container)).toMatchObject({
    destination: { name: 'Gdańsk', lat: 54.4, lng: 18.7 },
    eta: localTime,
    containers: [
      {
        events: [{ location: 'Gdańsk', time: localTime }],
        importMilestones: { availableAt: localTime },
      },
    ],
  });
});

test('a renamed location shows at once, even while an import has locked the shipment', async () => {
  await insertLocation('PLGDY', 'Gdynia');
  const container = await importDischarge('PLGDY');
  await server.database.query(`update locations set name = 'Port of Gdynia' where code = 'PLGDY'`);
  const importer = await connectClient(server.database.url);
  await importer.query('begin; select from shipments for update');

  const { lastEvent } = await server.traceReference(container);
  await importer.end();

  expect(lastEvent.location).toBe('Port of Gdynia');
});
