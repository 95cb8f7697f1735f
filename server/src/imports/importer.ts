import type { Database } from '../db/database';

export const MAX_IMPORT_BYTES = 32 * 1024 * 1024;

export interface ImportOptions {
  receivedAt: Date;
  reportProgress?: (doneCount: number, totalCount: number) => void;
}

export interface ImportReport {
  /** Totals by outcome, such as `{ stored: 12, unchanged: 3, skipped: 1 }`. */
  counts: Record<string, number>;
  /** Why records were skipped, each with its position in the input. */
  warnings: string[];
}

/** Applies one payload in one transaction. The command and the signed feeds both call it. */
export type Importer = (
  db: Database,
  text: string,
  options: ImportOptions,
) => Promise<ImportReport>;

/** Refuses a whole payload. The message names the cause, and nothing has been changed. */
export class InvalidPayloadError extends Error {}
