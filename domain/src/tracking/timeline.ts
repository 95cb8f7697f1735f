import type { ShipmentEvent, ShipmentLocation } from '../shipments/shipment';
import { describeEvent, type EventRole } from './eventDescriptions';
import { isDoorArrival, type Itinerary } from './itinerary';
import { isActual, isGateIn, type TrackingEvent } from './trackingEvent';

/** Named as the feed names it. The server substitutes the name in its locations table. */
export function getEventLocation(event: TrackingEvent, { timeline }: Itinerary): ShipmentLocation {
  const { locode, locationName, facilityType } = event;
  const isNamedFacility = (other: TrackingEvent): boolean =>
    other.locode === locode && other.facilityType === facilityType && Boolean(other.locationName);
  const name = locationName ?? (locode && timeline.find(isNamedFacility)?.locationName);
  return { name: name ?? locode ?? '', locode };
}

function isTransshipmentDischarge(event: TrackingEvent, itinerary: Itinerary): boolean {
  const { legs, hasUnknownOnwardLeg } = itinerary;
  if (event.code !== 'DISC' || event.mode !== 'VESSEL') return false;
  const legIndex = legs.findIndex(({ endEvents }) => endEvents.includes(event));
  if (legIndex === -1) return false;
  return hasUnknownOnwardLeg || legs.slice(legIndex + 1).some(({ mode }) => mode === 'VESSEL');
}

function getEventRole(
  event: TrackingEvent,
  itinerary: Itinerary,
  finalArrival?: TrackingEvent,
): EventRole | undefined {
  if (event === finalArrival && isDoorArrival(event)) return 'DOOR_DELIVERY';
  if (isTransshipmentDischarge(event, itinerary)) return 'TRANSSHIPMENT';
  const isAfterCargo = itinerary.cargoEvents.some(({ timeMs }) => timeMs < event.timeMs);
  return event.isEmpty && isGateIn(event) && isAfterCargo ? 'EMPTY_RETURN' : undefined;
}

/** The events that a customer sees, newest first. */
export function buildTimeline(itinerary: Itinerary, finalArrival?: TrackingEvent): ShipmentEvent[] {
  return itinerary.timeline.toReversed().flatMap((event) => {
    const description = describeEvent(event, getEventRole(event, itinerary, finalArrival));
    if (!description) return [];
    return {
      code: event.code,
      description,
      location: getEventLocation(event, itinerary).name,
      locode: event.locode,
      mode: event.mode,
      vessel: event.vesselName,
      voyage: event.voyage,
      time: event.time,
      isActual: isActual(event),
    };
  });
}
