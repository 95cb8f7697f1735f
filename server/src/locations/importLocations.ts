import { sql } from 'drizzle-orm';
import { InvalidPayloadError, type Importer } from '../imports/importer';
import { findDelimiter } from './import/csvRows';
import type { LocationFile } from './import/importedLocation';
import { isStaffHeaderRow, parseStaffSheet } from './import/staffSheet';
import { fillTimeZones } from './import/timeZones';
import { isUnlocodeRow, parseUnlocodeList } from './import/unlocodeList';
import { upsertLocations } from './import/upsertLocations';

const BATCH_SIZE = 10_000;

function parseLocationFile(text: string): LocationFile {
  const staffDelimiter = findDelimiter(text, isStaffHeaderRow);
  if (staffDelimiter) return parseStaffSheet(text, staffDelimiter);
  const unlocodeDelimiter = findDelimiter(text, isUnlocodeRow);
  if (unlocodeDelimiter) return parseUnlocodeList(text, unlocodeDelimiter);
  throw new InvalidPayloadError(
    'Expected a UN/LOCODE code list, or a CSV sheet with the header code,name,country,kind,lat,lng,timeZone.',
  );
}

export const importLocations: Importer = async (db, text, { receivedAt, reportProgress }) => {
  const { source, locations, skippedCount, warnings } = parseLocationFile(text);
  await fillTimeZones(locations, receivedAt);

  let storedCount = 0;
  await db.transaction(async (transaction) => {
    // Concurrent imports would deadlock on codes that their files list in different orders.
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('fairlead_locations'))`);
    for (let offset = 0; offset < locations.length; offset += BATCH_SIZE) {
      const batch = locations.slice(offset, offset + BATCH_SIZE);
      storedCount += await upsertLocations(transaction, batch, source);
      reportProgress?.(offset + batch.length, locations.length);
    }
  });

  const unchangedCount = locations.length - storedCount;
  return {
    counts: { stored: storedCount, unchanged: unchangedCount, skipped: skippedCount },
    warnings,
  };
};
