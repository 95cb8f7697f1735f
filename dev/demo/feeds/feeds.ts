import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS } from '@fairlead/domain/common/calendar';
import { like } from 'drizzle-orm';
import type { Database } from '../../../server/src/db/database';
import { importSchedules } from '../../../server/src/schedules/importSchedules';
import { vesselCalls } from '../../../server/src/schedules/tables';
import { importEvents } from '../../../server/src/tracking/importer';
import { importStrictly } from '../importStrictly';
import { DEMO_SHIPMENTS } from '../shipments';
import { createDemoClock, getTimeLapseStartMs, TIME_LAPSE_STEP_MS, type DemoClock } from './clock';
import { createEventPayload } from './eventPayload';
import { resetShipments } from './resetShipments';
import { createSchedulePayload } from './schedulePayload';
import { CALL_REFERENCE_PREFIX, createTimetable, type PortCall } from './timetable';

/** An update leaves out the calls beyond this, which no demo shipment uses. */
const UPDATE_HORIZON_MS = 42 * DAY_MS;

async function feedSchedules(db: Database, calls: PortCall[], { nowMs }: DemoClock): Promise<void> {
  const payload = createSchedulePayload(calls, nowMs);
  await importStrictly(db, importSchedules, JSON.stringify(payload), new Date(nowMs));
}

async function feedEvents(db: Database, timetable: PortCall[], clock: DemoClock): Promise<void> {
  const payload = Object.values(DEMO_SHIPMENTS).flatMap((shipment) =>
    createEventPayload(shipment, timetable, clock),
  );
  await importStrictly(db, importEvents, JSON.stringify(payload), new Date(clock.nowMs));
}

/** Replaces the sailings and shipments of an earlier seeding with ones dated from `now`. */
export async function seedFeeds(db: Database, now: Date): Promise<void> {
  const clock = createDemoClock(now);
  const timetable = createTimetable(clock);
  await db.delete(vesselCalls).where(like(vesselCalls.reference, `${CALL_REFERENCE_PREFIX}%`));
  await feedSchedules(db, timetable, clock);
  await resetShipments(db, Object.values(DEMO_SHIPMENTS), () => feedEvents(db, timetable, clock));
}

/** Feeds what has happened since `previousClock`, and returns the clock for the next update. */
export async function updateFeeds(
  db: Database,
  previousClock: DemoClock,
  nowMs: number,
): Promise<DemoClock> {
  const clock = { ...previousClock, nowMs };
  const timetable = createTimetable(clock);
  if (getTimeLapseStartMs(clock) === getTimeLapseStartMs(previousClock)) {
    await feedEvents(db, timetable, clock);
  } else {
    await resetShipments(db, [DEMO_SHIPMENTS.timeLapse], () => feedEvents(db, timetable, clock));
  }
  const openCalls = timetable.filter(
    ({ arrival, departure }) =>
      departure.expectedMs > previousClock.nowMs && arrival.plannedMs < nowMs + UPDATE_HORIZON_MS,
  );
  await feedSchedules(db, openCalls, clock);
  return clock;
}

/** Keeps the demo carrier moving until `signal` aborts. */
export async function runDemoFeeds(
  db: Database,
  seededAt: Date,
  signal: AbortSignal,
): Promise<void> {
  let clock = createDemoClock(seededAt);
  while (!signal.aborted) {
    try {
      await sleep(TIME_LAPSE_STEP_MS, undefined, { signal });
      clock = await updateFeeds(db, clock, Date.now());
    } catch (error) {
      if (!signal.aborted) console.error(`The demo feed failed and will retry. ${String(error)}`);
    }
  }
}
