import { sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import type { ImportedLocation, LocationFile } from './importedLocation';

type Source = LocationFile['source'];

const EDITABLE_COLUMNS = [
  'aliases',
  'country',
  'kind',
  'lat',
  'lng',
  'name',
  'subdivision',
  'time_zone',
] as const;

/** The JSON form of a `locations` row, keyed by column name. */
function toRecord(location: ImportedLocation, source: Source): object {
  const { coordinates, timeZone, ...otherValues } = location;
  const { lat, lng } = coordinates ?? {};
  const values = { ...otherValues, lat, lng, time_zone: timeZone };
  if (source === 'unlocode') return { ...values, unlocode_name: location.name, staff_columns: [] };
  const staffColumns = EDITABLE_COLUMNS.filter((column) => values[column] !== undefined);
  return { ...values, staff_columns: staffColumns };
}

/** A staff sheet overwrites the cells that it fills, and UN/LOCODE those that staff never set. */
function getMergedValues(source: Source): Record<string, string> {
  const [staffRow, otherRow] =
    source === 'staff' ? ['excluded', 'locations'] : ['locations', 'excluded'];
  const editableValues = EDITABLE_COLUMNS.map((column): [string, string] => [
    column,
    `case when '${column}' = any(${staffRow}.staff_columns)
      then ${staffRow}.${column} else ${otherRow}.${column} end`,
  ]);
  return {
    ...Object.fromEntries(editableValues),
    unlocode_name: 'coalesce(excluded.unlocode_name, locations.unlocode_name)',
    staff_columns:
      'array(select distinct unnest(locations.staff_columns || excluded.staff_columns) order by 1)',
  };
}

function createConflictClause(source: Source): SQL {
  const mergedValues = getMergedValues(source);
  const columns = Object.keys(mergedValues);
  const values = Object.values(mergedValues).join();
  const storedValues = columns.map((column) => `locations.${column}`).join();
  return sql.raw(`on conflict (code) do update set (${columns.join()}) = (${values})
    where (${storedValues}) is distinct from (${values})`);
}

/** Returns the number of rows that were inserted or changed. */
export async function upsertLocations(
  transaction: Queryable,
  importedLocations: ImportedLocation[],
  source: Source,
): Promise<number> {
  const records = importedLocations.map((location) => toRecord(location, source));
  // Without this setting, a trigger records every write as a console edit.
  await transaction.execute(sql`set local fairlead.is_importing = 'on'`);
  const { rowCount } = await transaction.execute(sql`
    insert into locations
    select * from json_populate_recordset(null::locations, ${JSON.stringify(records)})
    ${createConflictClause(source)}`);
  return rowCount ?? 0;
}
