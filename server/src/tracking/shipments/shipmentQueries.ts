import type { ReferenceKey } from '@fairlead/domain/tracking/referenceKey';
import { and, eq, isNotNull, notExists, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { locationRevision, shipmentEvents, shipments, type ShipmentRow } from '../tables';
import type { ShipmentIdentity } from './shipmentIdentity';

/** Read it before the locations themselves, so that a concurrent edit makes the result look stale. */
export async function getLocationRevision(db: Queryable): Promise<number> {
  const [row] = await db.select().from(locationRevision);
  if (!row) throw new Error('The table location_revision has no row.');
  return row.revision;
}

export async function findIdentitiesByKey(
  db: Queryable,
  keys: ReferenceKey[],
): Promise<Map<ReferenceKey, ShipmentIdentity[]>> {
  const { id, referenceKey, isCurrent, anchorEventDigest, journeyDigest } = shipments;
  const rows = await db
    .select({ id, referenceKey, isCurrent, anchorEventDigest, journeyDigest })
    .from(shipments)
    .where(sql`${referenceKey} = any(${sql.param(keys)})`);
  const identitiesByKey = new Map<ReferenceKey, ShipmentIdentity[]>(keys.map((key) => [key, []]));
  for (const row of rows) identitiesByKey.get(row.referenceKey)?.push(row);
  return identitiesByKey;
}

/** Without this, a journey whose events staff deleted would still answer for its container. */
export async function deleteUnanchoredShipments(
  db: Queryable,
  keys: ReferenceKey[],
): Promise<void> {
  const { referenceKey, anchorEventDigest } = shipments;
  const anchorEvent = db
    .select({ digest: shipmentEvents.digest })
    .from(shipmentEvents)
    .where(
      and(
        eq(shipmentEvents.referenceKey, referenceKey),
        eq(shipmentEvents.digest, anchorEventDigest),
      ),
    );
  await db
    .delete(shipments)
    .where(
      and(
        sql`${referenceKey} = any(${sql.param(keys)})`,
        isNotNull(anchorEventDigest),
        notExists(anchorEvent),
      ),
    );
}

/** Returns the ids of the rows whose response body changed. New rows have no watcher yet. */
export async function upsertShipments(db: Queryable, rows: ShipmentRow[]): Promise<string[]> {
  const { rows: changedRows } = await db.execute<{ id: string }>(sql`
    with upserted as (
      ${db
        .insert(shipments)
        .values(rows)
        .onConflictDoUpdate({
          target: shipments.id,
          set: {
            isCurrent: sql`excluded.is_current`,
            journeyDigest: sql`excluded.journey_digest`,
            locationRevision: sql`excluded.location_revision`,
            responseBody: sql`excluded.response_body`,
          },
          setWhere: sql`${shipments} is distinct from excluded`,
        })
        .returning({ id: shipments.id, responseBody: shipments.responseBody })
        .getSQL()}
    )
    select id from upserted
    where response_body <> (select response_body from ${shipments} previous where previous.id = upserted.id)`);
  return changedRows.map(({ id }) => id);
}
