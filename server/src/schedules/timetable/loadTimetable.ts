import { and, eq, sql } from 'drizzle-orm';
import type { Database, Queryable } from '../../db/database';
import { findLocations } from '../../locations/queries';
import { inlandLinks, portRules, vesselCalls, type VesselCallRow } from '../tables';
import { buildTimetable, type Timetable, type TimetableRows } from './timetable';

/** Parsing a page blocks the event loop, so requests are answered between pages. */
const PAGE_SIZE = 1000;

async function loadActiveCalls(db: Queryable): Promise<VesselCallRow[]> {
  const { reference, vesselId, isCancelled } = vesselCalls;
  const calls: VesselCallRow[] = [];
  for (;;) {
    const lastCall = calls.at(-1);
    const isAfterLastCall =
      lastCall && sql`(${reference}, ${vesselId}) > (${lastCall.reference}, ${lastCall.vesselId})`;
    const page = await db
      .select()
      .from(vesselCalls)
      .where(and(eq(isCancelled, false), isAfterLastCall))
      .orderBy(reference, vesselId)
      .limit(PAGE_SIZE);
    calls.push(...page);
    if (page.length < PAGE_SIZE) return calls;
  }
}

async function loadRows(db: Queryable): Promise<TimetableRows> {
  const calls = await loadActiveCalls(db);
  const links = await db.select().from(inlandLinks).orderBy(inlandLinks.id);
  const codes = new Set([
    ...calls.map((call) => call.portCode),
    ...links.flatMap((link) => [link.fromCode, link.toCode]),
  ]);
  const locations = [...(await findLocations(db, codes)).values()];
  return { calls, links, locations, portRules: await db.select().from(portRules) };
}

export async function loadTimetable(db: Database): Promise<Timetable> {
  // One database snapshot, so that an import between two pages is not seen in part.
  return buildTimetable(await db.transaction(loadRows, { isolationLevel: 'repeatable read' }));
}
