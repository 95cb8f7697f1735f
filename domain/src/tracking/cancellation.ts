import { hasConflictingDocuments } from './referenceKey';
import {
  compareByTime,
  isActual,
  isInbound,
  isOutbound,
  type TrackingEvent,
} from './trackingEvent';

const CANCELLATION_CODES = ['REJE', 'VOID', 'CANC'];

/** False when the cargo was shipped regardless, or moved to another booking. */
export function isBookingCancelled(events: TrackingEvent[]): boolean {
  const actuals = events.filter(isActual);
  const lastBookingEvent = actuals
    .filter(({ documentType }) => documentType === 'BKG')
    .sort(compareByTime)
    .at(-1);
  if (!lastBookingEvent || !CANCELLATION_CODES.includes(lastBookingEvent.code)) return false;

  const isShipped = actuals.some(
    (event) => event.mode !== 'TRUCK' && (isOutbound(event) || isInbound(event)),
  );
  const isRebooked = events.some(({ documents }) =>
    hasConflictingDocuments(documents, lastBookingEvent.documents),
  );
  return !isShipped && !isRebooked;
}
