import { scheduleEndpoint } from '@fairlead/domain/schedules/scheduleEndpoints';
import { Router } from 'express';
import type { RouterFactory } from '../context';
import type { Database } from '../db/database';
import { createLiveSnapshot } from '../db/liveSnapshot';
import { addEndpoint } from '../http/endpoints';
import { HttpProblem } from '../http/problem';
import { findLocations } from '../locations/queries';
import { locations } from '../locations/tables';
import { findRoutings } from './search/findRoutings';
import { inlandLinks, portRules, vesselCalls } from './tables';
import { loadTimetable } from './timetable/loadTimetable';

async function createNotServedProblem(db: Database, code: string): Promise<HttpProblem> {
  const location = (await findLocations(db, [code])).get(code);
  if (!location) return new HttpProblem(404, `There is no place with the code ${code}.`);
  return new HttpProblem(422, `We do not serve ${location.name}. Try a port or terminal nearby.`);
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
    if (!origin) throw await createNotServedProblem(db, from);
    if (!destination) throw await createNotServedProblem(db, to);
    return findRoutings(timetable, { origin, destination, ...period });
  });
  return router;
};
