import { z } from 'zod';
import {
  createTolerantObjectSchema,
  timestampSchema,
  upperCaseCodeSchema,
} from '../../imports/tolerantSchemas';

const MAX_REFERENCES_PER_EVENT = 25_000;

const textSchema = z.string().optional();
const codeSchema = upperCaseCodeSchema.optional();

/** Feeds converted from XML give a single reference in place of a list of one. */
function createReferenceListSchema<Item>(
  itemSchema: z.ZodType<Item, z.ZodTypeDef, unknown>,
): z.ZodType<Item[], z.ZodTypeDef, unknown> {
  return z.preprocess(
    (items) => [items].flat().filter(Boolean),
    z.array(itemSchema).max(MAX_REFERENCES_PER_EVENT),
  );
}

const locationSchema = createTolerantObjectSchema({
  UNLocationCode: codeSchema,
  locationName: textSchema,
  facilityTypeCode: codeSchema,
  address: createTolerantObjectSchema({ city: textSchema }).optional().catch(undefined),
});

const transportCallSchema = createTolerantObjectSchema({
  UNLocationCode: codeSchema,
  facilityTypeCode: codeSchema,
  modeOfTransport: codeSchema,
  exportVoyageNumber: textSchema,
  importVoyageNumber: textSchema,
  carrierVoyageNumber: textSchema,
  location: locationSchema.optional(),
  vessel: createTolerantObjectSchema({
    vesselIMONumber: textSchema,
    vesselName: textSchema,
  }).optional(),
});

/** The part of a DCSA Track & Trace 2.2 event that Fairlead uses. */
export const dcsaEventSchema = createTolerantObjectSchema({
  eventClassifierCode: upperCaseCodeSchema.pipe(
    z.enum(['ACT', 'EST', 'PLN'], { message: 'Expected ACT, EST or PLN' }),
  ),
  eventDateTime: timestampSchema,
  eventCreatedDateTime: timestampSchema.optional().catch(undefined),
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
  documentReferences: createReferenceListSchema(
    createTolerantObjectSchema({
      documentReferenceType: codeSchema,
      documentReferenceValue: textSchema,
    }),
  ),
  references: createReferenceListSchema(
    createTolerantObjectSchema({ referenceType: codeSchema, referenceValue: textSchema }),
  ),
});
export type DcsaEvent = z.infer<typeof dcsaEventSchema>;
