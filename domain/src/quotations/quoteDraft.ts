import { z } from 'zod';
import { containerTypeSchema } from '../common/containerType';
import { localDateSchema } from '../common/primitives';
import { locationSchema } from '../locations/location';

/** The stored shape. It omits the form's rules, so that a draft outlives its ready date. */
export const quoteDraftSchema = z.object({
  id: z.string(),
  origin: locationSchema,
  destination: locationSchema,
  containerType: containerTypeSchema,
  quantity: z.number().int(),
  readyDate: localDateSchema,
  commodity: z.string(),
  temperatureC: z.number().optional(),
  createdAt: z.string().datetime(),
  handedOffAt: z.string().datetime().optional(),
});
export type QuoteDraft = z.infer<typeof quoteDraftSchema>;

export type QuoteRequest = Omit<QuoteDraft, 'id' | 'createdAt' | 'handedOffAt'>;
