import type { ShipmentStatus } from '../shipments/shipment';
import type { TerminalStay } from './destination';
import type { Itinerary } from './itinerary';
import { isLegDone, isLegStarted, isLegToTerminal } from './legs';
import { isActual, isActualMovement, isGateIn, isGateOut, isTransportEvent } from './trackingEvent';

function getStatusBeforeFirstLeg({ timeline, cargoEvents }: Itinerary): ShipmentStatus {
  const lastMovement = timeline.findLast(isActualMovement);
  if (!lastMovement) return 'BOOKED';
  if (lastMovement.isEmpty && isGateIn(lastMovement)) return 'UNKNOWN';
  if (lastMovement.code === 'DISC' || cargoEvents.filter(isActual).some(isGateIn)) return 'GATE_IN';
  const isLeavingPort =
    !lastMovement.isEmpty && isGateOut(lastMovement) && lastMovement.facilityType === 'POTE';
  return isLeavingPort || lastMovement.mode === 'VESSEL' ? 'UNKNOWN' : 'BOOKED';
}

export function getUndeliveredStatus(itinerary: Itinerary, stay?: TerminalStay): ShipmentStatus {
  const { legs, cargoEvents, hasUnknownOnwardLeg, isCancelled } = itinerary;
  if (isCancelled) return 'UNKNOWN';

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
  const laterLegs = legs.slice(legs.indexOf(leg) + 1);
  const isAtHub = hasUnknownOnwardLeg || laterLegs.some(isLegToTerminal);
  if (!isAtHub && stay?.availability) return 'DISCHARGED';
  if (isGateIn(lastEvent)) {
    if (!hasSailed) return 'GATE_IN';
    return isAtHub ? 'TRANSSHIPMENT' : 'IN_TRANSIT';
  }
  const isOnBoard = leg.endEvents.filter(isActual).every(isTransportEvent);
  if (isOnBoard) return 'IN_TRANSIT';
  return isAtHub ? 'TRANSSHIPMENT' : 'DISCHARGED';
}
