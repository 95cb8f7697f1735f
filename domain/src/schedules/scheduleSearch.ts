import { z } from 'zod';
import { localDateSchema, locationCodeSchema } from '../common/primitives';

export const MAX_PERIOD_WEEKS = 6;
const PERIOD_MESSAGE = `Choose a period of 1 to ${MAX_PERIOD_WEEKS} weeks.`;

export const dateModeSchema = z.enum(['DEPART', 'ARRIVE']);
export type DateMode = z.infer<typeof dateModeSchema>;

/** The rules of a search, for the form, a shared link and the server. */
export const scheduleSearchSchema = z
  .object({
    from: z.string({ required_error: 'Choose an origin.' }).pipe(locationCodeSchema),
    to: z.string({ required_error: 'Choose a destination.' }).pipe(locationCodeSchema),
    mode: z.string().trim().toUpperCase().pipe(dateModeSchema),
    start: localDateSchema.describe('Local at the origin for DEPART, the destination for ARRIVE'),
    weeks: z.coerce
      .number({ message: PERIOD_MESSAGE })
      .int(PERIOD_MESSAGE)
      .min(1, PERIOD_MESSAGE)
      .max(MAX_PERIOD_WEEKS, PERIOD_MESSAGE),
  })
  .refine(({ from, to }) => from !== to, {
    path: ['to'],
    message: 'Origin and destination must differ.',
  });
export type ScheduleSearch = z.infer<typeof scheduleSearchSchema>;
