import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Queryable } from '../../db/database';
import { vesselCalls } from '../tables';
import type { CallValues } from './parseSchedules';

const COLUMN_NAMES = Object.keys(getTableColumns(vesselCalls)).map(
  (field) => [field as keyof CallValues, toSnakeCase(field)] as const,
);

/** Imports read, merge and write, so two at once would lose each other's changes. */
export async function lockTimetable(db: Queryable): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtext('fairlead_timetable'))`);
}

/** Some carriers number calls per vessel, so one reference can have several calls. */
export async function findCallsByReference(
  db: Queryable,
  references: string[],
): Promise<Map<string, CallValues[]>> {
  const rows = await db
    .select()
    .from(vesselCalls)
    .where(sql`${vesselCalls.reference} = any(${sql.param(references)})`);
  const callsByReference = new Map(references.map((reference) => [reference, [] as CallValues[]]));
  for (const row of rows) callsByReference.get(row.reference)?.push(row);
  return callsByReference;
}

/** One JSON parameter is several times faster than a parameter per value. */
function selectCalls(calls: CallValues[]): SQL {
  const rows = calls.map((call) =>
    Object.fromEntries(COLUMN_NAMES.map(([field, columnName]) => [columnName, call[field]])),
  );
  return sql`select * from json_populate_recordset(null::${vesselCalls}, ${JSON.stringify(rows)})`;
}

export async function replaceCalls(
  db: Queryable,
  oldCalls: CallValues[],
  newCalls: CallValues[],
): Promise<void> {
  await db.execute(sql`delete from ${vesselCalls} using (${selectCalls(oldCalls)}) as old_calls
    where ${vesselCalls.reference} = old_calls.reference
      and ${vesselCalls.vesselId} = old_calls.vessel_id`);
  await db.execute(sql`insert into ${vesselCalls} ${selectCalls(newCalls)}`);
}
