import type { ReferenceType } from './shipment';

export interface ShipmentReference {
  reference: string;
  refType: ReferenceType;
}

const CONTAINER_NUMBER_PATTERN = /^[A-Z]{4}\d{7}$/;
const BOOKING_NUMBER_PATTERN = /^\d{8,10}$/;
const DOCUMENT_NUMBER_PATTERN = /^[A-Z0-9]{6,20}$/;

/** A character's index is its ISO 6346 value. The standard skips multiples of 11. */
const ISO_6346_ALPHABET = '0123456789A_BCDEFGHIJK_LMNOPQRSTU_VWXYZ';

/** Drops case, spaces (invisible ones too), dashes, slashes, dots and brackets. */
export function normalizeReference(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\u00ad\u200b-\u2015\u2060\u2212\-_./\\()[\]{}]/g, '');
}

export function detectReferenceType(reference: string): ReferenceType {
  if (CONTAINER_NUMBER_PATTERN.test(reference)) return 'CONTAINER';
  return BOOKING_NUMBER_PATTERN.test(reference) ? 'BOOKING' : 'BL';
}

/** The ISO 6346 check digit for the first ten characters of a container number. */
export function computeCheckDigit(containerNumber: string): number {
  const weightedSum = [...containerNumber.slice(0, 10)].reduce(
    (sum, character, index) => sum + ISO_6346_ALPHABET.indexOf(character) * 2 ** index,
    0,
  );
  return (weightedSum % 11) % 10;
}

/** Real bookings can have letters, so both document types accept the B/L format. */
export function isValidReference(reference: string, refType: ReferenceType): boolean {
  if (refType !== 'CONTAINER') return DOCUMENT_NUMBER_PATTERN.test(reference);
  return (
    CONTAINER_NUMBER_PATTERN.test(reference) &&
    reference.endsWith(String(computeCheckDigit(reference)))
  );
}
