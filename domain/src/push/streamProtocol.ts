import { z } from 'zod';
import { pushDeviceSchema, pushMessageSchema } from './pushMessage';

/** Relative to `/api`. It answers with server-sent events, so it is not an `Endpoint`. */
export const STREAM_PATH = '/push/stream';
export const HEARTBEAT_INTERVAL_MS = 20_000;

/** The watched shipments and the open ones. 40 ids fit the server's URL length limit. */
export const MAX_STREAM_SHIPMENTS = 40;

export const streamInputSchema = pushDeviceSchema.extend({
  shipmentIds: z
    .string()
    .default('')
    .transform((text) => text.split(',').filter(Boolean))
    .pipe(z.array(z.string().uuid().toLowerCase()).max(MAX_STREAM_SHIPMENTS)),
});

/** The JSON data of one event. Every stream starts with a `news` event. */
export const streamEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('news'), message: pushMessageSchema }),
  z.object({ type: z.literal('shipments'), shipmentIds: z.array(z.string()) }),
]);
export type StreamEvent = z.infer<typeof streamEventSchema>;
