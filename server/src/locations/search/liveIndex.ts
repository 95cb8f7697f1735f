import { eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { Queryable } from '../../db/database';
import { createLiveSnapshot, type LiveSnapshot } from '../../db/liveSnapshot';
import { locations } from '../tables';
import { LocationIndex } from './locationIndex';

/** 64 partitions, so that indexing one of them delays other requests by milliseconds only. */
const partitionId = sql<number>`hashtext(${locations.code}) & 63`;

interface Partition {
  checksum: string | undefined;
  codes: string[];
}

async function loadChecksums(db: Queryable): Promise<Map<number, string>> {
  // xmin is the id of the transaction that last wrote the row.
  const checksum = sql<string>`sum(hashtext(${locations.code} || xmin))`;
  const rows = await db.select({ id: partitionId, checksum }).from(locations).groupBy(partitionId);
  return new Map(rows.map((row) => [row.id, row.checksum]));
}

/** An index of every location. After a write, it reloads only the partitions that changed. */
export function createLiveIndex(context: ServerContext): Promise<LiveSnapshot<LocationIndex>> {
  const index = new LocationIndex();
  const partitions = new Map<number, Partition>();

  async function reloadPartition(id: number, checksum: string | undefined): Promise<void> {
    const rows = await context.db.select().from(locations).where(eq(partitionId, id));
    for (const code of partitions.get(id)?.codes ?? []) index.removeCode(code);
    for (const row of rows) index.addRow(row);
    partitions.set(id, { checksum, codes: rows.map(({ code }) => code) });
  }

  return createLiveSnapshot(context, [locations], async () => {
    const checksums = await loadChecksums(context.db);
    for (const id of new Set([...partitions.keys(), ...checksums.keys()])) {
      const checksum = checksums.get(id);
      if (checksum !== partitions.get(id)?.checksum) await reloadPartition(id, checksum);
    }
    return index;
  });
}
