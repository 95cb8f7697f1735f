import { createHash } from 'node:crypto';

/** 132 bits, which keeps the indexes small. */
const DIGEST_LENGTH = 22;

export function computeDigest(text: string): string {
  return createHash('sha256').update(text).digest('base64url').slice(0, DIGEST_LENGTH);
}
