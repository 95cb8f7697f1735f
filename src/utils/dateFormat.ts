import { LOCAL_DATE_FORMAT } from '@fairlead/domain/common/calendar';
import type { LocalDate, OffsetTime } from '@fairlead/domain/common/primitives';
import moment, { type Moment } from 'moment';
import { createContext, useContext } from 'react';

export const DATE_FORMATS = [
  'D MMM YYYY',
  'MMM D, YYYY',
  'DD/MM/YYYY',
  'MM/DD/YYYY',
  'YYYY-MM-DD',
] as const;
export type DateFormat = (typeof DATE_FORMATS)[number];

/** Numeric dates keep their year: "03/10" alone is hard to recognise as a date. */
const FORMATS_WITHOUT_YEAR: Partial<Record<DateFormat, string>> = {
  'D MMM YYYY': 'D MMM',
  'MMM D, YYYY': 'MMM D',
};
const MAX_DAYS_WITHOUT_YEAR = 150;
const TIME_FORMAT = 'HH:mm';

/** A time is shown in the offset that it carries, except by `formatDeviceTime`. */
export interface DateFormatter {
  formatDate: (dateOrTime: string) => string;
  /** Omits the year when the date is near today. */
  formatShortDate: (dateOrTime: string) => string;
  formatTime: (time: OffsetTime) => string;
  formatDateTime: (time: OffsetTime) => string;
  formatShortDateTime: (time: OffsetTime) => string;
  /** For what happened on the phone, such as a refresh: in the phone's time zone. */
  formatDeviceTime: (instant: string) => string;
}

export function createDateFormatter(dateFormat: DateFormat): DateFormatter {
  function getShortFormat(date: Moment): string {
    const isNearToday = Math.abs(date.diff(moment(), 'days')) <= MAX_DAYS_WITHOUT_YEAR;
    return isNearToday ? (FORMATS_WITHOUT_YEAR[dateFormat] ?? dateFormat) : dateFormat;
  }
  const formatShort = (date: Moment): string => date.format(getShortFormat(date));
  const formatShortWithTime = (date: Moment): string =>
    `${formatShort(date)}, ${date.format(TIME_FORMAT)}`;

  return {
    formatDate: (value) => parseWallClock(value).format(dateFormat),
    formatShortDate: (value) => formatShort(parseWallClock(value)),
    formatTime: (time) => parseWallClock(time).format(TIME_FORMAT),
    formatDateTime: (time) => parseWallClock(time).format(`${dateFormat}, ${TIME_FORMAT}`),
    formatShortDateTime: (time) => formatShortWithTime(parseWallClock(time)),
    formatDeviceTime: (instant) => formatShortWithTime(moment(instant)),
  };
}

/** Reads the date and time as written, so that the phone's time zone cannot shift them. */
function parseWallClock(value: string): Moment {
  return moment.utc(value.slice(0, 'YYYY-MM-DDTHH:mm'.length));
}

const MONTH_PATTERN = `(?:${moment.monthsShort().join('|')})`;
const NAMED_DATE_PATTERN = `(?:\\d{1,2} ${MONTH_PATTERN}|${MONTH_PATTERN} \\d{1,2})(?:,? \\d{4})?`;
const NUMERIC_DATE_PATTERN = '\\d{2}/\\d{2}/\\d{4}|\\d{4}-\\d{2}-\\d{2}';
const DATE_TIME_REGEX = new RegExp(
  `\\b(?:${NAMED_DATE_PATTERN}|${NUMERIC_DATE_PATTERN})(?:, \\d{2}:\\d{2})?\\b`,
  'g',
);

/** Gives each date in `text` no-break spaces. For display only: shared text keeps plain spaces. */
export function preventDateLineBreaks(text: string): string {
  return text.replace(DATE_TIME_REGEX, (date) => date.replaceAll(' ', '\u00A0'));
}

export function toDeviceDate(date: Date): LocalDate {
  return moment(date).format(LOCAL_DATE_FORMAT);
}

export function getDeviceToday(): LocalDate {
  return toDeviceDate(new Date());
}

export const DateFormatterContext = createContext(createDateFormatter('D MMM YYYY'));

export function useDateFormatter(): DateFormatter {
  return useContext(DateFormatterContext);
}
