import { z } from 'zod';
import { offsetTimeSchema } from '../common/primitives';
import { transportModeSchema } from '../common/transportMode';

const legSchema = z.object({
  from: z.string().describe('Location code'),
  fromName: z.string(),
  to: z.string().describe('Location code'),
  toName: z.string(),
  mode: transportModeSchema.optional().catch(undefined),
  vessel: z.string().optional(),
  voyage: z.string().optional(),
  serviceCode: z.string().optional(),
  serviceName: z.string().optional(),
  depart: offsetTimeSchema,
  arrive: offsetTimeSchema,
});
export type Leg = z.infer<typeof legSchema>;

const cutOffsSchema = z.object({
  documentation: offsetTimeSchema.optional(),
  vgm: offsetTimeSchema.optional(),
  gateIn: offsetTimeSchema.optional(),
});
export type CutOffs = z.infer<typeof cutOffsSchema>;

export const routingSchema = z.object({
  departure: offsetTimeSchema,
  arrival: offsetTimeSchema,
  transitDays: z.number().int().describe('Elapsed time, rounded up'),
  transshipments: z.number().int().describe('Vessel-to-vessel changes'),
  score: z.number().describe('Lower is better'),
  legs: z.array(legSchema).min(1),
  cutOffs: cutOffsSchema.describe('At the port of loading, where the carrier has set them'),
});
export type Routing = z.infer<typeof routingSchema>;
