import { getStartOfDayMs, getZonedDate } from '../../../server/src/time/zonedTime';

/** Rotterdam's zone, so that free time there has the same days left at any hour. */
const CARRIER_TIME_ZONE = 'Europe/Amsterdam';

export const TIME_LAPSE_STEP_MS = 30_000;
/** One step for each movement of the time-lapse shipment, and a pause at the end. */
const TIME_LAPSE_CYCLE_MS = 14 * TIME_LAPSE_STEP_MS;

/**
 * The timetable and the shipments are dated from `startOfDayMs`. Seeding on a later day moves them
 * all by whole days, which keeps every shipment on its sailing and in its status.
 */
export interface DemoClock {
  startOfDayMs: number;
  seededAtMs: number;
  nowMs: number;
}

export function createDemoClock(seededAt: Date): DemoClock {
  const seededAtMs = seededAt.getTime();
  const today = getZonedDate(seededAtMs, CARRIER_TIME_ZONE);
  return { startOfDayMs: getStartOfDayMs(today, CARRIER_TIME_ZONE), seededAtMs, nowMs: seededAtMs };
}

/** When the time-lapse shipment last started its journey. */
export function getTimeLapseStartMs({ seededAtMs, nowMs }: DemoClock): number {
  return nowMs - ((nowMs - seededAtMs) % TIME_LAPSE_CYCLE_MS);
}
