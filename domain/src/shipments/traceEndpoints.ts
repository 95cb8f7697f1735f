import { z } from 'zod';
import { defineEndpoint } from '../common/endpoint';
import { referenceTypeSchema, shipmentSchema } from './shipment';

export const MAX_WATCHED_SHIPMENTS = 30;
const MAX_TYPED_REFERENCE_LENGTH = 64;

const referenceLookupSchema = z.object({
  ref: z.string().max(MAX_TYPED_REFERENCE_LENGTH),
  type: referenceTypeSchema.optional().describe('Detected from the format when omitted'),
});

const shipmentLookupSchema = z.union([z.object({ id: z.string().uuid() }), referenceLookupSchema]);
export type ShipmentLookup = z.infer<typeof shipmentLookupSchema>;

export const traceEndpoint = defineEndpoint({
  method: 'get',
  path: '/trace',
  summary: 'Trace one shipment by B/L, booking or container number',
  input: referenceLookupSchema,
  output: shipmentSchema,
});

export const traceBatchEndpoint = defineEndpoint({
  method: 'post',
  path: '/trace/batch',
  summary: 'Trace several shipments by id or reference',
  input: z.object({ lookups: z.array(shipmentLookupSchema).max(MAX_WATCHED_SHIPMENTS) }),
  output: z.array(shipmentSchema.nullable()).describe('In lookup order; null where none is found'),
});
