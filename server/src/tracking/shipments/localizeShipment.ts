import type { OffsetTime } from '@fairlead/domain/common/primitives';
import type { Location } from '@fairlead/domain/locations/location';
import type {
  ImportMilestones,
  JourneySummary,
  Shipment,
  ShipmentEvent,
  ShipmentLocation,
} from '@fairlead/domain/shipments/shipment';
import { formatZonedTime } from '../../time/zonedTime';

export function listLocodes({ events, containers }: Omit<Shipment, 'id'>): string[] {
  return [...events, ...containers.flatMap((container) => container.events)].flatMap(
    ({ locode }) => locode ?? [],
  );
}

/**
 * Gives each known location its name, coordinates and local time. The others keep the feed's
 * name and offset. The result can be localized again after `locations` has changed.
 */
export function localizeShipment(shipment: Shipment, locations: Map<string, Location>): Shipment {
  function localizeTime(time: OffsetTime, locode = ''): OffsetTime {
    const timeZone = locations.get(locode)?.timeZone;
    return timeZone ? formatZonedTime(Date.parse(time), timeZone) : time;
  }

  function localizeLocation({ name, locode }: ShipmentLocation): ShipmentLocation {
    const known = locations.get(locode ?? '');
    return {
      name: known?.name ?? name,
      locode,
      lat: known?.lat ?? undefined,
      lng: known?.lng ?? undefined,
    };
  }

  function localizeEvent(event: ShipmentEvent): ShipmentEvent {
    const location = locations.get(event.locode ?? '')?.name ?? event.location;
    return { ...event, location, time: localizeTime(event.time, event.locode) };
  }

  function localizeMilestones(milestones: ImportMilestones): ImportMilestones {
    const { terminal, availableAt, gateOutAt, emptyReturnAt } = milestones;
    return {
      ...milestones,
      terminal: localizeLocation(terminal),
      availableAt: localizeTime(availableAt, terminal.locode),
      gateOutAt: gateOutAt && localizeTime(gateOutAt, terminal.locode),
      emptyReturnAt: emptyReturnAt && localizeTime(emptyReturnAt, terminal.locode),
    };
  }

  function localizeJourney<Journey extends JourneySummary & { events: ShipmentEvent[] }>(
    journey: Journey,
  ): Journey {
    const { origin, destination, eta, etaLocation, lastEvent, deliveredAt, events } = journey;
    return {
      ...journey,
      origin: origin && localizeLocation(origin),
      destination: destination && localizeLocation(destination),
      eta: eta && localizeTime(eta, etaLocation?.locode),
      etaLocation: etaLocation && localizeLocation(etaLocation),
      lastEvent: lastEvent && localizeEvent(lastEvent),
      deliveredAt: deliveredAt && localizeTime(deliveredAt, destination?.locode),
      events: events.map(localizeEvent),
    };
  }

  const containers = shipment.containers.map((container) => ({
    ...localizeJourney(container),
    importMilestones: container.importMilestones && localizeMilestones(container.importMilestones),
  }));
  return { ...localizeJourney(shipment), containers };
}
