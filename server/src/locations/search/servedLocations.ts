import { count, desc, eq, not } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import type { ServerContext } from '../../context';
import type { Queryable } from '../../db/database';
import { createLiveSnapshot, type LiveSnapshot } from '../../db/liveSnapshot';
import { routePorts } from '../../routes/tables';
import { inlandLinks, vesselCalls } from '../../schedules/tables';
import { locations, type LocationRow } from '../tables';
import { LocationIndex } from './locationIndex';
import { getQualifiers } from './qualifiers';

export interface ServedLocations {
  /** The most rotation stops, vessel calls and inland links first. */
  rows: LocationRow[];
  /** The index in `rows` of each code. */
  ranks: Map<string, number>;
  /** It also holds qualifiers, so that "china" lists the carrier's places there. */
  index: LocationIndex;
}

export function indexServedLocations(rows: LocationRow[]): ServedLocations {
  const index = new LocationIndex(({ row, nameTerms }) => [...nameTerms, ...getQualifiers(row)]);
  for (const row of rows) index.addRow(row);
  return { rows, index, ranks: new Map(rows.map(({ code }, rank) => [code, rank])) };
}

async function loadServedLocations(db: Queryable): Promise<ServedLocations> {
  const stops = unionAll(
    db.select({ code: routePorts.locationCode }).from(routePorts),
    db.select({ code: vesselCalls.portCode }).from(vesselCalls).where(not(vesselCalls.isCancelled)),
    db.select({ code: inlandLinks.fromCode }).from(inlandLinks),
    db.select({ code: inlandLinks.toCode }).from(inlandLinks),
  ).as('stops');
  const results = await db
    .select({ row: locations })
    .from(locations)
    .innerJoin(stops, eq(stops.code, locations.code))
    .groupBy(locations.code)
    .orderBy(desc(count()), locations.name);
  return indexServedLocations(results.map(({ row }) => row));
}

/** A small index of its own, so that a timetable change leaves the full index untouched. */
export function createLiveServedLocations(
  context: ServerContext,
): Promise<LiveSnapshot<ServedLocations>> {
  const tables = [locations, routePorts, vesselCalls, inlandLinks];
  return createLiveSnapshot(context, tables, () => loadServedLocations(context.db));
}
