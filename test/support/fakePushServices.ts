import { createLocalPushChannel } from '../../dev/localPushChannel';

export function createFakePushServices() {
  return {
    pushChannel: createLocalPushChannel(),
    eventStream: {
      setDeviceProvider: jest.fn(),
      open: jest.fn(),
      close: jest.fn(),
      isConnected: jest.fn(() => false),
      pollNews: jest.fn(async () => {}),
      subscribeToShipments: jest.fn(() => () => {}),
    },
    notifier: {
      getPermission: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      show: jest.fn(async () => {}),
      replaceScheduled: jest.fn(async () => {}),
      clear: jest.fn(async () => {}),
      onTap: jest.fn(() => () => {}),
    },
    backgroundTask: { register: jest.fn(async () => {}) },
  };
}
