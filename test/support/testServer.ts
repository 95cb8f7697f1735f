import { createHmac, randomBytes } from 'node:crypto';
import type { RouterFactory } from '../../server/src/context';
import { createLogger } from '../../server/src/logger';
import { startServer } from '../../server/src/server';
import { parseSettings } from '../../server/src/settings';

export const TEST_FEED_SECRET = randomBytes(32).toString('base64');

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

export function signFeedBody(body: string) {
  const digest = createHmac('sha256', Buffer.from(TEST_FEED_SECRET, 'base64')).update(body);
  return `sha256=${digest.digest('hex')}`;
}

/** Paths are relative to `/api`. `body` is the parsed JSON, or undefined when the body is empty. */
export function createTestClient(origin: string) {
  async function sendRequest(path: string, init?: RequestInit) {
    const response = await fetch(`${origin}/api${path}`, init);
    const text = await response.text();
    return {
      status: response.status,
      headers: response.headers,
      body: text ? JSON.parse(text) : undefined,
    };
  }

  return {
    origin,
    sendRequest,
    getJson: (path: string) => sendRequest(path),
    sendJson: (method: string, path: string, body: unknown) =>
      sendRequest(path, {
        method,
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
      }),
    postFeed: (kind: 'events' | 'schedules', payload: unknown) => {
      const body = JSON.stringify(payload);
      const headers = { 'Notification-Signature': signFeedBody(body) };
      return sendRequest(`/feeds/${kind}`, { method: 'POST', headers, body });
    },
  };
}

/** The production server in this process, on a free port. `logLines` collects what it logs. */
export async function startTestServer(
  databaseUrl: string,
  routers: RouterFactory[],
  environment: Record<string, string> = {},
) {
  const settings = parseSettings({
    DATABASE_URL: databaseUrl,
    PORT: '0',
    FEED_SECRET: TEST_FEED_SECRET,
    ...environment,
  });
  const logLines: string[] = [];
  const logger = createLogger(settings.LOG_LEVEL, { write: (line) => logLines.push(line) });
  const { port, close } = await startServer(settings, logger, routers);
  return { ...createTestClient(`http://127.0.0.1:${port}`), port, logLines, close };
}
