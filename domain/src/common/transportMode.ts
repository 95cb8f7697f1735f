import { z } from 'zod';

export const transportModeSchema = z.enum(['VESSEL', 'BARGE', 'RAIL', 'TRUCK']);
export type TransportMode = z.infer<typeof transportModeSchema>;
