import moment from 'moment';
import type { LocalDate, OffsetTime } from './primitives';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';

/** The calendar date at the location whose offset `time` carries. */
export function getLocalDate(time: OffsetTime): LocalDate {
  return time.slice(0, LOCAL_DATE_FORMAT.length);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return moment.utc(date).add(dayCount, 'days').format(LOCAL_DATE_FORMAT);
}

/** Negative when `end` is before `start`. */
export function countDaysBetween(start: LocalDate, end: LocalDate): number {
  return moment.utc(end).diff(moment.utc(start), 'days');
}
