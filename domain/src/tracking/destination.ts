import { isDoorArrival, type Itinerary } from './itinerary';
import { getLegArrival, isLegDone, isLegStarted, isLegToTerminal, type Leg } from './legs';
import {
  isActual,
  isAtCustomerSite,
  isByRailOrBarge,
  isGateIn,
  isGateOut,
  isSameLocation,
  type TrackingEvent,
} from './trackingEvent';

/** The container's stay at the terminal where the consignee collects it. */
export interface TerminalStay {
  /** Actual or planned. */
  arrival: TrackingEvent;
  /** The actual event from which the container could be collected. */
  availability?: TrackingEvent;
  gateOut?: TrackingEvent;
}

function isTruckPickup(event: TrackingEvent): boolean {
  if (isGateOut(event)) return !isByRailOrBarge(event);
  return event.code === 'DEPA' && event.mode === 'TRUCK' && !isAtCustomerSite(event);
}

/** The container is handed to a train or barge, so its terminal is not the final one. */
function isInlandHandover(event: TrackingEvent): boolean {
  if (isGateOut(event)) return isByRailOrBarge(event);
  return isGateIn(event) && event.facilityType === 'RAMP' && !isByRailOrBarge(event);
}

/** The events from the end of `leg` on. */
function getEventsAfter(leg: Leg, { cargoEvents, legs }: Itinerary): TrackingEvent[] {
  const earlierLegEvents = legs
    .slice(0, legs.indexOf(leg))
    .flatMap(({ startEvents, endEvents }) => [...startEvents, ...endEvents]);
  const passedEvents = [...earlierLegEvents, ...leg.startEvents];
  return cargoEvents
    .slice(cargoEvents.findIndex((event) => leg.endEvents.includes(event)))
    .filter(
      (event) =>
        leg.endEvents.includes(event) ||
        !passedEvents.some((passed) => isSameLocation(passed, event)),
    );
}

/** Undefined while the feed has named only a hub. */
export function findFinalTerminalStay(itinerary: Itinerary): TerminalStay | undefined {
  const leg = itinerary.legs.findLast(isLegToTerminal);
  const legArrival = leg && getLegArrival(leg);
  if (!leg || !legArrival || itinerary.hasUnknownOnwardLeg) return undefined;

  // Some feeds report an inland move by its gate events alone.
  const laterEvents = getEventsAfter(leg, itinerary);
  const inlandGateIn = laterEvents.findLast(
    (event) => isGateIn(event) && !isSameLocation(event, legArrival),
  );
  const arrival = inlandGateIn ?? legArrival;
  const localEvents = laterEvents.filter((event) => isSameLocation(event, arrival));
  const isSeaport = arrival.mode === 'VESSEL';
  const actuals = localEvents.filter(isActual);
  const pickups = actuals.slice(actuals.findLastIndex(isGateIn) + 1).filter(isTruckPickup);
  const gateOut = pickups.find(isGateOut) ?? pickups[0];
  const handovers = localEvents.filter(
    (event) => isInlandHandover(event) && (isSeaport || isGateOut(event)),
  );
  if (!gateOut && handovers.length > 0) return undefined;

  const hasLeft = Boolean(gateOut ?? itinerary.doorDelivery ?? itinerary.emptyReturn);
  const discharge = isSeaport ? actuals.find(({ code }) => code === 'DISC') : undefined;
  return {
    arrival,
    availability: discharge ?? (hasLeft || !isSeaport ? actuals[0] : undefined),
    gateOut,
  };
}

/** The actual or planned arrival at the consignee's door, or else at the final terminal. */
export function findFinalArrival(
  { cargoEvents, doorDelivery }: Itinerary,
  stay?: TerminalStay,
): TrackingEvent | undefined {
  if (doorDelivery || !stay) return doorDelivery;
  const firstVesselIndex = cargoEvents.findIndex(({ mode }) => mode === 'VESSEL');
  const importEvents = cargoEvents.slice(firstVesselIndex + 1);
  return importEvents.find((event) => !isActual(event) && isDoorArrival(event)) ?? stay.arrival;
}

/** Delivery to the door, the truck gate-out at the final terminal, or what implies one of them. */
export function findDelivery(itinerary: Itinerary, stay?: TerminalStay): TrackingEvent | undefined {
  const { timeline, cargoEvents, legs, doorDelivery, emptyReturn } = itinerary;
  if (doorDelivery) return doorDelivery;
  const stripping = timeline.findLast((event) => isActual(event) && event.code === 'STRP');
  if (emptyReturn) {
    const isCancelledExport = !legs.some(isLegStarted) && cargoEvents.some(isGateIn);
    const lastPickup = cargoEvents.slice(-1).find(isTruckPickup);
    return isCancelledExport
      ? undefined
      : (stay?.gateOut ?? lastPickup ?? stripping ?? emptyReturn);
  }
  if (!stay || !legs.every(isLegDone)) return undefined;
  const isDoorPending = findFinalArrival(itinerary, stay) !== stay.arrival;
  if (stay.gateOut && !isDoorPending) return stay.gateOut;
  return stripping && stripping.timeMs > stay.arrival.timeMs ? stripping : undefined;
}
