import type { OffsetTime } from '@fairlead/domain/common/primitives';
import type { Queryable } from '../../db/database';
import { parseTimestamp } from '../../imports/tolerantSchemas';
import { findLocations } from '../../locations/queries';
import { convertWallClockToEpochMs, formatZonedTime } from '../../time/zonedTime';
import type { DcsaEvent } from './dcsaEventSchema';
import { readLocode } from './eventDetails';

export type TimeZoneFinder = (locode: string) => Promise<string | undefined>;

/** Queries each location once, so one finder serves one payload. */
export function createTimeZoneFinder(db: Queryable): TimeZoneFinder {
  const timeZones = new Map<string, string | undefined>();
  return async (locode) => {
    if (!timeZones.has(locode)) {
      const locations = await findLocations(db, [locode]);
      timeZones.set(locode, locations.get(locode)?.timeZone ?? undefined);
    }
    return timeZones.get(locode);
  };
}

/**
 * Reads an `eventDateTime` that has no UTC offset. DCSA defines the field as local time, so it is
 * ambiguous, and gives undefined, only where the location's time zone is unknown.
 */
export async function readLocalEventTime(
  event: DcsaEvent,
  findTimeZone: TimeZoneFinder,
): Promise<OffsetTime | undefined> {
  const wallClockTime = parseTimestamp(`${event.eventDateTime}Z`);
  const locode = readLocode(event);
  if (!wallClockTime || !locode) return undefined;
  const timeZone = await findTimeZone(locode);
  if (!timeZone) return undefined;
  return formatZonedTime(convertWallClockToEpochMs(Date.parse(wallClockTime), timeZone), timeZone);
}
