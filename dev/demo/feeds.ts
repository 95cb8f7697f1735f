import { like } from 'drizzle-orm';
import type { Database } from '../../server/src/db/database';
import { importSchedules } from '../../server/src/schedules/importSchedules';
import { vesselCalls } from '../../server/src/schedules/tables';
import { createDemoClock, type DemoClock } from './clock';
import { importStrictly } from './importStrictly';
import { createSchedulePayload } from './schedulePayload';
import { CALL_REFERENCE_PREFIX, createTimetable, type PortCall } from './timetable';

async function feedSchedules(db: Database, calls: PortCall[], { nowMs }: DemoClock): Promise<void> {
  const payload = createSchedulePayload(calls, nowMs);
  await importStrictly(db, importSchedules, JSON.stringify(payload), new Date(nowMs));
}

/** Replaces the demo sailings and shipments of an earlier seeding with ones dated from `now`. */
export async function seedFeeds(db: Database, now: Date): Promise<void> {
  const clock = createDemoClock(now, now);
  const timetable = createTimetable(clock);
  await db.delete(vesselCalls).where(like(vesselCalls.reference, `${CALL_REFERENCE_PREFIX}%`));
  await feedSchedules(db, timetable, clock);
}
