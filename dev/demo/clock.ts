import { getStartOfDayMs, getZonedDate } from '../../server/src/time/zonedTime';

/** Rotterdam's zone, so that free time there has the same days left at any hour. */
const CARRIER_TIME_ZONE = 'Europe/Amsterdam';

/**
 * The timetable and the shipments are dated from `startOfDayMs`. Seeding on a later day moves them
 * all by whole days, which keeps every shipment on its sailing and in its status.
 */
export interface DemoClock {
  startOfDayMs: number;
  seededAtMs: number;
  nowMs: number;
}

export function createDemoClock(seededAt: Date, now: Date): DemoClock {
  const today = getZonedDate(seededAt.getTime(), CARRIER_TIME_ZONE);
  return {
    startOfDayMs: getStartOfDayMs(today, CARRIER_TIME_ZONE),
    seededAtMs: seededAt.getTime(),
    nowMs: now.getTime(),
  };
}
