import { doublePrecision, integer, pgTable, text } from 'drizzle-orm/pg-core';

export const offices = pgTable('offices', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  name: text().notNull().unique('office_name_is_already_used'),
  country: text().notNull(),
  city: text().notNull(),
  address: text().notNull(),
  phone: text().notNull(),
  email: text().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  hours: text().notNull(),
});
