import fc from 'fast-check';
import moment from 'moment-timezone';
import { formatZonedTime, getStartOfDayMs } from './zonedTime';

const TIME_ZONES = [
  'UTC',
  'Asia/Kathmandu',
  'America/St_Johns',
  'America/Santiago',
  'Pacific/Auckland',
];

test('formats every instant as moment-timezone does', () => {
  const instants = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2040, 0) });
  fc.assert(
    fc.property(instants, fc.constantFrom(...TIME_ZONES), (epochMs, timeZone) => {
      const expected = moment.tz(epochMs, timeZone).format('YYYY-MM-DDTHH:mm:ssZ');
      expect(formatZonedTime(epochMs, timeZone)).toBe(expected);
    }),
    { seed: 1 },
  );
});

test('a day whose midnight is skipped by daylight saving starts at 01:00', () => {
  const startMs = getStartOfDayMs('2024-09-08', 'America/Santiago');
  expect(formatZonedTime(startMs, 'America/Santiago')).toBe('2024-09-08T01:00:00-03:00');
});
