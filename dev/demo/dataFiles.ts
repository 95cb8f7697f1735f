import { readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';
import type { z } from 'zod';

export function readDataFile(fileName: string): string {
  return readFileSync(path.join(__dirname, 'data', fileName), 'utf-8');
}

export function readCsvRows<Row>(
  fileName: string,
  rowSchema: z.ZodType<Row, z.ZodTypeDef, unknown>,
): Row[] {
  const { data } = Papa.parse(readDataFile(fileName), { header: true, skipEmptyLines: true });
  return rowSchema.array().parse(data);
}
