import { isDueThisWeek } from './arrival';

const now = new Date('2027-03-10T20:00:00Z');
const atSea = { status: 'IN_TRANSIT', legsDone: 0, legsTotal: 1 };

test.each([
  ['2027-03-09T23:00:00+00:00', false],
  ['2027-03-10T01:00:00+00:00', true],
  ['2027-03-16T23:00:00+00:00', true],
  ['2027-03-17T00:00:00+00:00', false],
  [undefined, false],
])('an ETA of %s is due this week: %s', (eta, expected) => {
  expect(isDueThisWeek({ ...atSea, eta }, now)).toBe(expected);
});

test('the week starts on the local date at the port', () => {
  expect(isDueThisWeek({ ...atSea, eta: '2027-03-17T23:00:00+08:00' }, now)).toBe(true);
});

test('a shipment that arrived today is not due', () => {
  const arrived = { ...atSea, legsDone: 1, eta: '2027-03-10T08:00:00+00:00' };
  expect(isDueThisWeek(arrived, now)).toBe(false);
});
