import { OFFICES } from '../../../test/support/officeFixtures';
import { filterOffices, rankOffices } from './officeSearch';

test.each([
  ['SAO paulo', 'São Paulo'],
  ['izmir', 'İzmir'],
  ['turkiye', 'İzmir'],
  ['Turkey', 'İzmir'],
  ['usa', 'Seattle'],
  ['rotterdam, netherlands', 'Rotterdam'],
])('the search %j finds %s', (query, expectedCity) => {
  expect(filterOffices(OFFICES, query).map(({ city }) => city)).toEqual([expectedCity]);
});

test('without a position, accented names sort with their base letters', () => {
  const cities = rankOffices(OFFICES).map(({ office }) => office.city);

  expect(cities).toEqual(['Auckland', 'İzmir', 'Rotterdam', 'São Paulo', 'Seattle']);
});

test('the nearest office can be across the antimeridian', () => {
  const [nearest] = rankOffices(OFFICES, { lat: -21.14, lng: -175.2 });

  expect(nearest.office.city).toBe('Auckland');
  expect(nearest.distanceKm).toBeCloseTo(2000, -2);
});
