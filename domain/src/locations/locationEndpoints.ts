import { z } from 'zod';
import { defineEndpoint } from '../common/endpoint';
import { locationKindSchema, locationSchema } from './location';

const MAX_QUERY_LENGTH = 80;

const locationMatchSchema = locationSchema.extend({
  subdivision: z.string().nullish().describe('ISO 3166-2 code of the state or province'),
  isServed: z
    .boolean()
    .default(false)
    .describe('On a route, called at in the timetable, or on an inland link'),
});
export type LocationMatch = z.infer<typeof locationMatchSchema>;

export const locationsEndpoint = defineEndpoint({
  method: 'get',
  path: '/locations',
  summary: 'Search ports and inland places by name or code',
  input: z.object({
    q: z
      .string()
      .max(MAX_QUERY_LENGTH)
      .default('')
      .describe('When empty, the places that the carrier serves most are listed'),
    kind: locationKindSchema.optional(),
  }),
  output: z
    .array(locationMatchSchema)
    .describe('Served places first. The place whose code is `q` is always included.'),
});
