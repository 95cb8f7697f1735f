import { defineEndpoint } from '@fairlead/domain/common/endpoint';
import { sql } from 'drizzle-orm';
import { Router } from 'express';
import { z } from 'zod';
import { createTestDatabase } from '../../test/support/testDatabase';
import { signFeedBody, startTestServer } from '../../test/support/testServer';
import { addEndpoint } from './http/endpoints';

const castEndpoint = defineEndpoint({
  method: 'get',
  path: '/cast',
  summary: 'Fails in the database unless value is an integer',
  input: z.object({ value: z.string() }),
  output: z.unknown(),
});

function createCastRouter({ db }) {
  const router = Router();
  addEndpoint(
    router,
    castEndpoint,
    async ({ value }) => (await db.execute(sql`select ${value}::integer`)).rows,
  );
  return router;
}

let database;
let server;

async function startWithSettings(environment = {}) {
  server = await startTestServer(database.url, [createCastRouter], environment);
}

function postFeedBody(body, signature = signFeedBody(body)) {
  const headers = { 'Notification-Signature': signature };
  return server.sendRequest('/feeds/events', { method: 'POST', headers, body });
}

function getHealthAs(forwardedAddress) {
  return server.sendRequest('/health', { headers: { 'X-Forwarded-For': forwardedAddress } });
}

beforeAll(async () => {
  database = await createTestDatabase();
});
afterEach(() => server.close());
afterAll(() => database.drop());

describe('with default settings', () => {
  beforeEach(() => startWithSettings());

  test('forbids HTTP caching of API answers', async () => {
    expect((await server.getJson('/health')).headers.get('Cache-Control')).toBe('no-store');
  });

  test('answers invalid input with a problem that names the parameter', async () => {
    const { headers, body } = await server.getJson('/cast?value=1&value=2');
    expect(headers.get('Content-Type')).toContain('application/problem+json');
    expect(body).toMatchObject({ status: 400, detail: expect.stringMatching(/^value: /) });
  });

  test('answers an unknown endpoint with a 404 problem', async () => {
    expect((await server.getJson('/missing')).body.status).toBe(404);
  });

  test('refuses a URL over the limit', async () => {
    expect((await server.getJson(`/cast?value=${'1'.repeat(2048)}`)).status).toBe(414);
  });

  test('refuses a JSON body over the limit', async () => {
    const { body } = await server.sendJson('POST', '/cast', ['x'.repeat(16_384)]);
    expect(body).toMatchObject({ status: 413, detail: 'The request body exceeds 16384 bytes.' });
  });

  test('logs neither the URL nor the input that a database error quotes', async () => {
    await server.getJson('/cast?value=MSCU1000341');
    await fetch(`${server.origin}/trace/CONTAINER/MSCU1000341`);
    await server.getJson('/health');

    expect(server.logLines.join('')).toContain('"code":"22P02"');
    expect(server.logLines.join('')).not.toContain('MSCU1000341');
  });

  test('accepts a correctly signed feed', async () => {
    expect((await postFeedBody('[]')).status).toBe(200);
  });

  test.each(['', 'sha256=abc', signFeedBody('[ ]')])(
    'refuses the feed signature %j',
    async (signature) => {
      expect((await postFeedBody('[]', signature)).status).toBe(401);
    },
  );

  test('answers a signed feed that is not JSON with the cause', async () => {
    expect((await postFeedBody('{')).body).toMatchObject({
      status: 400,
      detail: expect.stringContaining('not valid JSON'),
    });
  });

  test('refuses a feed over the size limit', async () => {
    expect((await postFeedBody(' '.repeat(32 * 1024 * 1024 + 1))).status).toBe(413);
  });
});

test('feeds are closed without FEED_SECRET', async () => {
  await startWithSettings({ FEED_SECRET: '' });
  expect((await postFeedBody('[]')).status).toBe(403);
});

test('a forged forwarding header does not reset the rate limit', async () => {
  await startWithSettings({ REQUESTS_PER_MINUTE: '1' });
  await getHealthAs('192.0.2.1');

  const { status, headers } = await getHealthAs('192.0.2.2');

  expect(status).toBe(429);
  expect(Number(headers.get('Retry-After'))).toBeGreaterThan(0);
});

test('behind a trusted proxy each client has its own rate limit', async () => {
  await startWithSettings({ REQUESTS_PER_MINUTE: '1', TRUSTED_PROXY_COUNT: '1' });
  await getHealthAs('192.0.2.1');

  expect((await getHealthAs('192.0.2.2')).status).toBe(200);
});

test('the addresses of one IPv6 network share a rate limit', async () => {
  await startWithSettings({ REQUESTS_PER_MINUTE: '1', TRUSTED_PROXY_COUNT: '1' });
  await getHealthAs('2001:db8::1');

  expect((await getHealthAs('2001:db8::ffff:2')).status).toBe(429);
});
