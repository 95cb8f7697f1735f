import { getLongitudeSpan } from './longitudeSpan';

test.each([
  ['one point', [4], { center: 4, width: 0 }],
  ['the Atlantic', [4, -74, -30], { center: -35, width: 78 }],
  ['the Pacific', [122, -118, 180], { center: -178, width: 120 }],
  ['more than half the world', [-74, -6, 32, 104, 122], { center: 24, width: 196 }],
])('spans %s', (_name, longitudes, expectedSpan) => {
  expect(getLongitudeSpan(longitudes)).toEqual(expectedSpan);
});
