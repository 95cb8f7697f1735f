import type { ShipmentStatus } from '../shipments/shipment';
import type { TerminalStay } from './destination';
import type { Itinerary } from './itinerary';
import { isLegDone, isLegStarted } from './legs';
import { isActual, isGateIn, isGateOut, isMovement, isTransportEvent } from './trackingEvent';

const CANCELLATION_CODES = ['REJE', 'VOID', 'CANC'];

function getStatusBeforeFirstLeg({ timeline, cargoEvents }: Itinerary): ShipmentStatus {
  const actuals = timeline.filter(isActual);
  const lastMovement = actuals.findLast(isMovement);
  if (!lastMovement) {
    const bookingEvent = actuals.findLast(({ documentType }) => documentType === 'BKG');
    return bookingEvent && CANCELLATION_CODES.includes(bookingEvent.code) ? 'UNKNOWN' : 'BOOKED';
  }
  if (lastMovement.isEmpty && isGateIn(lastMovement)) return 'UNKNOWN';
  if (lastMovement.code === 'DISC' || cargoEvents.filter(isActual).some(isGateIn)) return 'GATE_IN';
  const isLeavingPort =
    !lastMovement.isEmpty && isGateOut(lastMovement) && lastMovement.facilityType === 'POTE';
  return isLeavingPort || lastMovement.mode === 'VESSEL' ? 'UNKNOWN' : 'BOOKED';
}

export function getUndeliveredStatus(itinerary: Itinerary, stay?: TerminalStay): ShipmentStatus {
  const { legs, cargoEvents, hasUnknownOnwardLeg } = itinerary;
  const leg = legs.findLast(isLegStarted);
  const lastEvent = cargoEvents.findLast(isActual);
  if (!leg || !lastEvent) return getStatusBeforeFirstLeg(itinerary);

  const hasSailed = legs.some((other) => other.mode === 'VESSEL' && isLegDone(other));
  if (!isLegDone(leg)) {
    const hasDeparted = [...leg.startEvents.filter(isActual), lastEvent].some(isTransportEvent);
    if (hasDeparted) return 'IN_TRANSIT';
    return hasSailed ? 'TRANSSHIPMENT' : 'LOADED';
  }

  if (isGateOut(lastEvent)) return 'IN_TRANSIT';
  const isAtHub = hasUnknownOnwardLeg || leg !== legs.at(-1);
  if (!isAtHub && stay?.availability) return 'DISCHARGED';
  if (isGateIn(lastEvent)) return hasSailed ? 'IN_TRANSIT' : 'GATE_IN';
  const isOnBoard = leg.endEvents.filter(isActual).every(isTransportEvent);
  if (isOnBoard) return 'IN_TRANSIT';
  return isAtHub ? 'TRANSSHIPMENT' : 'DISCHARGED';
}
