import { defineEndpoint } from '@fairlead/domain/common/endpoint';
import axios from 'axios';
import { z } from 'zod';
import { createApiClient } from './apiClient';

const endpoint = defineEndpoint({
  method: 'get',
  path: '/names',
  summary: 'List names',
  input: z.object({}),
  output: z.array(z.string()),
});

function createClient(adapter, isOnline = true) {
  axios.defaults.adapter = adapter;
  return createApiClient('https://app.example.com/api', { isOnline: async () => isOnline });
}

const rejectRequest = () => Promise.reject(new Error('Network Error'));
const waitForAbort = ({ signal }) =>
  new Promise((_resolve, reject) => signal.addEventListener('abort', reject));

afterEach(() => jest.useRealTimers());

test('returns an answer that matches the contract', async () => {
  const client = createClient(async () => ({ status: 200, data: '["a"]' }));
  expect(await client.send(endpoint, {})).toEqual({ ok: true, data: ['a'] });
});

test.each([
  [200, '<html>Sign in to the Wi-Fi</html>', { kind: 'unreachable' }],
  [400, '{"detail":"weeks: too many"}', { kind: 'rejected', detail: 'weeks: too many' }],
  [404, '', { kind: 'notFound' }],
  [429, '', { kind: 'rateLimited' }],
  [503, '', { kind: 'server' }],
])('maps status %i with body %j to %j', async (status, data, expectedError) => {
  const client = createClient(async () => ({ status, data }));
  expect(await client.send(endpoint, {})).toEqual({ ok: false, error: expectedError });
});

test.each([
  [false, 'offline'],
  [true, 'unreachable'],
])('a network error while isOnline is %s is %s', async (isOnline, expectedKind) => {
  const { error } = await createClient(rejectRequest, isOnline).send(endpoint, {});
  expect(error.kind).toBe(expectedKind);
});

test('times out after exactly 10 seconds', async () => {
  jest.useFakeTimers();
  const handleResult = jest.fn();
  createClient(waitForAbort).send(endpoint, {}).then(handleResult);

  await jest.advanceTimersByTimeAsync(9999);
  expect(handleResult).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(handleResult).toHaveBeenCalledWith({ ok: false, error: { kind: 'timeout' } });
});

test('cancelAll ends a pending request as cancelled', async () => {
  const client = createClient(waitForAbort);
  const pendingResult = client.send(endpoint, {});

  client.cancelAll();

  expect((await pendingResult).error.kind).toBe('cancelled');
});
