import {
  detectReferenceType,
  isValidReference,
  normalizeReference,
} from '@fairlead/domain/shipments/reference';
import type { ReferenceType } from '@fairlead/domain/shipments/shipment';
import { createReferenceKey, type ReferenceKey } from '@fairlead/domain/tracking/referenceKey';
import { HttpProblem } from '../http/problem';

/** Real B/Ls can be all digits and real bookings can have letters. */
const FALLBACK_TYPES: Record<ReferenceType, ReferenceType> = {
  BL: 'BOOKING',
  BOOKING: 'BL',
  CONTAINER: 'CONTAINER',
};

function describeInvalidReference(reference: string, refType: ReferenceType): string {
  if (refType !== 'CONTAINER') {
    return 'Expected a booking or B/L number of 6 to 20 letters and digits';
  }
  return detectReferenceType(reference) === 'CONTAINER'
    ? 'The container number does not match its ISO 6346 check digit'
    : 'Expected a container number of 4 letters and 7 digits';
}

/** Answers 400, naming `parameterName`, when the reference is malformed. */
export function parseLookupKeys(
  { ref, type }: { ref: string; type?: ReferenceType },
  parameterName: string,
): [key: ReferenceKey, fallbackKey: ReferenceKey] {
  const reference = normalizeReference(ref);
  const refType = type ?? detectReferenceType(reference);
  if (!isValidReference(reference, refType)) {
    throw new HttpProblem(400, `${parameterName}: ${describeInvalidReference(reference, refType)}`);
  }
  return [
    createReferenceKey(refType, reference),
    createReferenceKey(FALLBACK_TYPES[refType], reference),
  ];
}
