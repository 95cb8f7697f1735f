import type { Shipment } from '@fairlead/domain/shipments/shipment';
import type { ReferenceKey } from '@fairlead/domain/tracking/referenceKey';
import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { findLocations } from '../../locations/queries';
import { locationRevision, shipments, type ShipmentRow } from '../tables';
import { listLocodes, localizeShipment } from './localizeShipment';

const STORED_SHIPMENT_COLUMNS = {
  id: shipments.id,
  referenceKey: shipments.referenceKey,
  isCurrent: shipments.isCurrent,
  responseBody: shipments.responseBody,
  newerRevision: sql<
    string | null
  >`nullif((select revision from ${locationRevision} limit 1), ${shipments.locationRevision})`,
};

interface StoredShipment extends Pick<
  ShipmentRow,
  'id' | 'referenceKey' | 'isCurrent' | 'responseBody'
> {
  /** Set when the locations have changed since `responseBody` was written. */
  newerRevision: string | null;
}

interface ShipmentReader {
  findOne: (key: ReferenceKey, fallbackKey: ReferenceKey) => Promise<StoredShipment | undefined>;
  findMany: (ids: string[], keys: ReferenceKey[]) => Promise<StoredShipment[]>;
}

/** Saves the result for the next lookup, unless an import has changed or locked the row. */
async function refreshLocations(db: Database, stored: StoredShipment): Promise<StoredShipment> {
  if (stored.newerRevision === null) return stored;
  const shipment = JSON.parse(stored.responseBody) as Shipment;
  const locations = await findLocations(db, new Set(listLocodes(shipment)));
  const responseBody = JSON.stringify(localizeShipment(shipment, locations));
  const unchangedRow = db
    .select({ id: shipments.id })
    .from(shipments)
    .where(and(eq(shipments.id, stored.id), eq(shipments.responseBody, stored.responseBody)))
    .for('update', { skipLocked: true });
  await db
    .update(shipments)
    .set({ responseBody, locationRevision: Number(stored.newerRevision) })
    .where(inArray(shipments.id, unchangedRow));
  return { ...stored, responseBody };
}

/** A lookup is one prepared, indexed query. Nothing is cached, so no server can answer stale. */
export function createShipmentReader(db: Database): ShipmentReader {
  const { id, referenceKey, isCurrent } = shipments;
  const singleQuery = db
    .select(STORED_SHIPMENT_COLUMNS)
    .from(shipments)
    .where(
      sql`${isCurrent} and ${referenceKey} in (${sql.placeholder('key')}, ${sql.placeholder('fallbackKey')})`,
    )
    .orderBy(desc(sql`${referenceKey} = ${sql.placeholder('key')}`))
    .prepare('find_shipment');
  const batchQuery = db
    .select(STORED_SHIPMENT_COLUMNS)
    .from(shipments)
    .where(
      sql`${id} = any(${sql.placeholder('ids')}) or (${isCurrent} and ${referenceKey} = any(${sql.placeholder('keys')}))`,
    )
    .prepare('find_shipments');

  return {
    findOne: async (key, fallbackKey) => {
      const [stored] = await singleQuery.execute({ key, fallbackKey });
      return stored && refreshLocations(db, stored);
    },
    findMany: async (ids, keys) => {
      const found: StoredShipment[] = [];
      for (const stored of await batchQuery.execute({ ids, keys }))
        found.push(await refreshLocations(db, stored));
      return found;
    },
  };
}
