import compression from 'compression';
import express, { Router, type Express } from 'express';
import type { RouterFactory, ServerContext } from './context';
import { createDatabaseUnavailableProblem, createErrorHandler, HttpProblem } from './http/problem';
import { createPwaRouter } from './http/pwaRouter';
import { createRateLimiter, limitUrlLength, MAX_JSON_BODY_BYTES } from './http/requestLimits';
import { createRequestLogger } from './http/requestLogger';
import { createSecurityHeaders } from './http/securityHeaders';
import { createFeedRouter } from './imports/feedRouter';

async function createApiRouter(context: ServerContext, routers: RouterFactory[]): Promise<Router> {
  const api = Router();
  api.use((_request, response, next) => {
    // A phone's HTTP cache would keep traces after "Delete all local data".
    response.set('Cache-Control', 'no-store');
    // In-memory data cannot be trusted while change notifications are being missed.
    if (!context.changes.isConnected) throw createDatabaseUnavailableProblem();
    next();
  });
  api.use(limitUrlLength, createRateLimiter(context.settings.REQUESTS_PER_MINUTE));
  api.get('/health', (_request, response) => response.json({ status: 'ok' }));
  api.use('/feeds', createFeedRouter(context));
  api.use(express.json({ limit: MAX_JSON_BODY_BYTES }));
  for (const createRouter of routers) api.use(await createRouter(context));
  api.use((request) => {
    throw new HttpProblem(404, `There is no endpoint ${request.method} /api${request.path}.`);
  });
  return api;
}

export async function createApp(
  context: ServerContext,
  routers: RouterFactory[],
): Promise<Express> {
  const { settings, logger } = context;
  const app = express();
  app.set('trust proxy', settings.TRUSTED_PROXY_COUNT);
  app.set('etag', false);
  app.use(
    createRequestLogger(logger),
    createSecurityHeaders(settings.PWA_DIRECTORY),
    compression(),
  );
  app.use('/api', await createApiRouter(context, routers));
  app.use(createPwaRouter(settings.PWA_DIRECTORY));
  app.use(createErrorHandler(logger));
  return app;
}
