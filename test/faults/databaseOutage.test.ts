import type { ServerProcess } from '../support/childProcesses';
import { waitUntil } from '../support/waitUntil';
import { createFaultEnvironment, type FaultEnvironment } from './faultEnvironment';
import { GATE_IN_EVENT, LOAD_EVENT, TRACE_PATH, traceEventCodes } from './sampleShipment';

const READ_PATHS = [
  '/health',
  TRACE_PATH,
  '/locations?q=rotterdam',
  '/routes',
  '/tariffs',
  '/rates/currencies',
  '/news',
  '/offices',
];

let environment: FaultEnvironment;
let proxy: Awaited<ReturnType<FaultEnvironment['startProxy']>>;
let server: ServerProcess;

beforeEach(async () => {
  environment = await createFaultEnvironment();
  proxy = await environment.startProxy();
  server = await environment.startServer(proxy.url);
  await server.postFeed('events', [GATE_IN_EVENT]);
});
afterEach(() => environment.dispose());

/** Sends one request to every endpoint at once and returns the distinct statuses. */
async function requestEveryEndpoint() {
  const responses = await Promise.all([
    ...READ_PATHS.map(server.getJson),
    server.postFeed('events', [GATE_IN_EVENT]),
  ]);
  return [...new Set(responses.map(({ status }) => status))];
}

/** Keeps requests in flight. `stop` returns every status that they received. */
function startLoad() {
  const statuses = new Set<number>();
  let isRunning = true;

  async function sendRequests() {
    while (isRunning) for (const status of await requestEveryEndpoint()) statuses.add(status);
  }

  const workers = Promise.all([sendRequests(), sendRequests()]);
  return {
    stop: async () => {
      isRunning = false;
      await workers;
      return [...statuses];
    },
  };
}

test('under load the API answers 503 during an outage and recovers by itself', async () => {
  const load = startLoad();
  expect(await requestEveryEndpoint()).toEqual([200]);

  proxy.disconnect();
  await waitUntil(async () => expect(await requestEveryEndpoint()).toEqual([503]));
  proxy.reconnect();
  await waitUntil(async () => expect(await requestEveryEndpoint()).toEqual([200]));

  expect([200, 503]).toEqual(expect.arrayContaining(await load.stop()));
});

test('requests to a database that stops responding get 503, and the API recovers', async () => {
  expect(await requestEveryEndpoint()).toEqual([200]);

  proxy.stopResponding();

  const responses = await Promise.all([
    server.getJson(TRACE_PATH),
    server.postFeed('events', [LOAD_EVENT]),
  ]);
  expect(responses.map(({ status }) => status)).toEqual([503, 503]);
  proxy.reconnect();
  await waitUntil(async () => expect(await requestEveryEndpoint()).toEqual([200]));
});

test('a feed that loses its connection mid-write gets 503 and is not applied', async () => {
  const lock = await environment.blockAfterInsert('shipment_events');
  const pendingFeed = server.postFeed('events', [LOAD_EVENT]);
  await environment.waitForBlockedSessions(1);

  proxy.disconnect();

  expect((await pendingFeed).status).toBe(503);
  await lock.release();
  await environment.waitForWritesToEnd();
  expect(await environment.database.query('select from shipment_events')).toHaveLength(1);
});

test('the first trace after an outage includes what was imported during it', async () => {
  expect(await traceEventCodes(server)).toEqual(['GTIN']);
  proxy.disconnect();
  const importer = await environment.startImporter('events', JSON.stringify([LOAD_EVENT]));
  await importer.waitForExit();

  proxy.reconnect();

  expect(await waitUntil(() => traceEventCodes(server))).toEqual(['GTIN', 'LOAD']);
});
