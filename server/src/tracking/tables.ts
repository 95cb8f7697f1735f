import type { ReferenceKey } from '@fairlead/domain/tracking/referenceKey';
import type { EventContent } from '@fairlead/domain/tracking/trackingEvent';
import {
  bigint,
  boolean,
  customType,
  index,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const eventImports = pgTable('event_imports', {
  id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
  digest: text().notNull().unique(),
  receivedAt: timestamp({ withTimezone: true }).notNull(),
});

/** An event is stored under its container, or else once under each of its documents. */
export const shipmentEvents = pgTable(
  'shipment_events',
  {
    referenceKey: text().$type<ReferenceKey>().notNull(),
    digest: text().notNull(),
    content: json().$type<EventContent>().notNull(),
    reportedAt: timestamp({ withTimezone: true }).notNull(),
    firstImportId: bigint({ mode: 'number' }).notNull(),
    lastImportId: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.referenceKey, table.digest] })],
);

export const documentContainers = pgTable(
  'document_containers',
  {
    documentKey: text().$type<ReferenceKey>().notNull(),
    containerKey: text().$type<ReferenceKey>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.documentKey, table.containerKey] })],
);

/** The answers to lookups, derived from the events in the transaction that stores them. */
export const shipments = pgTable(
  'shipments',
  {
    id: uuid().primaryKey(),
    referenceKey: text().$type<ReferenceKey>().notNull(),
    isCurrent: boolean().notNull(),
    anchorEventDigest: text(),
    journeyDigest: text(),
    locationRevision: bigint({ mode: 'number' }).notNull(),
    /** A result of `compressJson`. */
    responseBody: bytea().notNull(),
  },
  (table) => [index().on(table.referenceKey)],
);
export type ShipmentRow = typeof shipments.$inferSelect;

export const locationRevision = pgTable('location_revision', {
  revision: bigint({ mode: 'number' }).notNull(),
});
