import { officeSchema } from '@fairlead/domain/offices/office';
import { z } from 'zod';
import type { Queryable } from '../../server/src/db/database';
import { offices } from '../../server/src/offices/tables';
import { readCsvRows } from './dataFiles';

/** A semicolon marks a line break, so that each office takes one line of the file. */
const multilineTextSchema = z.string().transform((text) => text.replaceAll('; ', '\n'));

const officeRowSchema = officeSchema.omit({ id: true, countryName: true }).extend({
  address: multilineTextSchema,
  hours: multilineTextSchema,
  lat: z.coerce.number(),
  lng: z.coerce.number(),
});

/** The addresses and phone numbers are fictional. Existing offices are left as they are. */
export async function seedOffices(db: Queryable): Promise<void> {
  const rows = readCsvRows('offices.csv', officeRowSchema);
  await db.insert(offices).values(rows).onConflictDoNothing({ target: offices.name });
}
