import { z } from 'zod';
import { defineEndpoint } from '../common/endpoint';
import { countryCodeSchema, createTolerantListSchema } from '../common/primitives';
import { offsetScheduleSchema } from './offsetSchedule';
import { tariffKindSchema, tariffSchema } from './tariff';

const MAX_TRADE_LENGTH = 80;

const kindParameterSchema = z.string().trim().toUpperCase().pipe(tariffKindSchema);

export const tariffsEndpoint = defineEndpoint({
  method: 'get',
  path: '/tariffs',
  summary: 'List current and announced charges',
  input: z.object({
    kind: kindParameterSchema.optional(),
    country: countryCodeSchema.optional(),
    trade: z
      .string()
      .trim()
      .max(MAX_TRADE_LENGTH)
      .optional()
      .describe('Charges that name no trade are included'),
  }),
  output: createTolerantListSchema(tariffSchema, 'direction'),
});

const tariffCountrySchema = z.object({
  code: z.string(),
  name: z.string(),
  offsetSchedule: offsetScheduleSchema,
});
export type TariffCountry = z.infer<typeof tariffCountrySchema>;

export const tariffCountriesEndpoint = defineEndpoint({
  method: 'get',
  path: '/tariffs/countries',
  summary: 'List the countries that have current or announced charges of one kind',
  input: z.object({ kind: kindParameterSchema }),
  output: z.array(tariffCountrySchema),
});
