import { getDistanceKm } from '@fairlead/domain/common/coordinates';
import { findSeaPath } from './findSeaPath';
import { isArcAtSea } from './landMask';

const KM_PER_NAUTICAL_MILE = 1.852;
const PORTS = {
  Shanghai: { lat: 31.36, lng: 121.6 },
  Busan: { lat: 35.08, lng: 128.83 },
  Singapore: { lat: 1.26, lng: 103.83 },
  'Los Angeles': { lat: 33.73, lng: -118.26 },
  Rotterdam: { lat: 51.95, lng: 4.05 },
  Algeciras: { lat: 36.13, lng: -5.43 },
  'Tanger Med': { lat: 35.89, lng: -5.5 },
  Apapa: { lat: 6.44, lng: 3.38 },
  Piraeus: { lat: 37.95, lng: 23.59 },
  Penang: { lat: 5.41, lng: 100.36 },
  Koper: { lat: 45.56, lng: 13.74 },
};

function getLengthNm(path) {
  const legsKm = path.slice(1).map((point, index) => getDistanceKm(path[index], point));
  return legsKm.reduce((sum, legKm) => sum + legKm) / KM_PER_NAUTICAL_MILE;
}

test.each([
  ['Shanghai', 'Los Angeles', 'across the Pacific', 5900],
  ['Singapore', 'Rotterdam', 'through Suez', 8400],
  ['Busan', 'Rotterdam', 'outside the Arctic', 10_900],
  ['Apapa', 'Algeciras', 'along the coast', 3100],
  ['Piraeus', 'Koper', 'around the Peloponnese', 850],
])('%s to %s runs %s, about %d nm', (from, to, _way, expectedNm) => {
  const lengthNm = getLengthNm(findSeaPath([PORTS[from], PORTS[to]]));

  expect(lengthNm).toBeGreaterThan(expectedNm * 0.95);
  expect(lengthNm).toBeLessThan(expectedNm * 1.05);
});

test('ports across a strait are joined directly', () => {
  const ports = [PORTS.Algeciras, PORTS['Tanger Med']];

  expect(findSeaPath(ports)).toEqual(ports);
});

test('the path passes through every port in order', () => {
  const ports = [PORTS.Busan, PORTS.Shanghai, PORTS.Singapore, PORTS.Busan];

  expect(findSeaPath(ports).filter((point) => ports.includes(point))).toEqual(ports);
});

test.each([
  ['Rotterdam', 'Apapa'],
  ['Penang', 'Shanghai'],
])('%s to %s stays at sea where the direct line crosses land', (from, to) => {
  const shoreToleranceKm = 40;
  const path = findSeaPath([PORTS[from], PORTS[to]]);

  const overlandPoints = path
    .slice(1)
    .filter((point, index) => !isArcAtSea(path[index], point, shoreToleranceKm));

  expect(isArcAtSea(PORTS[from], PORTS[to], shoreToleranceKm)).toBe(false);
  expect(overlandPoints).toEqual([]);
});
