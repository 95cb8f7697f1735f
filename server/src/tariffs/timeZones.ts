import { DAY_MS } from '@fairlead/domain/common/calendar';
import type { OffsetSchedule } from '@fairlead/domain/tariffs/offsetSchedule';
import moment from 'moment-timezone';
import { formatZonedTime } from '../time/zonedTime';

const SCHEDULE_SPAN_MS = 400 * DAY_MS;

/** The westernmost zone, so that a tariff lasts until its last day has ended at every port. */
export function getCountryTimeZone(country: string, nowMs: number): string {
  const zones = moment.tz.zonesForCountry(country) as string[] | null;
  const getOffset = (zone: string): number => moment.tz(nowMs, zone).utcOffset();
  return zones?.toSorted((first, second) => getOffset(first) - getOffset(second))[0] ?? 'UTC';
}

export function createOffsetSchedule(timeZone: string, nowMs: number): OffsetSchedule {
  // A fixed start keeps responses equal between refreshes, so the app does not render again.
  const startMs = moment.tz(nowMs, timeZone).startOf('month').valueOf();
  const changeTimes = (moment.tz.zone(timeZone)?.untils ?? [])
    .filter((changeMs) => changeMs > startMs && changeMs < startMs + SCHEDULE_SPAN_MS)
    .map((changeMs) => formatZonedTime(changeMs, timeZone));
  return [formatZonedTime(startMs, timeZone), ...changeTimes];
}
