import fc from 'fast-check';
import { addDays, countDaysBetween, getLocalDate } from './calendar';

test('the local date follows the offset of the time, not UTC', () => {
  expect(getLocalDate('2027-03-10T00:30:00+13:00')).toBe('2027-03-10');
});

test('adding days crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('countDaysBetween inverts addDays', () => {
  fc.assert(
    fc.property(fc.integer({ min: -1000, max: 1000 }), (dayCount) => {
      expect(countDaysBetween('2027-03-14', addDays('2027-03-14', dayCount))).toBe(dayCount);
    }),
    { seed: 1 },
  );
});
