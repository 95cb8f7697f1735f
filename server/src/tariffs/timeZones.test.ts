import { DAY_MS } from '@fairlead/domain/common/calendar';
import { getLocalToday } from '@fairlead/domain/tariffs/offsetSchedule';
import fc from 'fast-check';
import { getZonedDate } from '../time/zonedTime';
import { createOffsetSchedule, getCountryTimeZone } from './timeZones';

const FETCHED_AT_MS = Date.parse('2027-01-20T12:00:00Z');

test.each([
  ['2027-06-30T21:59:59Z', '2027-06-30'],
  ['2027-06-30T22:00:00Z', '2027-07-01'],
])('a schedule stored in winter dates %s as %s in Rotterdam', (instant, expected) => {
  const schedule = createOffsetSchedule('Europe/Amsterdam', FETCHED_AT_MS);

  expect(getLocalToday(schedule, Date.parse(instant))).toBe(expected);
});

test.each(['Pacific/Auckland', 'America/Los_Angeles', 'America/Santiago', 'Asia/Kolkata', 'UTC'])(
  'a schedule agrees with the time zone database for a year in %s',
  (timeZone) => {
    const schedule = createOffsetSchedule(timeZone, FETCHED_AT_MS);
    fc.assert(
      fc.property(
        fc.integer({ min: FETCHED_AT_MS, max: FETCHED_AT_MS + 365 * DAY_MS }),
        (nowMs) => {
          expect(getLocalToday(schedule, nowMs)).toBe(getZonedDate(nowMs, timeZone));
        },
      ),
      { seed: 6 },
    );
  },
);

test.each([
  ['AU', 'Australia/Perth'],
  ['ZZ', 'UTC'],
])('the time zone of country %s is %s', (country, expected) => {
  expect(getCountryTimeZone(country, FETCHED_AT_MS)).toBe(expected);
});
