import { DAY_MS } from '@fairlead/domain/common/calendar';
import {
  catchUpEndpoint,
  deleteDeviceEndpoint,
  setSubscriptionEndpoint,
} from '@fairlead/domain/push/pushEndpoints';
import { STREAM_PATH } from '@fairlead/domain/push/streamProtocol';
import { Router } from 'express';
import type { RouterFactory, ServerContext } from '../context';
import { addEndpoint } from '../http/endpoints';
import { readCatchUpMessage } from './pushMessages';
import { deleteDevice, deleteExpiredDevices, setSubscription } from './queries';
import { createStreamHandler } from './streamHandler';
import { createStreamLimiter } from './streamLimiter';

async function startDeviceCleanup({ db, logger, shutdownSignal }: ServerContext): Promise<void> {
  const runCleanup = (): Promise<void> =>
    deleteExpiredDevices(db).catch((error: unknown) => {
      logger.error({ err: error }, 'Device cleanup failed');
    });
  const timer = setInterval(() => void runCleanup(), DAY_MS).unref();
  shutdownSignal.addEventListener('abort', () => clearInterval(timer));
  await runCleanup();
}

export const createPushRouter: RouterFactory = async (context) => {
  const { db, settings } = context;
  await startDeviceCleanup(context);

  const router = Router();
  addEndpoint(router, setSubscriptionEndpoint, (subscription) => setSubscription(db, subscription));
  addEndpoint(router, deleteDeviceEndpoint, ({ deviceId }) => deleteDevice(db, deviceId));
  addEndpoint(router, catchUpEndpoint, (device) => readCatchUpMessage(db, device));
  router.get(STREAM_PATH, createStreamLimiter(settings), await createStreamHandler(context));
  return router;
};
