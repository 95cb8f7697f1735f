import { z } from 'zod';
import { defineEndpoint } from '../common/endpoint';
import { currencyCodeSchema, localDateSchema, locationCodeSchema } from '../common/primitives';
import { directionSchema } from '../tariffs/tariff';

const currencyPairSchema = z.object({ from: currencyCodeSchema, to: currencyCodeSchema });
export type CurrencyPair = z.infer<typeof currencyPairSchema>;

const rateRequestSchema = currencyPairSchema.extend({
  port: locationCodeSchema,
  dir: z.string().trim().toUpperCase().pipe(directionSchema),
  date: localDateSchema.describe("The vessel's departure or arrival, local at the port"),
});
export type RateRequest = z.infer<typeof rateRequestSchema>;

const exchangeRateSchema = currencyPairSchema.extend({
  port: z.string(),
  direction: directionSchema,
  rate: z.number().describe('Units of `to` for one unit of `from`'),
  validFrom: localDateSchema.describe('For an ECB rate, its reference date'),
  validTo: localDateSchema,
  source: z.enum(['CARRIER', 'ECB']).catch('ECB').describe('Only CARRIER is an invoice rate'),
});
export type ExchangeRate = z.infer<typeof exchangeRateSchema>;

export const rateEndpoint = defineEndpoint({
  method: 'get',
  path: '/rates',
  summary: 'Get the rate of exchange for a vessel date: 422 when too early, 404 when unpublished',
  input: rateRequestSchema,
  output: exchangeRateSchema,
});

const portCurrenciesSchema = z.object({
  currencies: z.array(z.object({ code: currencyCodeSchema, name: z.string() })),
  usualPair: currencyPairSchema.optional().describe('The pair published most often for the port'),
});
export type PortCurrencies = z.infer<typeof portCurrenciesSchema>;

export const portCurrenciesEndpoint = defineEndpoint({
  method: 'get',
  path: '/rates/currencies',
  summary: 'List the currencies that have a carrier rate at one port, or an ECB rate',
  input: z.object({ port: locationCodeSchema.optional() }),
  output: portCurrenciesSchema,
});
