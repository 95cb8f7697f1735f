import type { Shipment } from '@fairlead/domain/shipments/shipment';
import { createReferenceKey, type ReferenceKey } from '@fairlead/domain/tracking/referenceKey';
import { and, eq, inArray } from 'drizzle-orm';
import type { Database } from '../../../server/src/db/database';
import { compressJson, decompressJson } from '../../../server/src/http/gzipJson';
import { notifyShipmentsChanged } from '../../../server/src/tracking/changeNotifications';
import { shipmentEvents, shipments } from '../../../server/src/tracking/tables';
import type { DemoShipment } from '../shipments';

async function restoreShipmentId(
  db: Database,
  referenceKey: ReferenceKey,
  id: string,
): Promise<void> {
  const isCurrentRow = and(eq(shipments.referenceKey, referenceKey), eq(shipments.isCurrent, true));
  const [row] = await db.select().from(shipments).where(isCurrentRow);
  if (!row) return;
  const responseBody = compressJson({ ...(decompressJson(row.responseBody) as Shipment), id });
  await db.update(shipments).set({ id, responseBody }).where(isCurrentRow);
}

/**
 * Deletes the events of `demoShipments`, which no feed can do, and calls `feedEvents` for new ones.
 * A container's id follows its events, so it is restored here to keep existing watches working.
 */
export async function resetShipments(
  db: Database,
  demoShipments: DemoShipment[],
  feedEvents: () => Promise<void>,
): Promise<void> {
  const containerKeys = demoShipments
    .flatMap(({ containers }) => containers)
    .map((container) => createReferenceKey('CONTAINER', container));
  const documentKeys = demoShipments.flatMap(({ booking, billOfLading }) => [
    createReferenceKey('BOOKING', booking),
    ...(billOfLading ? [createReferenceKey('BL', billOfLading)] : []),
  ]);
  await db
    .delete(shipmentEvents)
    .where(inArray(shipmentEvents.referenceKey, [...containerKeys, ...documentKeys]));
  const deletedRows = await db
    .delete(shipments)
    .where(inArray(shipments.referenceKey, containerKeys))
    .returning({ id: shipments.id, key: shipments.referenceKey });

  await feedEvents();

  for (const { id, key } of deletedRows) await restoreShipmentId(db, key, id);
  const restoredIds = deletedRows.map(({ id }) => id);
  await notifyShipmentsChanged(db, restoredIds);
}
