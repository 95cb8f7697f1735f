import moment from 'moment';
import { z } from 'zod';
import { addDays, countDaysBetween, DAY_MS } from '../common/calendar';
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

/** The predicate takes an offset from `firstDate`, because parsing a date for each day is slow. */
function createWorkingDayPredicate(
  firstDate: LocalDate,
  { weekendDays, holidays }: WorkingCalendar,
): (dayOffset: number) => boolean {
  const firstWeekdayIndex = moment.utc(firstDate).day();
  const weekendIndexes = weekendDays.map((weekday) => WEEKDAYS.indexOf(weekday));
  const holidayOffsets = holidays.map(
    (holiday) => (Date.parse(holiday) - Date.parse(firstDate)) / DAY_MS,
  );
  return (dayOffset) =>
    !weekendIndexes.includes((firstWeekdayIndex + dayOffset) % WEEKDAYS.length) &&
    !holidayOffsets.includes(dayOffset);
}

/** Both `firstDate` and `lastDate` count. Zero when `lastDate` is the earlier. */
export function countWorkingDays(
  firstDate: LocalDate,
  lastDate: LocalDate,
  calendar: WorkingCalendar,
): number {
  const length = countDaysBetween(firstDate, lastDate) + 1;
  const dayOffsets = Array.from({ length }, (_, index) => index);
  return dayOffsets.filter(createWorkingDayPredicate(firstDate, calendar)).length;
}

/** Day 1 is the first working day on or after `firstDate`. Day 0 is the day before `firstDate`. */
export function getDateOfWorkingDay(
  firstDate: LocalDate,
  dayNumber: number,
  calendar: WorkingCalendar,
): LocalDate {
  const isWorkingDay = createWorkingDayPredicate(firstDate, calendar);
  let dayOffset = -1;
  let workingDayCount = 0;
  while (workingDayCount < dayNumber) {
    dayOffset++;
    if (isWorkingDay(dayOffset)) workingDayCount++;
  }
  return addDays(firstDate, dayOffset);
}
