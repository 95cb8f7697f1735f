import type { ServerContext } from '../../context';
import { createLiveSnapshot, type LiveSnapshot } from '../../db/liveSnapshot';
import { routePorts } from '../../routes/tables';
import { inlandLinks, vesselCalls } from '../../schedules/tables';
import { listServedLocations } from '../queries';
import { locations, type LocationRow } from '../tables';
import { LocationIndex } from './locationIndex';
import { getQualifiers } from './qualifiers';

export interface ServedLocations {
  /** Most served first. */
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

/** A small index of its own, so that a timetable change leaves the full index untouched. */
export function createLiveServedLocations(
  context: ServerContext,
): Promise<LiveSnapshot<ServedLocations>> {
  const tables = [locations, routePorts, vesselCalls, inlandLinks];
  return createLiveSnapshot(context, tables, async () =>
    indexServedLocations(await listServedLocations(context.db)),
  );
}
