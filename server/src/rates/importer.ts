import { sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import type { ImportReport } from '../imports/importer';
import { parseEcbRates } from './ecbXml';
import { ecbRates } from './tables';

export async function importRates(db: Database, text: string): Promise<ImportReport> {
  const rates = parseEcbRates(text);
  // Array parameters fit the full history in one statement. The fixed row order keeps two
  // concurrent imports from deadlocking.
  const { rowCount } = await db
    .insert(ecbRates)
    .select(
      sql`select * from unnest(
        ${sql.param(rates.map(({ date }) => date))}::date[],
        ${sql.param(rates.map(({ currency }) => currency))}::text[],
        ${sql.param(rates.map(({ rate }) => rate))}::numeric[]
      ) as rates (date, currency, rate) order by date, currency`,
    )
    .onConflictDoUpdate({
      target: [ecbRates.date, ecbRates.currency],
      set: { rate: sql`excluded.rate` },
      setWhere: sql`${ecbRates.rate} <> excluded.rate`,
    });
  const storedCount = rowCount ?? 0;
  return { counts: { stored: storedCount, unchanged: rates.length - storedCount }, warnings: [] };
}
