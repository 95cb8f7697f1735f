import { z } from 'zod';
import { offsetTimeSchema } from '../common/primitives';
import { transportModeSchema } from '../common/transportMode';

export const referenceTypeSchema = z.enum(['BL', 'BOOKING', 'CONTAINER']);
export type ReferenceType = z.infer<typeof referenceTypeSchema>;

const shipmentStatusSchema = z
  .enum([
    'BOOKED',
    'GATE_IN',
    'LOADED',
    'IN_TRANSIT',
    'TRANSSHIPMENT',
    'DISCHARGED',
    'DELIVERED',
    'UNKNOWN',
  ])
  .catch('UNKNOWN');
export type ShipmentStatus = z.infer<typeof shipmentStatusSchema>;

const shipmentLocationSchema = z.object({
  name: z.string(),
  locode: z.string().optional(),
  lat: z.number().optional(),
  lng: z.number().optional(),
});
export type ShipmentLocation = z.infer<typeof shipmentLocationSchema>;

const shipmentEventSchema = z.object({
  code: z.string().describe('DCSA event type code, such as LOAD or ARRI'),
  description: z.string(),
  location: z.string(),
  locode: z.string().optional(),
  mode: transportModeSchema.optional().catch(undefined),
  vessel: z.string().optional(),
  voyage: z.string().optional(),
  time: offsetTimeSchema,
  isActual: z.boolean(),
});
export type ShipmentEvent = z.infer<typeof shipmentEventSchema>;

/** The times that start and stop the free-time clocks at the final terminal, never at a hub. */
const importMilestonesSchema = z.object({
  terminal: shipmentLocationSchema,
  availableAt: offsetTimeSchema.describe('Discharge, or arrival at the inland terminal'),
  isForecast: z.boolean().describe('True while availableAt is an estimate'),
  gateOutAt: offsetTimeSchema.optional(),
  emptyReturnAt: offsetTimeSchema
    .optional()
    .describe('The empty return, or else the reuse of the container'),
});
export type ImportMilestones = z.infer<typeof importMilestonesSchema>;

const journeySummarySchema = z.object({
  status: shipmentStatusSchema,
  origin: shipmentLocationSchema.optional(),
  destination: shipmentLocationSchema.optional().describe('Absent while only a hub is known'),
  eta: offsetTimeSchema.optional().describe('The actual arrival once the destination is reached'),
  etaLocation: shipmentLocationSchema.optional(),
  vessel: z.string().optional().describe('The current or next vessel'),
  voyage: z.string().optional(),
  lastEvent: shipmentEventSchema.optional(),
  legsDone: z.number().int(),
  legsTotal: z.number().int(),
  deliveredAt: offsetTimeSchema.optional(),
});
export type JourneySummary = z.infer<typeof journeySummarySchema>;

const containerSchema = journeySummarySchema.extend({
  number: z.string(),
  isoType: z.string().describe('ISO 6346 size and type code, empty when unknown'),
  events: z.array(shipmentEventSchema).describe('Newest first'),
  importMilestones: importMilestonesSchema.optional(),
});
export type Container = z.infer<typeof containerSchema>;

export const shipmentSchema = journeySummarySchema.extend({
  id: z.string().describe('Random and stable; identifies one journey of one reference'),
  reference: z.string(),
  refType: referenceTypeSchema,
  containers: z.array(containerSchema),
  events: z.array(shipmentEventSchema).describe('The events of a booking with no container yet'),
});
export type Shipment = z.infer<typeof shipmentSchema>;
