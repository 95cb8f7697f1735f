import { readFileSync } from 'node:fs';
import path from 'node:path';
import { getTimeFromToday } from '../../../test/support/dcsaEvents';
import {
  createTestShipment,
  startTrackingServer,
  type TrackingServer,
} from '../../../test/support/trackingServer';

let server: TrackingServer;

beforeAll(async () => {
  server = await startTrackingServer();
});
afterAll(() => server.close());

test("the documented retention SQL removes an old journey and keeps the container's current one", async () => {
  const page = readFileSync(path.resolve(__dirname, '../../../docs/event-feed.md'), 'utf-8');
  const { booking, bl, container, events } = createTestShipment();
  const oldTime = getTimeFromToday(-1000);
  await server.importPayload([
    createTestShipment().events.discharge('CNSHA', oldTime, { container, createdAt: oldTime }),
    events.gateIn('CNSHA', getTimeFromToday(-1)),
  ]);

  await server.database.query(/```sql\n([^]*?)```/.exec(page)![1]);

  expect(
    await server.database.query('select reference_key as key from shipments order by 1'),
  ).toEqual([
    { key: `BL:${bl}` },
    { key: `BOOKING:${booking}` },
    { key: `CONTAINER:${container}` },
  ]);
});
