import { routesEndpoint } from '@fairlead/domain/routes/routeEndpoints';
import { Router } from 'express';
import type { RouterFactory } from '../context';
import { createLiveSnapshot } from '../db/liveSnapshot';
import { sendCompressedJson } from '../http/gzipJson';
import { HttpProblem } from '../http/problem';
import { locations } from '../locations/tables';
import { createImageCache } from './image/imageCache';
import { loadRoutes } from './queries';
import { buildRouteCatalog } from './routeCatalog';
import { routePorts, routes } from './tables';

export const createRoutesRouter: RouterFactory = async (context) => {
  const catalog = await createLiveSnapshot(context, [routes, routePorts, locations], async () =>
    buildRouteCatalog(await loadRoutes(context.db)),
  );
  const images = createImageCache();

  const router = Router();
  router.get(routesEndpoint.path, (request, response) => {
    sendCompressedJson(request, response, catalog.current.compressedRoutes);
  });
  router.get('/routes/images/:fileName', async ({ params: { fileName } }, response) => {
    const spec = catalog.current.imageSpecs.get(fileName);
    if (!spec) throw new HttpProblem(404, 'No route has this image. GET /routes lists the URLs.');
    const png = await images.fetch(fileName, { context: spec });
    response.type('png').set('Cache-Control', 'public, max-age=31536000, immutable').send(png);
  });
  return router;
};
