import { z } from 'zod';

const MAX_ABSOLUTE_TEMPERATURE_C = 30;
const RANGE_MESSAGE = `Temperature must be between −${MAX_ABSOLUTE_TEMPERATURE_C} and +${MAX_ABSOLUTE_TEMPERATURE_C}\u00a0°C.`;

/** Keypads offer a decimal comma, and pasted text has a typographic minus or the unit. */
function normalizeTemperatureText(text: string): string {
  return text
    .trim()
    .replace(/^[-−–]\s*/, '-')
    .replace(/^\+\s*(?!-)/, '')
    .replace(/\s*°?\s*C?$/i, '')
    .replace(',', '.');
}

export const temperatureTextSchema = z
  .string()
  .transform(normalizeTemperatureText)
  .pipe(z.string().regex(/[^-]/, 'Temperature required.'))
  .pipe(z.string().regex(/^-?(\d+\.?|\d*\.\d)$/, 'Enter a number with one decimal at most.'))
  // `|| 0` turns -0 into 0.
  .transform((text) => Number(text) || 0)
  .refine((degrees) => Math.abs(degrees) <= MAX_ABSOLUTE_TEMPERATURE_C, RANGE_MESSAGE);

/** For keypads without a minus key. On empty text it starts a negative number. */
export function toggleTemperatureSign(text: string): string {
  const normalizedText = normalizeTemperatureText(text);
  return normalizedText.startsWith('-') ? normalizedText.slice(1) : `-${normalizedText}`;
}
