import { locationKindSchema } from '@fairlead/domain/locations/location';
import { doublePrecision, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';

export const locationKind = pgEnum('location_kind', locationKindSchema.options);

export const locations = pgTable('locations', {
  code: text().primaryKey(),
  name: text().notNull(),
  country: text().notNull(),
  kind: locationKind().notNull(),
  lat: doublePrecision(),
  lng: doublePrecision(),
  timeZone: text(),
});
