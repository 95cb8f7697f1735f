import { HEARTBEAT_INTERVAL_MS, streamInputSchema } from '@fairlead/domain/push/streamProtocol';
import type { RequestHandler } from 'express';
import type { ServerContext } from '../context';
import { watchTables } from '../db/liveSnapshot';
import { parseInput } from '../http/endpoints';
import { HttpProblem } from '../http/problem';
import { newsArticles } from '../news/tables';
import { SHIPMENTS_CHANGED_CHANNEL } from '../tracking/changeNotifications';
import { DeviceStream } from './deviceStream';
import { NewsBroadcaster } from './newsBroadcaster';
import { readCatchUpMessage } from './pushMessages';
import { StreamRegistry } from './streamRegistry';

async function forwardShipmentChanges(
  { changes }: ServerContext,
  registry: StreamRegistry,
): Promise<void> {
  // Notifications sent while the listener was disconnected are lost, so any shipment may be stale.
  changes.onReconnect(() => {
    for (const stream of registry.listStreams()) stream.sendShipmentChanges(stream.shipmentIds);
  });
  await changes.subscribe(SHIPMENTS_CHANGED_CHANNEL, (payload) =>
    registry.broadcastShipmentChanges(payload.split(',')),
  );
}

function keepStreamsAlive({ shutdownSignal }: ServerContext, registry: StreamRegistry): void {
  const heartbeatTimer = setInterval(() => {
    for (const stream of registry.listStreams()) stream.sendHeartbeat();
  }, HEARTBEAT_INTERVAL_MS).unref();
  shutdownSignal.addEventListener('abort', () => {
    clearInterval(heartbeatTimer);
    for (const stream of registry.listStreams()) stream.end();
  });
}

export async function createStreamHandler(context: ServerContext): Promise<RequestHandler> {
  const registry = new StreamRegistry();
  const broadcaster = new NewsBroadcaster(context, registry);
  keepStreamsAlive(context, registry);
  await forwardShipmentChanges(context, registry);
  await watchTables(context, [newsArticles], () => void broadcaster.requestBroadcast());
  // Existing articles are numbered before a new device can connect and take them for news.
  await broadcaster.requestBroadcast();

  return async (request, response) => {
    const { shipmentIds, ...device } = parseInput(streamInputSchema, request.query);
    const catchUpMessage = await readCatchUpMessage(context.db, device);
    if (response.closed) return;
    if (context.shutdownSignal.aborted) throw new HttpProblem(503, 'The server is stopping.', 1);

    const stream = new DeviceStream(response, device.deviceId, shipmentIds);
    stream.sendNews(catchUpMessage);
    registry.addStream(stream);
    response.once('close', () => registry.removeStream(stream));
    if (broadcaster.isBehind(stream)) void broadcaster.requestBroadcast();
  };
}
