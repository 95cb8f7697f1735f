import { pgTable, timestamp, uuid } from 'drizzle-orm/pg-core';
import { newsCategory } from '../news/tables';

/** A device without a row is subscribed to every category. */
export const pushDevices = pgTable('push_devices', {
  id: uuid().primaryKey(),
  mutedCategories: newsCategory().array().notNull(),
  lastSeenAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
});
