import { z } from 'zod';
import { readCsvRows } from '../dataFiles';

const countryProfileSchema = z.object({
  country: z.string(),
  currency: z.string(),
  unitsPerDollar: z.coerce.number(),
  /** Scales the base prices, which are in US dollars. */
  priceLevel: z.coerce.number(),
  clocks: z.enum(['SEPARATE', 'COMBINED']),
  dayCounting: z.enum(['CALENDAR', 'WORKING']),
  /** For standard containers, on the clock that starts at discharge. */
  freeDays: z.coerce.number(),
  trades: z.string().transform((trades) => trades.split(';')),
});
export type CountryProfile = z.infer<typeof countryProfileSchema>;

export const COUNTRY_PROFILES = readCsvRows('countryProfiles.csv', countryProfileSchema);

/** Rounded to two significant digits, as in a published price list. */
export function toLocalPrice(dollars: number, profile: CountryProfile): number {
  return Number((dollars * profile.priceLevel * profile.unitsPerDollar).toPrecision(2));
}
