import { z } from 'zod';

/** An object whose keys may come in any letter case. Null and blank values count as absent. */
export function createDcsaObjectSchema<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodEffects<z.ZodObject<Shape>, z.infer<z.ZodObject<Shape>>, unknown> {
  const keysByLowerCase = new Map(Object.keys(shape).map((key) => [key.toLowerCase(), key]));
  return z.preprocess((input) => {
    if (typeof input !== 'object' || input === null || Array.isArray(input)) return input;
    const entries = Object.entries(input as Record<string, unknown>)
      .filter(([, value]) => value !== null && value !== '')
      .map(([key, value]) => [keysByLowerCase.get(key.toLowerCase()) ?? key, value] as const);
    return Object.fromEntries(entries);
  }, z.object(shape));
}

export const dcsaTextSchema = z.union([z.string(), z.number().transform(String)]).pipe(
  z
    .string()
    .trim()
    .max(100)
    .regex(/^[^\p{Cc}\p{Cs}]+$/u, 'Expected printable text'),
);

export const dcsaCodeSchema = dcsaTextSchema.transform((code) => code.toUpperCase());

export const dcsaTimeSchema = z.string().trim().datetime({ offset: true }).pipe(z.coerce.date());
