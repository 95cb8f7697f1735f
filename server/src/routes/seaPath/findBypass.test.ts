import { findBypass } from './findBypass';
import { measureLandKm } from './landMask';

function measurePathLandKm(path) {
  return path.slice(1).reduce((sum, point, index) => sum + measureLandKm(path[index], point), 0);
}

test.each([
  ['Socotra', { lat: 13, lng: 51 }, { lat: 12.2, lng: 54.7 }],
  ['the coast of Baja California', { lat: 22.5, lng: -109.7 }, { lat: 25, lng: -112.4 }],
])('takes a lane around %s', (_name, start, end) => {
  const waypoints = findBypass(start, end);

  expect(measurePathLandKm([start, end])).toBeGreaterThan(20);
  expect(measurePathLandKm([start, ...waypoints, end])).toBeLessThan(2);
});

test('keeps the course of the Suez Canal', () => {
  expect(findBypass({ lat: 29.7, lng: 32.6 }, { lat: 30.9, lng: 32.2 })).toEqual([]);
});
