import { z } from 'zod';
import { defineEndpoint } from '../common/endpoint';
import { locationCodeSchema } from '../common/primitives';
import { offsetScheduleSchema } from '../tariffs/offsetSchedule';
import { tariffSchema } from '../tariffs/tariff';
import { workingCalendarSchema } from './dayCounting';

const freeTimeTermsSchema = z.object({
  tariffs: z
    .array(tariffSchema)
    .describe('Includes expired tariffs, since a clock keeps the one valid when it started'),
  calendar: workingCalendarSchema.optional(),
  offsetSchedule: offsetScheduleSchema,
});
export type FreeTimeTerms = z.infer<typeof freeTimeTermsSchema>;

export const freeTimeTermsEndpoint = defineEndpoint({
  method: 'get',
  path: '/tariffs/free-time',
  summary: 'Get the detention and demurrage terms for imports at one port or inland terminal',
  input: z.object({ location: locationCodeSchema }),
  output: freeTimeTermsSchema,
});
