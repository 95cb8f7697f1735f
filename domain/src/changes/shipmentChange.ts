import { z } from 'zod';
import { offsetTimeSchema } from '../common/primitives';

export const shipmentChangeSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('ETA_MOVED'),
    location: z.string(),
    eta: offsetTimeSchema,
    previousEta: offsetTimeSchema,
    firstSeenEta: offsetTimeSchema,
  }),
  z.object({
    kind: z.literal('VESSEL_ROLLED'),
    location: z.string(),
    vessel: z.string(),
    previousVessel: z.string(),
  }),
  z.object({
    kind: z.literal('MILESTONE_REACHED'),
    location: z.string(),
    description: z.string(),
    time: offsetTimeSchema,
    reachedCount: z.number(),
    containerCount: z.number(),
  }),
]);
export type ShipmentChange = z.infer<typeof shipmentChangeSchema>;
