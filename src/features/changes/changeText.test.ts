import { createDateFormatter } from '../../utils/dateFormat';
import { describeChange } from './changeText';

const FIRST_SEEN_ETA = '2027-03-10T22:00:00+01:00';

function describeEtaMove(previousEta, eta) {
  const change = { kind: 'ETA_MOVED', location: 'Hamburg', firstSeenEta: FIRST_SEEN_ETA };
  return describeChange({ ...change, previousEta, eta }, createDateFormatter('DD/MM/YYYY'));
}

test.each([
  ['2027-03-11T03:00:00+01:00', 'ETA 5 hours later'],
  ['2027-03-10T21:00:00+01:00', 'ETA 1 hour earlier'],
  ['2027-03-14T06:00:00+01:00', 'ETA 4 days later'],
  ['2027-03-09T06:00:00+01:00', 'ETA 1 day earlier'],
])('a move from 10 March, 22:00 to %s has the title "%s"', (eta, expectedTitle) => {
  expect(describeEtaMove(FIRST_SEEN_ETA, eta).title).toBe(expectedTitle);
});

test('a second move is also compared with the ETA first seen', () => {
  expect(describeEtaMove('2027-03-15T22:00:00+01:00', '2027-03-13T22:00:00+01:00')).toEqual({
    title: 'ETA 2 days earlier',
    detail: 'Hamburg · now 13/03/2027, 22:00\n3 days later than first seen',
  });
});
