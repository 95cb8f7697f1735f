import type { Office } from '@fairlead/domain/offices/office';
import { officesEndpoint } from '@fairlead/domain/offices/officeEndpoints';
import { Router } from 'express';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { addEndpoint } from '../http/endpoints';
import { getCountryName } from '../locations/countryNames';
import { offices } from './tables';

async function listOffices(db: Database): Promise<Office[]> {
  const rows = await db.select().from(offices).orderBy(offices.name);
  return rows.map((row) => ({
    ...row,
    id: String(row.id),
    countryName: getCountryName(row.country),
  }));
}

export function createOfficesRouter({ db }: ServerContext): Router {
  const router = Router();
  addEndpoint(router, officesEndpoint, () => listOffices(db));
  return router;
}
