import { z } from 'zod';
import { coordinatesSchema } from '../common/coordinates';

export const officeSchema = coordinatesSchema.extend({
  id: z.string(),
  name: z.string(),
  country: z.string().describe('ISO 3166 alpha-2 code'),
  countryName: z.string(),
  city: z.string(),
  address: z.string(),
  phone: z.string().describe('International format, such as +44 20 7946 0100'),
  email: z.string(),
  hours: z.string().describe('Opening hours in local time, as free text'),
});
export type Office = z.infer<typeof officeSchema>;
