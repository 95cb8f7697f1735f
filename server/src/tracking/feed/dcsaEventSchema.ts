import { z } from 'zod';
import { createNormalizer, upperCaseCodeSchema } from '../../imports/tolerantSchemas';

const textSchema = z.string().optional();
const codeSchema = upperCaseCodeSchema.optional();

const locationSchema = z.object({
  UNLocationCode: codeSchema,
  locationName: textSchema,
  facilityTypeCode: codeSchema,
  address: z.object({ city: textSchema }).optional(),
});

const transportCallSchema = z.object({
  UNLocationCode: codeSchema,
  facilityTypeCode: codeSchema,
  modeOfTransport: codeSchema,
  exportVoyageNumber: textSchema,
  importVoyageNumber: textSchema,
  carrierVoyageNumber: textSchema,
  location: locationSchema.optional(),
  vessel: z
    .object({
      vesselIMONumber: textSchema,
      vesselName: textSchema,
    })
    .optional(),
});

/** The part of a DCSA Track & Trace 2.2 event that Fairlead uses. */
const dcsaEventSchema = z.object({
  eventClassifierCode: upperCaseCodeSchema.pipe(
    z.enum(['ACT', 'EST', 'PLN'], { message: 'Expected ACT, EST or PLN' }),
  ),
  eventDateTime: z.string(),
  eventCreatedDateTime: textSchema,
  equipmentEventTypeCode: codeSchema,
  transportEventTypeCode: codeSchema,
  shipmentEventTypeCode: codeSchema,
  description: textSchema,
  equipmentReference: textSchema,
  ISOEquipmentCode: codeSchema,
  emptyIndicatorCode: codeSchema,
  facilityTypeCode: codeSchema,
  documentTypeCode: codeSchema,
  documentID: textSchema,
  eventLocation: locationSchema.optional(),
  transportCall: transportCallSchema.optional(),
  documentReferences: z
    .array(z.object({ documentReferenceType: codeSchema, documentReferenceValue: textSchema }))
    .optional(),
  references: z
    .array(z.object({ referenceType: codeSchema, referenceValue: textSchema }))
    .optional(),
});
export type DcsaEvent = z.infer<typeof dcsaEventSchema>;

const normalizeEvent = createNormalizer(dcsaEventSchema);

/** The schema has no preprocess or transform step, since each costs kilobytes of memory per event. */
export function parseDcsaEvent(item: unknown): z.SafeParseReturnType<unknown, DcsaEvent> {
  return dcsaEventSchema.safeParse(normalizeEvent(item));
}
