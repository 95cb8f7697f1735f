import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import { createApp } from './app';
import { OperatorError } from './command';
import type { RouterFactory } from './context';
import { ChangeListener } from './db/changeListener';
import { closeDatabase, openDatabase } from './db/database';
import type { Settings } from './settings';

const SHUTDOWN_TIMEOUT_MS = 10_000;

export interface RunningServer {
  port: number;
  /** Resolves when the requests in progress have been answered. */
  close: () => Promise<void>;
}

async function drainConnections(server: Server): Promise<void> {
  const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  // A keep-alive connection that is busy now has to close after its response.
  server.keepAliveTimeout = 1;
  await new Promise((resolve) => server.close(resolve));
  clearTimeout(timeout);
}

export async function listenOnPort(app: RequestListener, port: number): Promise<RunningServer> {
  const server = createServer(app).listen(port);
  await once(server, 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    throw new OperatorError(`Cannot listen on port ${port} (${code}). Set PORT to a free one.`);
  });
  return { port: (server.address() as AddressInfo).port, close: () => drainConnections(server) };
}

export async function startServer(
  settings: Settings,
  logger: Logger,
  routers: RouterFactory[],
): Promise<RunningServer> {
  const db = await openDatabase(settings.DATABASE_URL);
  const changes = new ChangeListener(settings.DATABASE_URL, logger, () =>
    db.$client.destroyConnections(),
  );
  await changes.connect();
  const shutdown = new AbortController();
  const context = { db, changes, settings, logger, shutdownSignal: shutdown.signal };
  const httpServer = await listenOnPort(await createApp(context, routers), settings.PORT);

  return {
    port: httpServer.port,
    close: async () => {
      shutdown.abort();
      await httpServer.close();
      await Promise.all([changes.close(), closeDatabase(db)]);
    },
  };
}
