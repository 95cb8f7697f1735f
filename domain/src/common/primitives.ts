import { z } from 'zod';

/** `YYYY-MM-DD`. A local date never passes through a time zone. */
export type LocalDate = string;

/** ISO 8601 with the UTC offset of the location where it happens. */
export type OffsetTime = string;

export const localDateSchema = z
  .string()
  .date('Expected a date as YYYY-MM-DD')
  .refine((date) => date >= '1900' && date < '2200', 'Expected a year from 1900 to 2199');

export const offsetTimeSchema = z
  .string()
  .datetime({ offset: true, message: 'Expected an ISO 8601 time with a UTC offset' });

function createCodeSchema(pattern: RegExp, message: string): z.ZodString {
  return z.string().trim().toUpperCase().regex(pattern, message);
}

export const countryCodeSchema = createCodeSchema(
  /^[A-Z]{2}$/,
  'Expected an ISO 3166 country code such as NL',
);

export const currencyCodeSchema = createCodeSchema(
  /^[A-Z]{3}$/,
  'Expected an ISO 4217 currency code such as USD',
);

export const locationCodeSchema = createCodeSchema(
  /^[A-Z0-9][A-Z0-9-]{1,19}$/,
  'Expected a location code such as NLRTM',
);

/** A list that omits the items whose `enumField` has a value added by a newer server. */
export function createTolerantListSchema<Item extends z.AnyZodObject>(
  itemSchema: Item,
  enumField: keyof z.infer<Item> & string,
): z.ZodEffects<z.ZodArray<Item>, z.infer<Item>[], unknown> {
  const enumFieldSchema = itemSchema.pick({ [enumField]: true });
  const isKnownItem = (item: unknown): boolean =>
    enumFieldSchema.safeParse(item).error?.issues[0]?.code !== 'invalid_enum_value';
  return z.preprocess(
    (items) => (Array.isArray(items) ? (items as unknown[]).filter(isKnownItem) : items),
    z.array(itemSchema),
  );
}
