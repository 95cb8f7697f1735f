import type { OffsetTime } from '../common/primitives';
import type { Container, ImportMilestones, ShipmentLocation } from '../shipments/shipment';
import {
  findDelivery,
  findFinalArrival,
  findFinalTerminalStay,
  type TerminalStay,
} from './destination';
import { findEtaEvent, isInfeasibleEstimate } from './eta';
import { buildItinerary, type Itinerary, type ItinerarySource } from './itinerary';
import { isLegDone } from './legs';
import { getUndeliveredStatus } from './status';
import { buildTimeline, getEventLocation } from './timeline';
import { hasLocation, isActual, isInbound, type TrackingEvent } from './trackingEvent';

type JourneyProgress = Omit<Container, 'number' | 'isoType'>;

/** Undefined when the feed starts in the middle of the journey. */
function findOrigin({ cargoEvents, legs }: Itinerary): TrackingEvent | undefined {
  const [first] = cargoEvents.filter(hasLocation);
  const origin = first && isActual(first) ? first : (legs[0]?.startEvents[0] ?? first);
  return origin && !isInbound(origin) ? origin : undefined;
}

/** The current or next vessel, or the last one once all have arrived. */
function findVesselEvent({ legs }: Itinerary): TrackingEvent | undefined {
  const vesselLegs = legs.filter(({ mode }) => mode === 'VESSEL');
  const leg = vesselLegs.find((candidate) => !isLegDone(candidate)) ?? vesselLegs.at(-1);
  return leg && [...leg.startEvents, ...leg.endEvents].find(({ vesselName }) => vesselName);
}

function getImportMilestones(
  stay: TerminalStay,
  itinerary: Itinerary,
  reusedAt?: OffsetTime,
): ImportMilestones | undefined {
  if (!stay.availability && isInfeasibleEstimate(stay.arrival, itinerary)) return undefined;
  const gateOut = stay.gateOut ?? itinerary.doorDelivery;
  return {
    terminal: getEventLocation(stay.arrival, itinerary),
    availableAt: (stay.availability ?? stay.arrival).time,
    isForecast: !stay.availability,
    gateOutAt: gateOut?.time,
    emptyReturnAt: itinerary.emptyReturn?.time ?? (gateOut && reusedAt),
  };
}

/** `reusedAt` is the start of the container's next journey. */
export function deriveJourneyProgress(
  source: ItinerarySource,
  reusedAt?: OffsetTime,
): JourneyProgress {
  const itinerary = buildItinerary(source);
  const stay = findFinalTerminalStay(itinerary);
  const finalArrival = findFinalArrival(itinerary, stay);
  const delivery = findDelivery(itinerary, stay);
  const etaEvent = findEtaEvent(itinerary, finalArrival);
  const vesselEvent = findVesselEvent(itinerary);
  const events = buildTimeline(itinerary, finalArrival);
  const legsTotal = itinerary.legs.length + Number(itinerary.hasUnknownOnwardLeg);

  function findLocation(event?: TrackingEvent): ShipmentLocation | undefined {
    return event && hasLocation(event) ? getEventLocation(event, itinerary) : undefined;
  }

  return {
    status: delivery ? 'DELIVERED' : getUndeliveredStatus(itinerary, stay),
    origin: findLocation(findOrigin(itinerary)),
    destination: findLocation(finalArrival) ?? findLocation(stay?.arrival ?? delivery),
    eta: etaEvent?.time,
    etaLocation: findLocation(etaEvent),
    vessel: vesselEvent?.vesselName,
    voyage: vesselEvent?.voyage,
    lastEvent: events.find((event) => event.isActual),
    legsDone: delivery ? legsTotal : itinerary.legs.filter(isLegDone).length,
    legsTotal,
    deliveredAt: delivery?.time,
    events,
    importMilestones: stay && getImportMilestones(stay, itinerary, reusedAt),
  };
}
