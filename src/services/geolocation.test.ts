import * as Location from 'expo-location';
import { createGeolocation } from './geolocation';

jest.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 3, longitude: 4 } })),
}));

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'prompt'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the permission response %j maps to %s', async (response, expected) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await createGeolocation().getPermission()).toBe(expected);
});

test('a recent last known position is preferred', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue({ coords: { latitude: 1, longitude: 2 } });

  expect(await createGeolocation().getPosition()).toEqual({ lat: 1, lng: 2 });
});

test('without a last known position, the current one is requested', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(null);

  expect(await createGeolocation().getPosition()).toEqual({ lat: 3, lng: 4 });
});
