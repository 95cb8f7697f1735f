import { readFile } from 'node:fs/promises';
import path from 'node:path';
import Papa from 'papaparse';
import type { Queryable } from '../../server/src/db/database';
import { offices } from '../../server/src/offices/tables';

/** The addresses are invented. The phone numbers are reserved for fiction or cannot be dialled. */
const OFFICES_FILE = path.join(__dirname, 'offices.csv');

/** Adds the demo offices that are missing and leaves edited ones as they are. */
export async function seedOffices(db: Queryable): Promise<void> {
  const { data: rows } = Papa.parse<typeof offices.$inferInsert>(
    await readFile(OFFICES_FILE, 'utf8'),
    {
      header: true,
      skipEmptyLines: true,
      dynamicTyping: { lat: true, lng: true },
      transform: (value, column) => (column === 'hours' ? value.replaceAll('; ', '\n') : value),
    },
  );
  await db.insert(offices).values(rows).onConflictDoNothing({ target: offices.name });
}
