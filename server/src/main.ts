import { registerShutdownHandler, runCommand } from './command';
import { FEATURE_ROUTERS } from './featureRouters';
import { createLogger } from './logger';
import { startServer } from './server';
import { parseSettings } from './settings';

runCommand(async () => {
  const settings = parseSettings(process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  const server = await startServer(settings, logger, FEATURE_ROUTERS);
  registerShutdownHandler(server.close);
  logger.info({ port: server.port }, 'Listening');
});
