import { randomBytes } from 'node:crypto';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { OperatorError, registerShutdownHandler, runCommand } from '../server/src/command';
import { listenOnPort, type RunningServer } from '../server/src/server';
import { parseSettings, type Settings } from '../server/src/settings';
import { formatDemoBanner, formatFakeApiBanner, type DevPorts } from './banner';
import { DEV_DATABASE_URL } from './databaseServer';
import { startDemoServer } from './demoServer';
import { startExpo, waitForExpo } from './expoProcess';
import { startFaultyServer, startFixtureServer } from './fakeApi/fakeServers';
import { createPortalListener } from './portal/portal';

const USAGE = 'Usage: npm run dev -- [--fake-api fixtures|delay|refuse] [--local-push]';
const DEFAULT_APP_PORT = 8081;

const optionsSchema = z.object({
  fakeApi: z.enum(['fixtures', 'delay', 'refuse']).optional(),
  hasLocalPush: z.boolean().default(false),
});
type DevOptions = z.infer<typeof optionsSchema>;

function parseOptions(): DevOptions {
  try {
    const { values } = parseArgs({
      options: { 'fake-api': { type: 'string' }, 'local-push': { type: 'boolean' } },
    });
    return optionsSchema.parse({ fakeApi: values['fake-api'], hasLocalPush: values['local-push'] });
  } catch {
    throw new OperatorError(USAGE);
  }
}

function startApi({ fakeApi }: DevOptions, settings: Settings): Promise<RunningServer> {
  if (!fakeApi) return startDemoServer(settings);
  const options = { port: settings.PORT };
  return fakeApi === 'fixtures' ? startFixtureServer(options) : startFaultyServer(fakeApi, options);
}

runCommand(async () => {
  const options = parseOptions();
  // The server is open to the local network, so the default secret is not a fixed one.
  const feedSecret = String(process.env.FEED_SECRET || randomBytes(32).toString('base64'));
  const settings = parseSettings({
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: DEV_DATABASE_URL,
    FEED_SECRET: feedSecret,
  });
  const ports: DevPorts = {
    app: Number(process.env.RCT_METRO_PORT || DEFAULT_APP_PORT),
    api: settings.PORT,
    portal: settings.PORT + 1,
  };

  // The portal is first, so that a second `npm run dev` fails before it seeds the database.
  const portal = await listenOnPort(createPortalListener(), ports.portal);
  const api = await startApi(options, settings);
  const expo = await startExpo(ports.app, {
    EXPO_PUBLIC_DEV_API_PORT: String(ports.api),
    EXPO_PUBLIC_DEV_PORTAL_PORT: String(ports.portal),
    EXPO_PUBLIC_DEV_LOCAL_PUSH: String(options.hasLocalPush),
  });
  registerShutdownHandler(expo.stop);

  const banner = options.fakeApi
    ? formatFakeApiBanner(ports, options.fakeApi)
    : formatDemoBanner(ports, feedSecret);
  void waitForExpo(ports.app).then(() => console.log(banner));

  process.exitCode = await expo.waitForExit();
  await Promise.all([api.close(), portal.close()]);
});
