import { z } from 'zod';

export const locationKindSchema = z.enum(['PORT', 'INLAND']);
export type LocationKind = z.infer<typeof locationKindSchema>;

export const locationSchema = z.object({
  code: z.string(),
  name: z.string(),
  country: z.string().describe('ISO 3166 alpha-2 code'),
  countryName: z.string(),
  kind: locationKindSchema.catch('INLAND'),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  timeZone: z.string().nullable().describe('IANA time zone'),
});
export type Location = z.infer<typeof locationSchema>;
