import { locationKindSchema } from '@fairlead/domain/locations/location';
import { sql } from 'drizzle-orm';
import { check, doublePrecision, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';

export const locationKind = pgEnum('location_kind', locationKindSchema.options);

export const locations = pgTable(
  'locations',
  {
    code: text().primaryKey(),
    name: text().notNull(),
    country: text().notNull(),
    kind: locationKind().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    timeZone: text(),
    subdivision: text(),
    /** Other names, such as "Saigon / HCMC". */
    aliases: text(),
    unlocodeName: text(),
    /** The columns that a UN/LOCODE import leaves alone. A trigger adds console edits to it. */
    staffColumns: text().array().notNull().default([]),
  },
  () => [
    check('code_must_be_2_to_20_capitals_or_digits', sql`code ~ '^[A-Z0-9][A-Z0-9-]{1,19}$'`),
    check('name_must_have_1_to_120_characters', sql`length(trim(name)) between 1 and 120`),
    check('country_must_be_a_two_letter_code', sql`country ~ '^[A-Z]{2}$'`),
    check('lat_must_be_within_90_degrees', sql`lat between -90 and 90`),
    check('lng_must_be_within_180_degrees', sql`lng between -180 and 180`),
    check('lat_and_lng_must_be_given_together', sql`(lat is null) = (lng is null)`),
  ],
);

export type LocationRow = typeof locations.$inferSelect;
