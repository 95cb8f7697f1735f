import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { insertArticle } from '../../../test/support/newsArticles';
import { createTestDatabase } from '../../../test/support/testDatabase';
import { startTestServer } from '../../../test/support/testServer';
import { openTestStream } from '../../../test/support/testStream';
import { waitUntil } from '../../../test/support/waitUntil';
import { SHIPMENTS_CHANGED_CHANNEL } from '../tracking/changeNotifications';
import { createPushRouter } from './router';

let database, server;

beforeAll(async () => {
  database = await createTestDatabase();
});
beforeEach(async () => {
  server = await startTestServer(database.url, [createPushRouter]);
});
afterEach(() => server.close());
afterAll(() => database.drop());

async function restartServer(environment?) {
  await server.close();
  server = await startTestServer(database.url, [createPushRouter], environment);
}

function setCategory(deviceId, category, enabled) {
  return server.sendJson('PUT', '/push/subscription', { deviceId, category, enabled });
}

async function getMutedCategories(deviceId) {
  return (await server.getJson(`/push/catch-up?deviceId=${deviceId}`)).body.mutedCategories;
}

async function createMutedDevice(unseenDays = 0) {
  const deviceId = randomUUID();
  await database.query(
    `insert into push_devices values ($1, '{RATES}', now() - make_interval(days => $2))`,
    [deviceId, unseenDays],
  );
  return deviceId;
}

function terminateServerConnections() {
  return database.query(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and pid <> pg_backend_pid()`,
  );
}

describe('subscriptions', () => {
  test('each category keeps the value that was set last', async () => {
    const deviceId = randomUUID();

    await setCategory(deviceId, 'RATES', false);
    await setCategory(deviceId, 'LINER', false);
    await setCategory(deviceId, 'LINER', false);
    await setCategory(deviceId, 'RATES', true);

    expect(await getMutedCategories(deviceId)).toEqual(['LINER']);
  });

  test('a deleted device leaves no row', async () => {
    const deviceId = await createMutedDevice();

    await server.sendRequest(`/push/device?deviceId=${deviceId}`, { method: 'DELETE' });

    expect(await database.query('select from push_devices where id = $1', [deviceId])).toEqual([]);
  });

  test.each([
    [89, ['RATES']],
    [91, []],
  ])('a device unseen for %i days has %j muted after cleanup', async (unseenDays, expected) => {
    const deviceId = await createMutedDevice(unseenDays);

    await restartServer();

    expect(await getMutedCategories(deviceId)).toEqual(expected);
  });

  test('opening a stream counts as being seen', async () => {
    const deviceId = await createMutedDevice(91);

    await openTestStream(server, { deviceId });
    await restartServer();

    expect(await getMutedCategories(deviceId)).toEqual(['RATES']);
  });
});

describe('streams', () => {
  test('a stream receives only the shipment ids that it named', async () => {
    const [changedId, unchangedId, unnamedId] = [randomUUID(), randomUUID(), randomUUID()];
    const stream = await openTestStream(server, { shipmentIds: `${changedId},${unchangedId}` });

    await database.query(`notify ${SHIPMENTS_CHANGED_CHANNEL}, '${unnamedId},${changedId}'`);

    await waitUntil(() => expect(stream.changedShipmentIds).toEqual([changedId]));
  });

  test('after a lost database connection, all named shipments are reported', async () => {
    const shipmentId = randomUUID();
    const stream = await openTestStream(server, { shipmentIds: shipmentId });

    await terminateServerConnections();

    await waitUntil(() => expect(stream.changedShipmentIds).toEqual([shipmentId]));
  });

  test('an article inserted during a lost database connection is delivered', async () => {
    const stream = await openTestStream(server);

    await terminateServerConnections();
    await insertArticle(database, 'During the outage');

    await waitUntil(() => expect(stream.getTitles()).toEqual(['During the outage']));
  });

  test('shutdown ends streams with a complete response', async () => {
    const { response } = await openTestStream(server);

    await restartServer();

    await waitUntil(() => expect(response.complete).toBe(true));
  });

  test('logs hold neither the deviceId nor shipment ids', async () => {
    const id = randomUUID();

    (await openTestStream(server, { deviceId: id, shipmentIds: id })).close();

    await waitUntil(() => expect(server.logLines.join()).toContain('/push/stream'));
    expect(server.logLines.join()).not.toContain(id);
  });
});

describe('limits', () => {
  test.each([
    ['MAX_STREAMS', 503],
    ['MAX_STREAMS_PER_CLIENT', 429],
  ])('a stream beyond %s gets status %i until another closes', async (setting, expectedStatus) => {
    await restartServer({ [setting]: '1' });
    const getNewStreamStatus = async () => (await openTestStream(server)).response.statusCode;
    const stream = await openTestStream(server);

    expect(await getNewStreamStatus()).toBe(expectedStatus);
    stream.close();
    await waitUntil(async () => expect(await getNewStreamStatus()).toBe(200));
  });

  test.each([
    [40, 200],
    [41, 400],
  ])('a stream with %i shipment ids gets status %i', async (length, expectedStatus) => {
    const shipmentIds = Array.from({ length }, () => randomUUID()).join(',');

    const { response } = await openTestStream(server, { shipmentIds });

    expect(response.statusCode).toBe(expectedStatus);
  });

  test('malformed parameters never cause a server error', async () => {
    const valueArbitrary = fc.oneof(fc.string({ unit: 'binary' }), fc.double(), fc.uuid());
    const nameArbitrary = fc.constantFrom('deviceId', 'cursor', 'shipmentIds');
    await fc.assert(
      fc.asyncProperty(nameArbitrary, valueArbitrary, async (name, value) => {
        const { response } = await openTestStream(server, { [name]: value });
        expect(response.statusCode).toBeLessThan(500);
      }),
      { seed: 1 },
    );
  });
});
