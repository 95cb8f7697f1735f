import { closeDatabase, openDatabase } from '../server/src/db/database';
import { FEATURE_ROUTERS } from '../server/src/featureRouters';
import { createLogger } from '../server/src/logger';
import { startServer, type RunningServer } from '../server/src/server';
import type { Settings } from '../server/src/settings';
import { createCrossOriginRouter } from './crossOriginRouter';
import { seedDemoCarrier } from './demo/demoCarrier';
import { runDemoFeeds } from './demo/feeds/feeds';
import { prepareDevDatabase } from './devDatabase';

/** The real server on the development database, with the demo carrier feeding it. */
export async function startDemoServer(settings: Settings): Promise<RunningServer> {
  await prepareDevDatabase(settings.DATABASE_URL);
  const db = await openDatabase(settings.DATABASE_URL);
  const seededAt = new Date();
  await seedDemoCarrier(db, seededAt);

  const routers = [createCrossOriginRouter, ...FEATURE_ROUTERS];
  const server = await startServer(settings, createLogger(settings.LOG_LEVEL), routers);
  const shutdown = new AbortController();
  const feeds = runDemoFeeds(db, seededAt, shutdown.signal);

  return {
    port: server.port,
    close: async () => {
      shutdown.abort();
      await Promise.all([feeds, server.close()]);
      await closeDatabase(db);
    },
  };
}
