import { z } from 'zod';
import { defineEndpoint } from '../common/endpoint';
import { routingSchema } from './routing';
import { scheduleSearchSchema } from './scheduleSearch';

export const scheduleEndpoint = defineEndpoint({
  method: 'get',
  path: '/schedule',
  summary: 'Find the direct sailings and unbeaten routings of a period, best first',
  input: scheduleSearchSchema,
  output: z.array(routingSchema),
});
