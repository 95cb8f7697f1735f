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

/** A container's own actual event proves the vessel. One linked by document may be a sibling's. */
function getEvidenceRank(call: TrackingEvent): number {
  return isActual(call) ? 1 + Number(Boolean(call.containerNumber)) : 0;
}

/** The calls of each vessel, with the best attested and most recently reported vessel first. */
function groupByVessel(calls: TrackingEvent[]): TrackingEvent[][] {
  const rankedCalls = calls.toSorted(
    (left, right) =>
      getEvidenceRank(right) - getEvidenceRank(left) ||
      compareByRecency(right, left) ||
      compareByTime(right, left),
  );
  const groups: TrackingEvent[][] = [];
  for (const call of rankedCalls) {
    const group = groups.find((members) => members.some((member) => isSameVessel(member, call)));
    if (group) group.push(call);
    else groups.push([call]);
  }
  return groups;
}

/** A middle leg whose feeding vessel and onward vessel were both replaced via other hubs. */
function isDisconnected(
  vesselCalls: TrackingEvent[],
  keptCalls: TrackingEvent[],
  replacedCalls: TrackingEvent[],
): boolean {
  const hasConnection = (call: TrackingEvent, others: TrackingEvent[]): boolean =>
    others.some((other) => isOutbound(other) !== isOutbound(call) && isSameLocation(other, call));
  return (
    new Set(vesselCalls.map(isOutbound)).size === 2 &&
    vesselCalls.every(
      (call) =>
        !isActual(call) && hasConnection(call, replacedCalls) && !hasConnection(call, keptCalls),
    )
  );
}

/** Drops every event of a vessel that another vessel replaced on its leg. */
export function dropReplacedVessels(events: TrackingEvent[]): TrackingEvent[] {
  const vessels = groupByVessel(events.filter(hasVessel));
  const keptCalls: TrackingEvent[] = [];
  const replacedCalls: TrackingEvent[] = [];
  for (const calls of vessels) {
    const isProven = calls.some((call) => isActual(call) && call.containerNumber);
    const hasCompetitor = calls.some((call) =>
      keptCalls.some((kept) => isCompetingCall(call, kept)),
    );
    if (hasCompetitor && !isProven) replacedCalls.push(...calls);
    else keptCalls.push(...calls);
  }
  const disconnected = vessels.filter((calls) => isDisconnected(calls, keptCalls, replacedCalls));
  const droppedCalls = new Set([...replacedCalls, ...disconnected.flat()]);
  return events.filter((event) => !droppedCalls.has(event));
}
