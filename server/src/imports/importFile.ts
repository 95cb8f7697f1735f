import { readFile, stat } from 'node:fs/promises';
import type { Database } from '../db/database';
import {
  InvalidPayloadError,
  MAX_IMPORT_BYTES,
  type Importer,
  type ImportReport,
} from './importer';
import { decodePayload } from './payload';

function rejectUnreadableFile({ code }: NodeJS.ErrnoException): never {
  throw new InvalidPayloadError(`The file cannot be read (${code}).`);
}

async function readText(filePath: string, encoding: string): Promise<string> {
  const { size } = await stat(filePath).catch(rejectUnreadableFile);
  if (size > MAX_IMPORT_BYTES) {
    throw new InvalidPayloadError(
      `The file has ${size} bytes and the limit is ${MAX_IMPORT_BYTES}. Split it into several.`,
    );
  }
  return decodePayload(
    await readFile(filePath).catch(rejectUnreadableFile),
    encoding,
    `The file cannot be decoded as ${encoding}. Name its encoding, such as --encoding latin1.`,
  );
}

export async function importFile(
  db: Database,
  importPayload: Importer,
  filePath: string,
  encoding: string,
): Promise<ImportReport> {
  return importPayload(db, await readText(filePath, encoding), {
    receivedAt: new Date(),
    reportProgress: (doneCount, totalCount) => console.error(`  ${doneCount} of ${totalCount}`),
  });
}
