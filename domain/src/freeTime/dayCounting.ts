import moment from 'moment';
import { z } from 'zod';
import { addDays, countDaysBetween } from '../common/calendar';
import { localDateSchema, type LocalDate } from '../common/primitives';

/** In the order of `moment().day()`. */
const WEEKDAYS = ['SUN', 'MON', 'TUE', 'WED', 'THU', 'FRI', 'SAT'] as const;

export const workingCalendarSchema = z.object({
  weekendDays: z.array(z.enum(WEEKDAYS)).max(WEEKDAYS.length - 1),
  holidays: z.array(localDateSchema),
});
export type WorkingCalendar = z.infer<typeof workingCalendarSchema>;

/** The calendar of a tariff that counts calendar days. */
export const EVERY_DAY_CALENDAR: WorkingCalendar = { weekendDays: [], holidays: [] };

function isWorkingDay(date: LocalDate, { weekendDays, holidays }: WorkingCalendar): boolean {
  const weekday = WEEKDAYS[moment.utc(date).day()];
  return weekendDays.every((weekendDay) => weekendDay !== weekday) && !holidays.includes(date);
}

/** Both `firstDate` and `lastDate` count. Zero when `lastDate` is the earlier. */
export function countWorkingDays(
  firstDate: LocalDate,
  lastDate: LocalDate,
  calendar: WorkingCalendar,
): number {
  const length = countDaysBetween(firstDate, lastDate) + 1;
  const dates = Array.from({ length }, (_, index) => addDays(firstDate, index));
  return dates.filter((date) => isWorkingDay(date, calendar)).length;
}

/** Day 1 is the first working day on or after `firstDate`. Day 0 is the day before `firstDate`. */
export function getDateOfWorkingDay(
  firstDate: LocalDate,
  dayNumber: number,
  calendar: WorkingCalendar,
): LocalDate {
  let date = addDays(firstDate, -1);
  let workingDayCount = 0;
  while (workingDayCount < dayNumber) {
    date = addDays(date, 1);
    if (isWorkingDay(date, calendar)) workingDayCount++;
  }
  return date;
}
