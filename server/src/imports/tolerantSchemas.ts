import { z } from 'zod';

const MAX_TEXT_LENGTH = 200;
const TIMESTAMP_PATTERN =
  /^((?:19[7-9]|2[01]\d)\d-\d\d-\d\d)[T ]((?:[01]\d|2[0-3]):[0-5]\d)(:[0-5]\d)?(?:[.,]\d+)? ?(?:Z|UTC|([+-](?:0\d|1[0-4])):?([0-5]\d)?)$/i;
export const TIMESTAMP_MESSAGE =
  'Expected an ISO 8601 time with a UTC offset, such as 2027-03-10T14:00:00+01:00';

const dateSchema = z.string().date();

type Normalizer = (value: unknown) => unknown;

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Numbers become text. PostgreSQL refuses NUL characters and unpaired surrogates. */
function normalizeScalar(value: unknown): unknown {
  if (typeof value === 'number') return String(value);
  if (typeof value !== 'string') return value ?? undefined;
  const text = value.slice(0, MAX_TEXT_LENGTH).replace(/[\p{Cc}\p{Cs}\s]+/gu, ' ');
  return text.trim() || undefined;
}

function createObjectNormalizer(shape: z.ZodRawShape): Normalizer {
  const fields = new Map(
    Object.entries(shape).map(([name, schema]) => [
      name.toLowerCase(),
      { name, normalize: createNormalizer(schema) },
    ]),
  );
  return (value) => {
    // Text in place of an object, such as "N/A" or a one-line address, has no field to read.
    if (typeof value === 'string') return undefined;
    if (!isRecord(value)) return value ?? undefined;
    const normalized: Record<string, unknown> = {};
    for (const key of Object.keys(value)) {
      const field = fields.get(key.toLowerCase());
      if (field) normalized[field.name] ??= field.normalize(value[key]);
    }
    return normalized;
  };
}

/**
 * Prepares a carrier's JSON for `schema` and the objects and arrays in it: keys match in any letter
 * case, null and blank values are absent, and each text or number becomes a trimmed string.
 */
export function createNormalizer(schema: z.ZodTypeAny): Normalizer {
  if (schema instanceof z.ZodOptional) return createNormalizer(schema.unwrap() as z.ZodTypeAny);
  if (schema instanceof z.ZodObject) return createObjectNormalizer(schema.shape as z.ZodRawShape);
  if (!(schema instanceof z.ZodArray)) return normalizeScalar;
  const normalizeItem = createNormalizer(schema.element as z.ZodTypeAny);
  // Feeds converted from XML give a single item in place of a list of one.
  return (value) => (value ? [value].flat().map(normalizeItem).filter(Boolean) : undefined);
}

export function createTolerantObjectSchema<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodType<z.output<z.ZodObject<Shape>>, z.ZodTypeDef, unknown> {
  return z.preprocess(createObjectNormalizer(shape), z.object(shape));
}

export const upperCaseCodeSchema = z.string().toUpperCase();

/** Gives `YYYY-MM-DDTHH:mm:ss±HH:mm`. A time without an offset is ambiguous and gives undefined. */
export function parseTimestamp(text: string): string | undefined {
  const [, date, time, seconds = ':00', hours = '+00', minutes = '00'] =
    TIMESTAMP_PATTERN.exec(text) ?? [];
  return date && dateSchema.safeParse(date).success
    ? `${date}T${time}${seconds}${hours}:${minutes}`
    : undefined;
}

export const timestampSchema = z
  .string()
  .transform(parseTimestamp)
  .pipe(z.string({ message: TIMESTAMP_MESSAGE }));
