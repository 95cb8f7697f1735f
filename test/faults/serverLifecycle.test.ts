import { randomUUID } from 'node:crypto';
import { STREAM_PATH } from '@fairlead/domain/push/streamProtocol';
import { signFeedBody } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';
import { createFaultEnvironment, type FaultEnvironment } from './faultEnvironment';
import { DEPARTURE_EVENT, GATE_IN_EVENT, LOAD_EVENT, traceEventCodes } from './sampleShipment';

let environment: FaultEnvironment;
beforeEach(async () => {
  environment = await createFaultEnvironment();
});
afterEach(() => environment.dispose());

test('a server killed mid-write keeps what it acknowledged and none of the rest', async () => {
  const server = await environment.startServer();
  expect((await server.postFeed('events', [GATE_IN_EVENT])).status).toBe(200);
  const lock = await environment.blockAfterInsert('shipments');
  const feedFailure = expect(server.postFeed('events', [LOAD_EVENT])).rejects.toThrow();
  await environment.waitForBlockedSessions(1);

  await server.kill('SIGKILL');
  await feedFailure;
  await lock.release();

  const restartedServer = await environment.startServer();
  expect(await traceEventCodes(restartedServer)).toEqual(['GTIN']);
  expect(await environment.database.query('select from shipment_events')).toHaveLength(1);
  await restartedServer.postFeed('events', [GATE_IN_EVENT, LOAD_EVENT]);
  expect(await traceEventCodes(restartedServer)).toEqual(['GTIN', 'LOAD']);
});

test('two servers that start at once on an empty database both serve', async () => {
  await environment.database.query('drop schema public, drizzle cascade; create schema public');
  const migrationLock = await environment.holdAdvisoryLock('fairlead_migrations');
  const pendingServers = Promise.all([environment.startServer(), environment.startServer()]);
  await environment.waitForBlockedSessions(2);

  await migrationLock.release();

  const [firstServer, secondServer] = await pendingServers;
  expect((await firstServer.postFeed('events', [GATE_IN_EVENT])).status).toBe(200);
  expect(await traceEventCodes(secondServer)).toEqual(['GTIN']);
});

test('a shipment fed by the server and the import command at once has each event once', async () => {
  const server = await environment.startServer();
  const lock = await environment.blockAfterInsert('shipments');
  const pendingFeed = server.postFeed('events', [GATE_IN_EVENT, LOAD_EVENT]);
  const importer = await environment.startImporter('events', JSON.stringify([DEPARTURE_EVENT]));
  await environment.waitForBlockedSessions(2);

  await lock.release();

  expect((await pendingFeed).status).toBe(200);
  expect(await importer.waitForExit()).toMatchObject({ exitCode: 0 });
  expect(await traceEventCodes(server)).toEqual(['GTIN', 'LOAD', 'DEPA']);
});

test('traces answer while more feeds than the pool has connections wait for an import', async () => {
  const server = await environment.startServer();
  await server.postFeed('events', [GATE_IN_EVENT]);
  const lock = await environment.blockAfterInsert('shipments');
  const pendingFeeds = Array.from({ length: 20 }, () => server.postFeed('events', [LOAD_EVENT]));
  await environment.waitForBlockedSessions(1);

  expect(await traceEventCodes(server)).toEqual(['GTIN']);

  await lock.release();
  const statuses = (await Promise.all(pendingFeeds)).map(({ status }) => status);
  expect(statuses).toEqual(Array(20).fill(200));
});

test('feeds that their sender aborts while they wait do not block later ones', async () => {
  const server = await environment.startServer();
  const lock = await environment.blockAfterInsert('shipments');
  const sender = new AbortController();
  const body = JSON.stringify([GATE_IN_EVENT]).padEnd(1_000_000);
  const headers = { 'Notification-Signature': signFeedBody(body) };
  const abortedFeeds = Array.from({ length: 6 }, () =>
    server.sendRequest('/feeds/events', { method: 'POST', headers, body, signal: sender.signal }),
  );
  await environment.waitForBlockedSessions(1);

  sender.abort();
  await Promise.allSettled(abortedFeeds);
  await lock.release();

  expect((await server.postFeed('events', [LOAD_EVENT])).status).toBe(200);
});

test('on SIGTERM the server refuses new requests and finishes the one in progress', async () => {
  const server = await environment.startServer();
  const lock = await environment.blockAfterInsert('shipments');
  const pendingFeed = server.postFeed('events', [GATE_IN_EVENT]);
  await environment.waitForBlockedSessions(1);

  const pendingExit = server.kill('SIGTERM');
  await waitUntil(() => expect(server.getJson('/health')).rejects.toThrow());
  await lock.release();

  expect((await pendingFeed).status).toBe(200);
  expect(await pendingExit).toEqual({ exitCode: 0, errorOutput: '' });
  expect(await environment.database.query('select from shipment_events')).toHaveLength(1);
});

test('on SIGTERM the server ends its event streams instead of cutting them', async () => {
  const server = await environment.startServer();
  const stream = await fetch(`${server.origin}/api${STREAM_PATH}?deviceId=${randomUUID()}`);
  expect(stream.status).toBe(200);

  const pendingExit = server.kill('SIGTERM');

  await expect(stream.text()).resolves.toEqual(expect.any(String));
  expect(await pendingExit).toEqual({ exitCode: 0, errorOutput: '' });
});
