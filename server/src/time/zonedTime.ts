import { getLocalDate } from '@fairlead/domain/common/calendar';
import type { LocalDate, OffsetTime } from '@fairlead/domain/common/primitives';
import moment from 'moment-timezone';

export function formatZonedTime(epochMs: number, timeZone: string): OffsetTime {
  return moment.tz(epochMs, timeZone).format('YYYY-MM-DDTHH:mm:ssZ');
}

export function getZonedDate(epochMs: number, timeZone: string): LocalDate {
  return getLocalDate(formatZonedTime(epochMs, timeZone));
}

export function getStartOfDayMs(date: LocalDate, timeZone: string): number {
  return moment.tz(date, timeZone).valueOf();
}
