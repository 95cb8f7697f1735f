import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { Shipment } from '@fairlead/domain/shipments/shipment';
import type { ReferenceKey } from '@fairlead/domain/tracking/referenceKey';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { compressJson, decompressJson } from '../../http/gzipJson';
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

/** By id, or by the first of `keys` that has a current shipment. */
interface ShipmentSelector {
  id?: string;
  keys: ReferenceKey[];
}

/** Gives the response body for each selector, or undefined where it finds no shipment. */
type ShipmentReader = (selectors: ShipmentSelector[]) => Promise<(Buffer | undefined)[]>;

/** Each row by its id, and each current row also by its reference key. */
type ShipmentIndex = Map<string, StoredShipment>;

/** Saves a relocalized body for the next lookup, unless an import has changed or locked the row. */
async function getLocalizedBody(db: Database, stored: StoredShipment): Promise<Buffer> {
  if (stored.newerRevision === null) return stored.responseBody;
  const shipment = decompressJson(stored.responseBody) as Shipment;
  const locations = await findLocations(db, new Set(listLocodes(shipment)));
  const responseBody = compressJson(localizeShipment(shipment, locations));
  const unchangedRow = db
    .select({ id: shipments.id })
    .from(shipments)
    .where(and(eq(shipments.id, stored.id), eq(shipments.responseBody, stored.responseBody)))
    .for('update', { skipLocked: true });
  await db
    .update(shipments)
    .set({ responseBody, locationRevision: Number(stored.newerRevision) })
    .where(inArray(shipments.id, unchangedRow));
  return responseBody;
}

/**
 * The lookups that arrive in one turn of the event loop share one prepared, indexed query. It
 * starts after the last of them has arrived and nothing is cached, so no answer is stale.
 */
export function createShipmentReader(db: Database): ShipmentReader {
  const query = db
    .select(STORED_SHIPMENT_COLUMNS)
    .from(shipments)
    .where(
      sql`${shipments.id} = any(${sql.placeholder('ids')})
        or (${shipments.isCurrent} and ${shipments.referenceKey} = any(${sql.placeholder('keys')}))`,
    )
    .prepare('find_shipments');
  const pendingSelectors: ShipmentSelector[] = [];
  let pendingResult: Promise<ShipmentIndex> | undefined;

  async function queryPendingSelectors(): Promise<ShipmentIndex> {
    await yieldToEventLoop();
    pendingResult = undefined;
    const selectors = pendingSelectors.splice(0);
    const rows = await query.execute({
      ids: selectors.flatMap(({ id }) => id ?? []),
      keys: selectors.flatMap(({ keys }) => keys),
    });
    const index: ShipmentIndex = new Map();
    for (const row of rows) {
      index.set(row.id, row);
      if (row.isCurrent) index.set(row.referenceKey, row);
    }
    return index;
  }

  return async (selectors) => {
    pendingSelectors.push(...selectors);
    pendingResult ??= queryPendingSelectors();
    const index = await pendingResult;
    const bodies: (Buffer | undefined)[] = [];
    for (const { id, keys } of selectors) {
      const stored = id ? index.get(id) : keys.map((key) => index.get(key)).find(Boolean);
      bodies.push(stored && (await getLocalizedBody(db, stored)));
    }
    return bodies;
  };
}
