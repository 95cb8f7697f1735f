import { sql } from 'drizzle-orm';
import type { Database, Queryable } from '../db/database';
import { splitIntoBatches } from '../imports/batches';
import type { ImportReport } from '../imports/importer';
import { parseEcbDays, type EcbDay } from './ecbXml';
import { ecbRates } from './tables';

const BATCH_SIZE = 10_000;

type EcbRate = typeof ecbRates.$inferInsert;

function* generateRows(days: EcbDay[]): Generator<EcbRate> {
  for (const { date, rates } of days) {
    for (const [currency, rate] of rates) yield { date, currency, rate };
  }
}

/** Returns the number of rows that were added or changed. */
async function upsertRates(db: Queryable, rates: EcbRate[]): Promise<number> {
  const { rowCount } = await db
    .insert(ecbRates)
    .select(sql`select * from json_populate_recordset(null::${ecbRates}, ${JSON.stringify(rates)})`)
    .onConflictDoUpdate({
      target: [ecbRates.date, ecbRates.currency],
      set: { rate: sql`excluded.rate` },
      setWhere: sql`${ecbRates.rate} <> excluded.rate`,
    });
  return rowCount ?? 0;
}

export async function importRates(db: Database, text: string): Promise<ImportReport> {
  const days = parseEcbDays(text);
  const counts = { stored: 0, unchanged: 0 };
  await db.transaction(async (transaction) => {
    // Concurrent imports with different row orders would deadlock. This mode allows reads.
    await transaction.execute(sql`lock table ${ecbRates} in share row exclusive mode`);
    for (const batch of splitIntoBatches(generateRows(days), BATCH_SIZE)) {
      const storedCount = await upsertRates(transaction, batch);
      counts.stored += storedCount;
      counts.unchanged += batch.length - storedCount;
    }
  });
  return { counts, warnings: [] };
}
