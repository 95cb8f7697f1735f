import { existsSync } from 'node:fs';
import path from 'node:path';
import { Router } from 'express';
import expressStaticGzip from 'express-static-gzip';

/** Serves the web export when it has been built. Every other path is a screen of the app. */
export function createPwaRouter(pwaDirectory: string): Router {
  const router = Router();
  if (!existsSync(path.join(pwaDirectory, 'index.html'))) return router;

  router.use(expressStaticGzip(pwaDirectory, { enableBrotli: true, orderPreference: ['br'] }));
  router.get('/{*screenPath}', (_request, response) => {
    response.sendFile('index.html', { root: pwaDirectory });
  });
  return router;
}
