import { hasRequestBody } from '@fairlead/domain/common/endpoint';
import { STREAM_PATH } from '@fairlead/domain/push/streamProtocol';
import fc from 'fast-check';
import { seedDemoCarrier } from '../../dev/demo/demoCarrier';
import { FEATURE_ROUTERS } from '../../server/src/featureRouters';
import { JSON_ENDPOINTS } from '../../server/src/openApi/endpoints';
import { createTestDatabase } from '../support/testDatabase';
import { startTestServer } from '../support/testServer';
import { mutateValue } from './mutations';

const RUN_OPTIONS = { seed: 500, numRuns: 150 };
const TODAY = new Date().toISOString().slice(0, 10);
const ID = '3f2b8c1e-7a44-4e0b-9d55-0c6a1b2c3d4e';

const VALID_INPUTS = {
  '/trace': { ref: '48120937', type: 'BOOKING' },
  '/trace/batch': { lookups: [{ id: ID }, { ref: '48120937', type: 'BOOKING' }] },
  '/schedule': { from: 'CNNGB', to: 'USCHI', mode: 'DEPART', start: TODAY, weeks: 2 },
  '/locations': { q: 'roterdam' },
  '/routes': {},
  '/tariffs': { kind: 'SURCHARGE', country: 'NL', trade: 'Transatlantic' },
  '/tariffs/countries': { kind: 'DND' },
  '/tariffs/free-time': { location: 'NLRTM' },
  '/rates': { port: 'NLRTM', dir: 'IMPORT', date: TODAY, from: 'USD', to: 'EUR' },
  '/rates/currencies': { port: 'NLRTM' },
  '/news': { since: TODAY },
  '/news/article': { id: 1 },
  '/offices': {},
  '/push/subscription': { deviceId: ID, category: 'RATES', enabled: false },
  '/push/catch-up': { deviceId: ID, cursor: 1 },
  '/push/device': { deviceId: ID },
};

let database;
let server;

function formatQuery(input) {
  const formatValue = (value) => (typeof value === 'string' ? value : JSON.stringify(value));
  return new URLSearchParams(
    Object.entries({ ...input }).map(([key, value]) => [key, formatValue(value)]),
  );
}

function sendInput(endpoint, input) {
  const method = endpoint.method.toUpperCase();
  return hasRequestBody(endpoint)
    ? server.sendJson(method, endpoint.path, input)
    : server.sendRequest(`${endpoint.path}?${formatQuery(input)}`, { method });
}

async function getStatus(path) {
  const response = await fetch(`${server.origin}/api${path}`);
  await response.body.cancel();
  return response.status;
}

beforeAll(async () => {
  database = await createTestDatabase();
  await seedDemoCarrier(database.db, new Date());
  server = await startTestServer(database.url, FEATURE_ROUTERS);
});
afterAll(async () => {
  await server.close();
  await database.drop();
});

describe.each(JSON_ENDPOINTS)('$method $path', (endpoint) => {
  test('answers valid input as its contract says', async () => {
    const { status, body } = await sendInput(endpoint, VALID_INPUTS[endpoint.path]);
    expect(status).toBeLessThan(300);
    expect(endpoint.output.parse(body)).toEqual(body);
  });

  test('never answers malformed input with a 500', () =>
    fc.assert(
      fc.asyncProperty(mutateValue(VALID_INPUTS[endpoint.path]), async (input) => {
        expect((await sendInput(endpoint, input)).status).toBeLessThan(500);
      }),
      RUN_OPTIONS,
    ));
});

test('the stream never answers malformed input with a 500', () =>
  fc.assert(
    fc.asyncProperty(mutateValue({ deviceId: ID, cursor: 1, shipmentIds: ID }), async (input) => {
      expect(await getStatus(`${STREAM_PATH}?${formatQuery(input)}`)).toBeLessThan(500);
    }),
    RUN_OPTIONS,
  ));

test.each([
  ['%', 400],
  ['%00.png', 404],
  ['__proto__', 404],
])('the route image name %s answers %i', async (fileName, expectedStatus) => {
  expect(await getStatus(`/routes/images/${fileName}`)).toBe(expectedStatus);
});
