import { compareByRecency } from './precedence';
import {
  compareByTime,
  hasVessel,
  isActual,
  isDifferentVessel,
  isOutbound,
  isSameLocation,
  isSameVessel,
  type TrackingEvent,
} from './trackingEvent';

/** A container leaves a port on one vessel and reaches a port on one vessel. */
function isCompetingCall(left: TrackingEvent, right: TrackingEvent): boolean {
  return (
    isOutbound(left) === isOutbound(right) &&
    left.mode === right.mode &&
    isSameLocation(left, right) &&
    isDifferentVessel(left, right)
  );
}

/**
 * Drops every event of a vessel that another vessel replaced on its leg. A vessel named by one of
 * `confirmedEvents` always stays. Among the others, the most recently reported one wins.
 */
export function dropReplacedVessels(
  events: TrackingEvent[],
  confirmedEvents: TrackingEvent[],
): TrackingEvent[] {
  const calls = events.filter(hasVessel);
  const keptCalls = calls.filter((call) =>
    confirmedEvents.some((event) => isSameVessel(event, call)),
  );
  const decidedCalls = new Set(keptCalls);
  const rankedCalls = calls.toSorted(
    (left, right) =>
      Number(isActual(right)) - Number(isActual(left)) ||
      compareByRecency(right, left) ||
      compareByTime(right, left),
  );
  for (const call of rankedCalls) {
    if (decidedCalls.has(call)) continue;
    const vesselCalls = calls.filter((other) => isSameVessel(call, other));
    const isReplaced = vesselCalls.some((own) =>
      keptCalls.some((kept) => isCompetingCall(own, kept)),
    );
    for (const vesselCall of vesselCalls) {
      decidedCalls.add(vesselCall);
      if (!isReplaced) keptCalls.push(vesselCall);
    }
  }
  const keptCallSet = new Set(keptCalls);
  return events.filter((event) => !hasVessel(event) || keptCallSet.has(event));
}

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
