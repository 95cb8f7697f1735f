import { ReadableStream } from 'node:stream/web';
import { fetch } from 'expo/fetch';
import { createFakeServices } from '../../test/support/fakeServices';
import { createEventStream } from './eventStream';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

const MESSAGE = {
  cursor: 8,
  articles: [{ id: 1, category: 'LINER', title: 'Gdańsk call added' }],
  mutedCategories: [],
};

let eventStream, connections, device;

function createFakeConnection(url, signal) {
  let controller;
  const body = new ReadableStream({ start: (bodyController) => (controller = bodyController) });
  signal.addEventListener('abort', () => controller.error(new Error('Aborted')));
  return { query: new URL(url).searchParams, signal, body, controller };
}

async function sendBytes(bytes) {
  connections.at(-1).controller.enqueue(new Uint8Array(bytes));
  await jest.advanceTimersByTimeAsync(0);
}

function encodeEvent(event) {
  return Buffer.from(`data: ${JSON.stringify(event)}\n\n`);
}

async function subscribeToShipments(shipmentIds) {
  const handleChange = jest.fn();
  eventStream.subscribeToShipments({ shipmentIds, handleChange });
  await jest.advanceTimersByTimeAsync(0);
  return handleChange;
}

beforeEach(async () => {
  jest.useFakeTimers();
  connections = [];
  device = { deviceId: 'device', cursor: 7 };
  fetch.mockImplementation(async (url, { signal }) => {
    connections.push(createFakeConnection(url, signal));
    return { ok: true, body: connections.at(-1).body };
  });
  const { config, api, network } = createFakeServices();
  eventStream = createEventStream(config.apiUrl, api, network);
  eventStream.setDeviceProvider(() => device);
  eventStream.open();
  await jest.advanceTimersByTimeAsync(0);
});
afterEach(() => {
  eventStream.close();
  jest.useRealTimers();
});

test('an event that arrives one byte at a time is delivered intact', async () => {
  const handleMessage = jest.fn();
  eventStream.subscribeToNews(handleMessage);

  for (const byte of encodeEvent({ type: 'news', message: MESSAGE })) await sendBytes([byte]);

  expect(handleMessage.mock.calls).toEqual([[MESSAGE]]);
});

test('an unknown event type leaves the connection open', async () => {
  await sendBytes(encodeEvent({ type: 'invoices' }));

  expect(connections[0].signal.aborted).toBe(false);
});

test('all subscribed shipments share one connection', async () => {
  await subscribeToShipments(['a', 'b']);
  await subscribeToShipments(['b', 'c']);

  const openConnections = connections.filter(({ signal }) => !signal.aborted);
  expect(openConnections.map(({ query }) => query.get('shipmentIds'))).toEqual(['a,b,c']);
});

test('a new connection reports every subscribed shipment', async () => {
  const handleChange = await subscribeToShipments(['a', 'b']);

  await sendBytes(encodeEvent({ type: 'news', message: MESSAGE }));

  expect(handleChange.mock.calls).toEqual([[['a', 'b']]]);
});

test('an ended stream reconnects with the current cursor', async () => {
  device = { ...device, cursor: 9 };

  connections[0].controller.close();
  await jest.advanceTimersByTimeAsync(500);

  expect(connections.map(({ query }) => query.get('cursor'))).toEqual(['7', '9']);
});

test('a connection without heartbeats is replaced', async () => {
  await jest.advanceTimersByTimeAsync(60_000);

  expect(connections.map(({ signal }) => signal.aborted)).toEqual([true, false]);
});

test('a connection with heartbeats is retained', async () => {
  await jest.advanceTimersByTimeAsync(40_000);
  await sendBytes(Buffer.from(':\n\n'));
  await jest.advanceTimersByTimeAsync(40_000);

  expect(connections.map(({ signal }) => signal.aborted)).toEqual([false]);
});

test('a closed stream does not reconnect', async () => {
  eventStream.close();

  await subscribeToShipments(['a']);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(connections.map(({ signal }) => signal.aborted)).toEqual([true]);
});
