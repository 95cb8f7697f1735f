import fc from 'fast-check';
import { addDays } from '../common/calendar';
import { countWorkingDays, getDateOfWorkingDay } from './dayCounting';

const dateArbitrary = fc.nat(90).map((dayCount) => addDays('2028-02-01', dayCount));
const calendarArbitrary = fc.record({
  weekendDays: fc.subarray(['THU', 'FRI', 'SAT', 'SUN']),
  holidays: fc.array(dateArbitrary, { maxLength: 15 }),
});

test('with a Friday and Saturday weekend, the day after Thursday is Sunday', () => {
  const calendar = { weekendDays: ['FRI', 'SAT'], holidays: [] };

  expect(getDateOfWorkingDay('2026-12-03', 2, calendar)).toBe('2026-12-06');
});

test('working day N is the first date on which the count reaches N', () => {
  fc.assert(
    fc.property(
      dateArbitrary,
      fc.integer({ min: 1, max: 30 }),
      calendarArbitrary,
      (firstDate, dayNumber, calendar) => {
        const date = getDateOfWorkingDay(firstDate, dayNumber, calendar);

        expect(countWorkingDays(firstDate, date, calendar)).toBe(dayNumber);
        expect(countWorkingDays(firstDate, addDays(date, -1), calendar)).toBe(dayNumber - 1);
      },
    ),
    { seed: 3 },
  );
});
