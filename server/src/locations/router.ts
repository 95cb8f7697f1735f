import { locationsEndpoint } from '@fairlead/domain/locations/locationEndpoints';
import { Router } from 'express';
import type { RouterFactory } from '../context';
import { addEndpoint } from '../http/endpoints';
import { createLiveIndex } from './search/liveIndex';
import { searchLocations } from './search/searchLocations';
import { createLiveServedLocations } from './search/servedLocations';

export const createLocationsRouter: RouterFactory = async (context) => {
  const index = await createLiveIndex(context);
  const servedLocations = await createLiveServedLocations(context);
  const router = Router();
  addEndpoint(router, locationsEndpoint, ({ q, kind }) =>
    searchLocations(index.current, servedLocations.current, q, kind),
  );
  return router;
};
