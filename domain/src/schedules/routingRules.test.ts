import { createRouting, RAIL_LEG, VESSEL_LEG } from '../../../test/support/routingFixtures';
import { findBestRouting, getAvailability, sortRoutings, suggestReadyDate } from './routingRules';

const ROUTINGS = [
  { score: 2, departure: '2027-01-10T00:00:00Z', arrival: '2027-02-01T00:00:00Z', cutOffs: {} },
  { score: 3, departure: '2027-01-20T00:00:00Z', arrival: '2027-02-05T00:00:00Z', cutOffs: {} },
  { score: 1, departure: '2027-01-12T00:00:00Z', arrival: '2027-02-02T00:00:00Z', cutOffs: {} },
];

test.each([
  ['SCORE', [1, 2, 3]],
  ['ARRIVAL', [2, 1, 3]],
  ['TRANSIT', [3, 1, 2]],
])('sorts by %s', (order, expectedScores) => {
  expect(sortRoutings(ROUTINGS, order).map(({ score }) => score)).toEqual(expectedScores);
});

test.each([
  ['2027-01-08T07:59:00Z', 'OPEN'],
  ['2027-01-08T08:00:00Z', 'CUT_OFF_PASSED'],
  ['2027-01-12T10:00:00Z', 'DEPARTED'],
])('at %s the routing is %s', (now, expected) => {
  expect(getAvailability(createRouting(), Date.parse(now))).toBe(expected);
});

test('a routing that has departed is not the best', () => {
  expect(findBestRouting(ROUTINGS, Date.parse('2027-01-15'))).toMatchObject({ score: 3 });
});

test.each([
  ['the day before the gate-in cut-off', {}, '2027-01-01', '2027-01-09'],
  ['the day before departure without a cut-off', { cutOffs: {} }, '2027-01-01', '2027-01-11'],
  [
    'the day before an inland departure',
    { legs: [RAIL_LEG, VESSEL_LEG], departure: '2027-01-05T08:00:00+08:00' },
    '2027-01-01',
    '2027-01-04',
  ],
  ['never before today', {}, '2027-01-10', '2027-01-10'],
])('the suggested ready date is %s', (_name, overrides, today, expected) => {
  expect(suggestReadyDate(createRouting(overrides), today)).toBe(expected);
});
