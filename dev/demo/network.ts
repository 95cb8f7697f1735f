import { z } from 'zod';
import { readCsvRows } from './dataFiles';

const locationSchema = z.object({ code: z.string(), kind: z.string(), timeZone: z.string() });

const serviceSchema = z.object({
  code: z.string(),
  name: z.string(),
  tradeArea: z.string(),
  vesselPrefix: z.string(),
  /** Every service is weekly, so this is also the length of a round trip in weeks. */
  vesselCount: z.coerce.number(),
});

/** One port of a rotation. Hours count from the start of today, for this week's round trip. */
const rotationCallSchema = z.object({
  service: z.string(),
  port: z.string(),
  bound: z.enum(['N', 'E', 'S', 'W']),
  arrivalHour: z.coerce.number(),
  departureHour: z.coerce.number(),
});

/** A link runs in both directions. `weekdays` has one digit a day, from 1 for Monday. */
const inlandLinkSchema = z.object({
  inland: z.string(),
  port: z.string(),
  mode: z.enum(['BARGE', 'RAIL', 'TRUCK']),
  durationHours: z.coerce.number(),
  weekdays: z.string().transform((digits) => [...digits].map(Number)),
  departureTime: z.string(),
});

export interface DemoService extends z.infer<typeof serviceSchema> {
  rotation: z.infer<typeof rotationCallSchema>[];
}

const ROTATION_CALLS = readCsvRows('rotations.csv', rotationCallSchema);

export const DEMO_LOCATIONS = readCsvRows('locations.csv', locationSchema);

export const DEMO_INLAND_LINKS = readCsvRows('inlandLinks.csv', inlandLinkSchema);

export const DEMO_SERVICES = readCsvRows('services.csv', serviceSchema).map(
  (service): DemoService => ({
    ...service,
    rotation: ROTATION_CALLS.filter((call) => call.service === service.code),
  }),
);

export function getTimeZone(locationCode: string): string {
  const location = DEMO_LOCATIONS.find(({ code }) => code === locationCode);
  if (!location) throw new Error(`locations.csv has no row for ${locationCode}.`);
  return location.timeZone;
}
