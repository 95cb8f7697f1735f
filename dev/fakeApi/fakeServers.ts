import express, { type RequestHandler } from 'express';
import { createErrorHandler, HttpProblem } from '../../server/src/http/problem';
import { createPwaRouter } from '../../server/src/http/pwaRouter';
import { createLogger } from '../../server/src/logger';
import { listenOnPort, type RunningServer } from '../../server/src/server';
import { createCrossOriginRouter } from '../crossOriginRouter';
import { createFixtureRouter } from './fixtureRouter';

/** Longer than the app's request timeout. */
const RESPONSE_DELAY_MS = 15_000;

type Fault = 'delay' | 'refuse' | 'none';

interface FakeServerOptions {
  /** A free port is used when omitted. */
  port?: number;
  /** A web export to serve too, since the production PWA calls the API on its own origin. */
  pwaDirectory?: string;
}

interface FakeServer extends RunningServer {
  origin: string;
}

interface FaultyServer extends FakeServer {
  /** Applies to the requests that arrive from now on. */
  setFault: (fault: Fault) => void;
}

async function startFakeServer(
  apiHandlers: RequestHandler[],
  { port = 0, pwaDirectory }: FakeServerOptions,
): Promise<FakeServer> {
  const app = express().use('/api', createCrossOriginRouter(), ...apiHandlers);
  if (pwaDirectory) app.use(createPwaRouter(pwaDirectory));
  app.use(createErrorHandler(createLogger('error')));
  const server = await listenOnPort(app, port);
  return { ...server, origin: `http://127.0.0.1:${server.port}` };
}

/** Answers from the files in fixtures/, with no database. */
export function startFixtureServer(options: FakeServerOptions = {}): Promise<FakeServer> {
  return startFakeServer([createFixtureRouter()], options);
}

/** The fixture server, but it delays every response or refuses every request with 503. */
export async function startFaultyServer(
  initialFault: Fault,
  options: FakeServerOptions = {},
): Promise<FaultyServer> {
  let currentFault = initialFault;

  const injectFault: RequestHandler = (_request, response, next) => {
    if (currentFault === 'refuse') throw new HttpProblem(503, 'The fake server refuses requests.');
    const timer = setTimeout(next, currentFault === 'delay' ? RESPONSE_DELAY_MS : 0);
    response.on('close', () => clearTimeout(timer));
  };

  return {
    ...(await startFakeServer([injectFault, createFixtureRouter()], options)),
    setFault: (fault) => {
      currentFault = fault;
    },
  };
}
