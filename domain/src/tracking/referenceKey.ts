import type { ReferenceType } from '../shipments/shipment';

/** A normalized reference with its type, since one number can be both a booking and a B/L. */
export type ReferenceKey = `${ReferenceType}:${string}`;

export function createReferenceKey(refType: ReferenceType, reference: string): ReferenceKey {
  return `${refType}:${reference}`;
}

export function getReferenceType(key: ReferenceKey): ReferenceType {
  return key.slice(0, key.indexOf(':')) as ReferenceType;
}

export function getReference(key: ReferenceKey): string {
  return key.slice(key.indexOf(':') + 1);
}

export function filterByType(keys: ReferenceKey[], refType: ReferenceType): ReferenceKey[] {
  return keys.filter((key) => getReferenceType(key) === refType);
}

export function hasSharedDocument(left: ReferenceKey[], right: ReferenceKey[]): boolean {
  return left.some((key) => right.includes(key));
}

/** True when both lists name bookings, or both name B/Ls, and have none of those in common. */
export function hasConflictingDocuments(left: ReferenceKey[], right: ReferenceKey[]): boolean {
  return (['BOOKING', 'BL'] as const).some((refType) => {
    const leftKeys = filterByType(left, refType);
    const rightKeys = filterByType(right, refType);
    return leftKeys.length > 0 && rightKeys.length > 0 && !hasSharedDocument(leftKeys, rightKeys);
  });
}
