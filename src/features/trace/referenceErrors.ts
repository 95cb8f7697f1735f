import { isValidReference, type ShipmentReference } from '@fairlead/domain/shipments/reference';
import type { ReferenceType } from '@fairlead/domain/shipments/shipment';
import { MAX_WATCHED_SHIPMENTS } from '@fairlead/domain/shipments/traceEndpoints';

export const WATCH_LIMIT_MESSAGE = `You can watch up to ${MAX_WATCHED_SHIPMENTS} shipments.`;

const FORMAT_MESSAGES: Record<ReferenceType, string> = {
  BL: 'A B/L number has 6 to 20 letters or digits.',
  BOOKING: 'A booking number has 6 to 20 letters or digits.',
  CONTAINER: 'Check the container number.',
};

export function getReferenceError({ reference, refType }: ShipmentReference): string | undefined {
  if (reference === '') return 'Enter a B/L, booking or container number.';
  return isValidReference(reference, refType) ? undefined : FORMAT_MESSAGES[refType];
}
