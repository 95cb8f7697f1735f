import { z } from 'zod';
import { InvalidPayloadError } from '../../imports/importer';
import {
  createTolerantObjectSchema,
  timestampSchema,
  upperCaseCodeSchema,
} from '../../imports/tolerantSchemas';
import type { vesselCalls } from '../tables';

const CANCELLED_STATUS_CODES = ['OMIT', 'BLNK'];
/** OVS reserves this voyage number for "not known". */
const UNKNOWN_VOYAGE = '9999R';

const voyageSchema = z
  .string()
  .transform((voyage) => (voyage === UNKNOWN_VOYAGE ? undefined : voyage));

const callTimeSchema = createTolerantObjectSchema({
  eventTypeCode: upperCaseCodeSchema.pipe(z.enum(['ARRI', 'DEPA'])),
  // Other DCSA standards add REQ, a requested time, which is no part of a timetable.
  eventClassifierCode: upperCaseCodeSchema.pipe(z.enum(['PLN', 'EST', 'ACT', 'REQ'])),
  eventDateTime: timestampSchema
    .pipe(
      z.coerce
        .date()
        .refine((time) => time.toISOString().startsWith('20'), 'Expected a year from 2000 to 2099'),
    )
    .optional(),
});

const callSchema = createTolerantObjectSchema({
  transportCallReference: z.string(),
  carrierImportVoyageNumber: voyageSchema.optional(),
  carrierExportVoyageNumber: voyageSchema.optional(),
  location: createTolerantObjectSchema({
    UNLocationCode: upperCaseCodeSchema.optional(),
  }).optional(),
  statusCode: upperCaseCodeSchema.optional(),
  statusCodes: z.array(upperCaseCodeSchema.trim()).default([]),
  timestamps: z.array(callTimeSchema).default([]),
});

const vesselSchema = createTolerantObjectSchema({
  vesselIMONumber: z.string().optional(),
  MMSINumber: z.string().optional(),
  vesselName: z.string().optional(),
  isDummyVessel: z.unknown(),
  transportCalls: z.array(z.unknown()).default([]),
});

const serviceSchema = createTolerantObjectSchema({
  carrierServiceCode: z.string(),
  carrierServiceName: z.string().optional(),
  vesselSchedules: z.array(vesselSchema).default([]),
});

type OvsCall = z.infer<typeof callSchema>;
type OvsVessel = z.infer<typeof vesselSchema>;
type OvsService = z.infer<typeof serviceSchema>;

/** What a payload says about one call. A value that it leaves out is undefined. */
export type CallValues = Omit<typeof vesselCalls.$inferInsert, 'portCode'> & { portCode?: string };

export type ParsedCall = { path: string } & (
  { values: CallValues; problem?: undefined } | { values?: undefined; problem: string }
);

function describeFirstIssue({ issues: [issue] }: z.ZodError): string {
  return [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ');
}

function getVesselId(vessel: OvsVessel): string | undefined {
  const number = vessel.vesselIMONumber ?? vessel.MMSINumber;
  const name = vessel.vesselName?.toUpperCase();
  // Dummy vessels often share a placeholder number, so OVS identifies them by name.
  return vessel.isDummyVessel === true ? (name ?? number) : (number ?? name);
}

function findTime(call: OvsCall, typeCode: string, classifierCode: string): Date | undefined {
  return call.timestamps.findLast(
    (time) => time.eventTypeCode === typeCode && time.eventClassifierCode === classifierCode,
  )?.eventDateTime;
}

function parseCall(
  service: OvsService,
  vessel: OvsVessel,
  input: unknown,
  path: string,
): ParsedCall {
  const vesselId = getVesselId(vessel);
  if (!vesselId) return { path, problem: 'its vessel has no IMO number, MMSI or name' };
  const { data: call, error } = callSchema.safeParse(input);
  if (error) return { path, problem: describeFirstIssue(error) };

  const statusCodes = call.statusCodes.length > 0 ? call.statusCodes : [call.statusCode];
  const values = {
    reference: call.transportCallReference,
    vesselId,
    vesselName: vessel.vesselName,
    serviceCode: service.carrierServiceCode,
    serviceName: service.carrierServiceName,
    importVoyage: call.carrierImportVoyageNumber,
    exportVoyage: call.carrierExportVoyageNumber,
    portCode: call.location?.UNLocationCode?.replaceAll(' ', ''),
    isCancelled: CANCELLED_STATUS_CODES.some((code) => statusCodes.includes(code)),
    plannedArrival: findTime(call, 'ARRI', 'PLN'),
    estimatedArrival: findTime(call, 'ARRI', 'EST'),
    actualArrival: findTime(call, 'ARRI', 'ACT'),
    plannedDeparture: findTime(call, 'DEPA', 'PLN'),
    estimatedDeparture: findTime(call, 'DEPA', 'EST'),
    actualDeparture: findTime(call, 'DEPA', 'ACT'),
  };
  return { path, values };
}

/** Yields the calls of a DCSA OVS 3.0 payload: a list of service schedules, or a single one. */
export function* parseSchedules(payload: unknown): Generator<ParsedCall> {
  const { data: services, error } = z.array(serviceSchema).safeParse([payload].flat());
  if (error) {
    throw new InvalidPayloadError(`Expected DCSA OVS 3.0 schedules. ${describeFirstIssue(error)}`);
  }
  for (const [serviceIndex, service] of services.entries()) {
    for (const [vesselIndex, vessel] of service.vesselSchedules.entries()) {
      for (const [callIndex, input] of vessel.transportCalls.entries()) {
        const path = `${serviceIndex}.vesselSchedules.${vesselIndex}.transportCalls.${callIndex}`;
        yield parseCall(service, vessel, input, path);
      }
    }
  }
}
