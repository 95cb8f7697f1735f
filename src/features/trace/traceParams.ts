import { detectReferenceType, normalizeReference } from '@fairlead/domain/shipments/reference';
import { referenceTypeSchema } from '@fairlead/domain/shipments/shipment';
import { z } from 'zod';
import type { TraceLookup } from './useTrace';

const traceParamsSchema = z.object({
  reference: z.string().transform(normalizeReference).catch(''),
  refType: z.string().toUpperCase().pipe(referenceTypeSchema).optional().catch(undefined),
  shipmentId: z.string().uuid().optional().catch(undefined),
});

/** `params` can come from a link. An unknown `refType` is detected from the reference. */
export function parseTraceParams(params: object): TraceLookup {
  const { reference, refType, shipmentId } = traceParamsSchema.parse(params);
  return { reference, refType: refType ?? detectReferenceType(reference), shipmentId };
}
