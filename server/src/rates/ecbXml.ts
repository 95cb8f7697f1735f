import { currencyCodeSchema, localDateSchema } from '@fairlead/domain/common/primitives';
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import { InvalidPayloadError } from '../imports/importer';
import type { ecbRates } from './tables';

type EcbRate = typeof ecbRates.$inferInsert;

const rateSchema = z
  .string()
  .trim()
  .refine(
    (text) => /^\d{1,9}(\.\d{1,12})?$/.test(text) && Number(text) > 0,
    'Expected a positive decimal such as 1.1790',
  );

/** The ECB nests three levels of `Cube`: all days, one day, one currency. */
const daySchema = z.object({
  time: localDateSchema,
  Cube: z.array(z.object({ currency: currencyCodeSchema, rate: rateSchema })),
});
const documentSchema = z.object({
  Envelope: z.object({ Cube: z.tuple([z.object({ Cube: z.array(daySchema) })]) }),
});

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  processEntities: false,
  isArray: (tagName) => tagName === 'Cube',
});

function parseXml(text: string): unknown {
  try {
    return parser.parse(text.trim(), { allowBooleanAttributes: false });
  } catch (error) {
    throw new InvalidPayloadError(`The file is not valid XML: ${(error as Error).message}`);
  }
}

function removeDuplicates(rates: EcbRate[]): EcbRate[] {
  const ratesByKey = new Map<string, EcbRate>();
  for (const rate of rates) {
    const key = `${rate.currency} on ${rate.date}`;
    const previous = ratesByKey.get(key);
    if (previous && Number(previous.rate) !== Number(rate.rate)) {
      throw new InvalidPayloadError(`${key} has two rates: ${previous.rate} and ${rate.rate}.`);
    }
    ratesByKey.set(key, rate);
  }
  return [...ratesByKey.values()];
}

/** Reads the ECB's daily, 90-day or full-history file. */
export function parseEcbRates(text: string): EcbRate[] {
  const document = documentSchema.safeParse(parseXml(text));
  if (!document.success) {
    const [issue] = document.error.issues;
    throw new InvalidPayloadError(
      `Expected ECB euro reference rates. ${issue?.path.join('.')}: ${issue?.message}`,
    );
  }
  const days = document.data.Envelope.Cube[0].Cube;
  return removeDuplicates(
    days.flatMap((day) => day.Cube.map((rate) => ({ ...rate, date: day.time }))),
  );
}
