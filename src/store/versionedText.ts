import { z } from 'zod';
import type { StoredFormat } from './types';

const envelopeSchema = z.object({ version: z.number().int().positive(), value: z.unknown() });

function getCurrentVersion({ migrations = [] }: StoredFormat): number {
  return migrations.length + 1;
}

export function encodeVersionedText(format: StoredFormat, value: unknown): string {
  return JSON.stringify({ version: getCurrentVersion(format), value });
}

/** Undefined when the text is damaged or was written by a newer release. */
export function decodeVersionedText<Value>(
  format: StoredFormat<Value>,
  text: string,
): Value | undefined {
  try {
    const { version, value } = envelopeSchema.parse(JSON.parse(text));
    if (version > getCurrentVersion(format)) return undefined;
    const pendingMigrations = format.migrations?.slice(version - 1) ?? [];
    return format.schema.parse(pendingMigrations.reduce((older, migrate) => migrate(older), value));
  } catch {
    return undefined;
  }
}
