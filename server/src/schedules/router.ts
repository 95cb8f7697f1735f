import { scheduleEndpoint } from '@fairlead/domain/schedules/scheduleEndpoints';
import { Router } from 'express';
import type { RouterFactory } from '../context';
import type { Database } from '../db/database';
import { createLiveSnapshot } from '../db/liveSnapshot';
import { addEndpoint } from '../http/endpoints';
import { HttpProblem } from '../http/problem';
import { findLocations, listServedLocations } from '../locations/queries';
import { locations } from '../locations/tables';
import { findRoutings } from './search/findRoutings';
import { inlandLinks, portRules, vesselCalls } from './tables';
import { loadTimetable } from './timetable/loadTimetable';

async function assertServed(db: Database, code: string): Promise<void> {
  const [servedLocation] = await listServedLocations(db, [code]);
  if (servedLocation) return;
  const name = (await findLocations(db, [code])).get(code)?.name;
  if (!name) throw new HttpProblem(404, `There is no place with the code ${code}.`);
  // The code tells namesakes apart: a carrier may serve Shanghai as CNSHA and not as CNSGH.
  throw new HttpProblem(422, `We do not serve ${name} (${code}). Try a port or terminal nearby.`);
}

export const createScheduleRouter: RouterFactory = async (context) => {
  const { db } = context;
  const tables = [vesselCalls, inlandLinks, portRules, locations];
  const snapshot = await createLiveSnapshot(context, tables, () => loadTimetable(db));

  const router = Router();
  addEndpoint(router, scheduleEndpoint, async ({ from, to, ...period }) => {
    const timetable = snapshot.current;
    const origin = timetable.stopsByCode.get(from);
    const destination = timetable.stopsByCode.get(to);
    if (origin && destination) return findRoutings(timetable, { origin, destination, ...period });

    // A served port is missing from the timetable while its calls are unpublished or cancelled.
    await assertServed(db, from);
    await assertServed(db, to);
    return [];
  });
  return router;
};
