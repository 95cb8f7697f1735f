import fc from 'fast-check';
import { addDays } from '../common/calendar';
import { isTooEarlyAtEveryPort, isTooEarlyForRate } from './publication';

const TIME_ZONES = ['Pacific/Kiritimati', 'Pacific/Auckland', 'UTC', 'America/Los_Angeles'];
const nowArbitrary = fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2029, 0) });

function getToday(nowMs: number, timeZone: string) {
  return new Date(nowMs).toLocaleDateString('sv-SE', { timeZone });
}

test.each([
  ['2026-11-30', false],
  ['2027-01-04', false],
  ['2027-01-05', true],
])('on 28 December, isTooEarlyForRate(%s) is %s', (vesselDate, expected) => {
  expect(isTooEarlyForRate(vesselDate, '2026-12-28')).toBe(expected);
});

test.each([
  { dayCount: 7, expected: false },
  { dayCount: 10, expected: true },
])(
  'isTooEarlyAtEveryPort is $expected for today + $dayCount in any zone',
  ({ dayCount, expected }) => {
    fc.assert(
      fc.property(nowArbitrary, fc.constantFrom(...TIME_ZONES), (nowMs, timeZone) => {
        const vesselDate = addDays(getToday(nowMs, timeZone), dayCount);

        expect(isTooEarlyAtEveryPort(vesselDate, nowMs)).toBe(expected);
      }),
      { seed: 5 },
    );
  },
);
