import { createReferenceKey } from '@fairlead/domain/tracking/referenceKey';
import { inArray, sql } from 'drizzle-orm';
import type { Database } from '../../server/src/db/database';
import { notifyShipmentsChanged } from '../../server/src/tracking/changeNotifications';
import { shipmentEvents, shipments } from '../../server/src/tracking/tables';
import type { DemoShipment } from './shipments';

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

  await db.execute(sql`
    update ${shipments}
    set id = deleted.id, response_body = replace(response_body, shipments.id::text, deleted.id::text)
    from json_to_recordset(${JSON.stringify(deletedRows)}) as deleted(id uuid, key text)
    where reference_key = deleted.key and is_current`);
  const restoredIds = deletedRows.map(({ id }) => id);
  await notifyShipmentsChanged(db, restoredIds);
}
