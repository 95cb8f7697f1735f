import { sql } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { splitIntoBatches } from '../imports/batches';

/** The payload is a comma-separated list of the shipment ids whose answers changed. */
export const SHIPMENTS_CHANGED_CHANNEL = 'shipments_changed';

/** NOTIFY fails at 8000 bytes, and a UUID with its comma takes 37. */
const IDS_PER_NOTIFICATION = 200;

/** PostgreSQL delivers the notifications when `transaction` commits. */
export async function notifyShipmentsChanged(transaction: Queryable, ids: string[]): Promise<void> {
  for (const batch of splitIntoBatches(ids, IDS_PER_NOTIFICATION)) {
    const payload = batch.join(',');
    await transaction.execute(sql`select pg_notify(${SHIPMENTS_CHANGED_CHANNEL}, ${payload})`);
  }
}
