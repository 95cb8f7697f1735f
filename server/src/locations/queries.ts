import type { Location } from '@fairlead/domain/locations/location';
import { sql } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { getCountryName } from './countryNames';
import { locations, type LocationRow } from './tables';

export function toLocation({
  code,
  name,
  country,
  kind,
  lat,
  lng,
  timeZone,
}: LocationRow): Location {
  return { code, name, country, countryName: getCountryName(country), kind, lat, lng, timeZone };
}

/** The known locations among `codes`, by code. */
export async function findLocations(
  db: Queryable,
  codes: Iterable<string>,
): Promise<Map<string, Location>> {
  const rows = await db
    .select()
    .from(locations)
    .where(sql`${locations.code} = any(${sql.param([...codes])})`);
  return new Map(rows.map((row) => [row.code, toLocation(row)]));
}
