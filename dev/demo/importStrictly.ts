import type { Database } from '../../server/src/db/database';
import type { Importer } from '../../server/src/imports/importer';

/** Throws on any warning, since a skipped demo record is a defect of the demo data. */
export async function importStrictly(
  db: Database,
  importPayload: Importer,
  text: string,
  receivedAt: Date,
): Promise<void> {
  const { warnings } = await importPayload(db, text, { receivedAt });
  if (warnings.length > 0) throw new Error(`Demo records were skipped:\n${warnings.join('\n')}`);
}
