import { createTestClient } from '../../test/support/testServer';
import { startFaultyServer, startFixtureServer } from './fakeServers';
import { FIXED_RESPONSES } from './fixedResponses';
import { FIXTURE_SHIPMENT } from './fixtureRouter';

const TRACE_PATH = `/trace?ref=${FIXTURE_SHIPMENT.reference}`;

test.each(FIXED_RESPONSES.map(([endpoint, body]) => ({ ...endpoint, body })))(
  'the fixture of $method $path matches its contract',
  ({ output, body }) => {
    expect(output.parse(body)).toEqual(body);
  },
);

describe('the fixture server', () => {
  let server: Awaited<ReturnType<typeof startFixtureServer>>;
  beforeAll(async () => {
    server = await startFixtureServer();
  });
  afterAll(() => server.close());

  test('traces its shipment', async () => {
    const { body } = await createTestClient(server.origin).getJson(TRACE_PATH);

    expect(body).toEqual(FIXTURE_SHIPMENT);
  });

  test('answers another reference with an empty 404', async () => {
    const response = await createTestClient(server.origin).getJson('/trace?ref=99999999');

    expect(response).toMatchObject({ status: 404, body: undefined });
  });
});

describe('the faulty server', () => {
  let server: Awaited<ReturnType<typeof startFaultyServer>>;
  afterEach(() => server.close());

  test('refuses with 503 until the fault is cleared', async () => {
    server = await startFaultyServer('refuse');
    const client = createTestClient(server.origin);
    expect((await client.getJson(TRACE_PATH)).status).toBe(503);

    server.setFault('none');

    expect((await client.getJson(TRACE_PATH)).status).toBe(200);
  });

  test('delays a response beyond the timeout of its client', async () => {
    server = await startFaultyServer('delay');

    const response = createTestClient(server.origin).sendRequest(TRACE_PATH, {
      signal: AbortSignal.timeout(300),
    });

    await expect(response).rejects.toMatchObject({ name: 'TimeoutError' });
  });
});
