import { readFile } from 'node:fs/promises';
import path from 'node:path';
import Papa from 'papaparse';
import type { Queryable } from '../../server/src/db/database';
import { offices } from '../../server/src/offices/tables';

/** The addresses and phone numbers are fictional. */
const OFFICES_FILE = path.join(__dirname, 'offices.csv');

/** Adds the demo offices that are missing and leaves edited ones as they are. */
export async function seedOffices(db: Queryable): Promise<void> {
  const { data: rows } = Papa.parse<typeof offices.$inferInsert>(
    await readFile(OFFICES_FILE, 'utf8'),
    {
      header: true,
      skipEmptyLines: true,
      dynamicTyping: { lat: true, lng: true },
      // A semicolon marks a line break, so that each office takes one line of the file.
      transform: (value) => value.replaceAll('; ', '\n'),
    },
  );
  await db.insert(offices).values(rows).onConflictDoNothing({ target: offices.name });
}
