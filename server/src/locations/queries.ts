import type { Location } from '@fairlead/domain/locations/location';
import { count, desc, eq, inArray, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import type { Queryable } from '../db/database';
import { routePorts } from '../routes/tables';
import { inlandLinks, vesselCalls } from '../schedules/tables';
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

/**
 * The locations that a rotation, a vessel call or an inland link refers to, those with the most
 * references first. `codes` limits the result.
 */
export async function listServedLocations(db: Queryable, codes?: string[]): Promise<LocationRow[]> {
  const stops = unionAll(
    db.select({ code: routePorts.locationCode }).from(routePorts),
    db.select({ code: vesselCalls.portCode }).from(vesselCalls),
    db.select({ code: inlandLinks.fromCode }).from(inlandLinks),
    db.select({ code: inlandLinks.toCode }).from(inlandLinks),
  ).as('stops');
  const results = await db
    .select({ row: locations })
    .from(locations)
    .innerJoin(stops, eq(stops.code, locations.code))
    .where(codes && inArray(locations.code, codes))
    .groupBy(locations.code)
    .orderBy(desc(count()), locations.name);
  return results.map(({ row }) => row);
}
