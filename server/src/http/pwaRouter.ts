import { existsSync } from 'node:fs';
import type { ServerResponse } from 'node:http';
import path from 'node:path';
import { Router } from 'express';
import expressStaticGzip from 'express-static-gzip';

const CONTENT_HASH_PATTERN = /[.-][0-9a-f]{32}\b/;

function setCacheControl(response: ServerResponse, filePath: string): void {
  const isImmutable = CONTENT_HASH_PATTERN.test(path.basename(filePath));
  response.setHeader('Cache-Control', isImmutable ? 'max-age=31536000, immutable' : 'no-cache');
}

/** Serves the web export when it has been built. A path that is no asset is a screen of the app. */
export function createPwaRouter(pwaDirectory: string): Router {
  const router = Router();
  if (!existsSync(path.join(pwaDirectory, 'index.html'))) return router;

  router.use(
    expressStaticGzip(pwaDirectory, {
      enableBrotli: true,
      orderPreference: ['br'],
      // iOS and Android verify shared links against the files in /.well-known.
      serveStatic: { dotfiles: 'allow', setHeaders: setCacheControl },
    }),
  );
  router.use(['/_expo', '/assets', '/.well-known'], (_request, response) =>
    response.sendStatus(404),
  );
  router.get('/{*screenPath}', (_request, response) => {
    response.set('Cache-Control', 'no-cache').sendFile('index.html', { root: pwaDirectory });
  });
  return router;
}
