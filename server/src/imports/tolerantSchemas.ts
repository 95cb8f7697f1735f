import { z } from 'zod';

const MAX_TEXT_LENGTH = 200;
const TIMESTAMP_PATTERN =
  /^((?:19[7-9]|2[01]\d)\d-\d\d-\d\d)[T ](\d\d:\d\d)(:\d\d)?(?:[.,]\d+)? ?(?:Z|UTC|([+-](?:0\d|1[0-4])):?([0-5]\d)?)$/;
const TIMESTAMP_MESSAGE =
  'Expected an ISO 8601 time with a UTC offset, such as 2027-03-10T14:00:00+01:00';

const isoTimeSchema = z.string().datetime({ offset: true, message: TIMESTAMP_MESSAGE });

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Numbers become text. PostgreSQL refuses NUL characters and unpaired surrogates. */
function cleanValue(value: unknown): unknown {
  if (typeof value === 'number') return String(value);
  if (typeof value !== 'string') return value ?? undefined;
  return (
    value
      .slice(0, MAX_TEXT_LENGTH)
      .replace(/[\p{Cc}\p{Cs}\s]+/gu, ' ')
      .trim() || undefined
  );
}

/**
 * An object of a carrier's feed: keys match in any letter case, null and blank values are absent,
 * and each text or number reaches its field's schema as a trimmed string.
 */
export function createTolerantObjectSchema<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodType<z.output<z.ZodObject<Shape>>, z.ZodTypeDef, unknown> {
  const fieldNames = new Map(Object.keys(shape).map((name) => [name.toLowerCase(), name]));
  return z.preprocess((input) => {
    if (!isRecord(input)) return input;
    const fields: Record<string, unknown> = {};
    for (const key of Object.keys(input)) {
      const name = fieldNames.get(key.toLowerCase());
      if (name) fields[name] ??= cleanValue(input[key]);
    }
    return fields;
  }, z.object(shape));
}

export const upperCaseCodeSchema = z.string().toUpperCase();

/** Gives `YYYY-MM-DDTHH:mm:ss±HH:mm`. A time without an offset is ambiguous, so it is refused. */
export const timestampSchema = upperCaseCodeSchema
  .transform((text) => {
    const [, date, time, seconds = ':00', hours = '+00', minutes = '00'] =
      TIMESTAMP_PATTERN.exec(text) ?? [];
    return date ? `${date}T${time}${seconds}${hours}:${minutes}` : '';
  })
  .pipe(isoTimeSchema);
