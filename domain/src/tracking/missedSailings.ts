import {
  isActual,
  isCargoMovement,
  isDifferentVessel,
  isOutbound,
  isSameLocation,
  isSameVessel,
  REPORTING_TOLERANCE_MS,
  type TrackingEvent,
} from './trackingEvent';

/** The loads and discharges of a container that was taken off again in its port of loading. */
export function findReversedLoads(events: TrackingEvent[]): TrackingEvent[] {
  const loads = events.filter((event) => isActual(event) && event.code === 'LOAD');
  const discharges = events.filter((event) => isActual(event) && event.code === 'DISC');
  return discharges.flatMap((discharge) => {
    const reversedLoads = loads.filter(
      (load) =>
        load.timeMs < discharge.timeMs &&
        isSameLocation(load, discharge) &&
        isSameVessel(load, discharge),
    );
    return reversedLoads.length > 0 ? [...reversedLoads, discharge] : [];
  });
}

/** True when the container reached the port after `departure`, or was then given a later vessel. */
function isMissedDeparture(departure: TrackingEvent, events: TrackingEvent[]): boolean {
  const localEvents = events.filter((event) => isSameLocation(event, departure));
  const containerMovements = localEvents.filter(
    (event) => event.containerNumber && isActual(event) && isCargoMovement(event),
  );
  const isTooLate =
    containerMovements.length > 0 &&
    containerMovements.every(({ timeMs }) => timeMs > departure.timeMs + REPORTING_TOLERANCE_MS);
  const isReplanned = localEvents.some(
    (event) =>
      isOutbound(event) &&
      isDifferentVessel(event, departure) &&
      event.timeMs > departure.timeMs &&
      event.reportedAtMs > departure.reportedAtMs,
  );
  return isTooLate || isReplanned;
}

/** Drops `reversedLoads`, and every event of a vessel that sailed without the container. */
export function dropMissedSailings(
  events: TrackingEvent[],
  reversedLoads: TrackingEvent[],
): TrackingEvent[] {
  const remaining = events.filter((event) => !reversedLoads.includes(event));
  const actuals = remaining.filter(isActual);
  const hasCarriedContainer = (call: TrackingEvent): boolean =>
    actuals.some(
      (event) => (event.code === 'LOAD' || event.code === 'DISC') && isSameVessel(event, call),
    );

  const missedDepartures = actuals.filter(
    (event) => event.code === 'DEPA' && !event.containerNumber && isMissedDeparture(event, events),
  );
  const missedCalls = [...reversedLoads, ...missedDepartures].filter(
    (call) => !hasCarriedContainer(call),
  );
  return remaining.filter((event) => !missedCalls.some((call) => isSameVessel(event, call)));
}
