import { randomUUID } from 'node:crypto';
import { Writable } from 'node:stream';
import { DeviceStream } from './deviceStream';

function sendManyEvents(write) {
  const response = Object.assign(new Writable({ write }), { writeHead: jest.fn() });
  const stream = new DeviceStream(response, randomUUID(), []);
  for (let index = 0; index < 2000; index++) stream.sendShipmentChanges([randomUUID()]);
  return response;
}

test('a reader that accepts no data is disconnected', () => {
  expect(sendManyEvents(() => {}).destroyed).toBe(true);
});

test('a reader that accepts its data stays connected', () => {
  expect(sendManyEvents((_chunk, _encoding, callback) => callback()).destroyed).toBe(false);
});
