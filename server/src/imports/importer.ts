import { z } from 'zod';
import type { Database } from '../db/database';

export const MAX_IMPORT_BYTES = 32 * 1024 * 1024;

interface ImportOptions {
  receivedAt: Date;
  reportProgress?: (doneCount: number, totalCount: number) => void;
}

export const importReportSchema = z.object({
  counts: z.record(z.number()).describe('Totals by outcome, such as stored or skipped'),
  warnings: z.array(z.string()).describe('Why records were skipped, with their positions'),
});
export type ImportReport = z.infer<typeof importReportSchema>;

/** Applies one payload in one transaction. The command and the signed feeds both call it. */
export type Importer = (
  db: Database,
  text: string,
  options: ImportOptions,
) => Promise<ImportReport>;

/** Refuses a whole payload. The message names the cause, and nothing has been changed. */
export class InvalidPayloadError extends Error {}
