import { getLocalDate, MINUTE_MS } from '@fairlead/domain/common/calendar';
import type { LocalDate, OffsetTime } from '@fairlead/domain/common/primitives';
import moment from 'moment-timezone';

/** Several times faster than moment's format(), which matters to a timetable rebuild. */
function formatOffsetTime(epochMs: number, offsetMinutes: number): OffsetTime {
  const wallClock = new Date(epochMs + offsetMinutes * MINUTE_MS).toISOString().slice(0, 19);
  const hours = String(Math.floor(Math.abs(offsetMinutes) / 60)).padStart(2, '0');
  const minutes = String(Math.abs(offsetMinutes) % 60).padStart(2, '0');
  return `${wallClock}${offsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}

export function formatZonedTime(epochMs: number, timeZone: string): OffsetTime {
  // moment-timezone counts minutes west of UTC.
  const minutesWest = moment.tz.zone(timeZone)?.utcOffset(epochMs) ?? 0;
  return formatOffsetTime(epochMs, -Math.round(minutesWest));
}

export function getZonedDate(epochMs: number, timeZone: string): LocalDate {
  return getLocalDate(formatZonedTime(epochMs, timeZone));
}

/** The instant at which clocks in `timeZone` show `wallClockMs`, a local time encoded as UTC. */
export function convertWallClockToEpochMs(wallClockMs: number, timeZone: string): number {
  return wallClockMs + (moment.tz.zone(timeZone)?.parse(wallClockMs) ?? 0) * MINUTE_MS;
}

export function getStartOfDayMs(date: LocalDate, timeZone: string): number {
  return convertWallClockToEpochMs(Date.parse(date), timeZone);
}
