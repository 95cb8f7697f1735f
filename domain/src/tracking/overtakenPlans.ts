import { compareByRecency, isCompatibleMode } from './precedence';
import {
  hasVessel,
  isActual,
  isAtCustomerSite,
  isCargoMovement,
  isGateIn,
  isGateOut,
  isInbound,
  isOutbound,
  isSameLocation,
  isSameVessel,
  type TrackingEvent,
} from './trackingEvent';
import { dropReplacedVessels } from './vesselChanges';

/** True when `actual`, at the location of `plan`, can only have happened after it. */
function isLaterStep(actual: TrackingEvent, plan: TrackingEvent): boolean {
  if (isOutbound(actual) && actual.mode !== 'TRUCK') {
    if (!isOutbound(plan) || plan.mode === 'TRUCK') return true;
    return actual.code === 'DEPA' || !isCompatibleMode(actual, plan);
  }
  if (plan.code === 'STUF') return true;
  if (!isInbound(plan) || isAtCustomerSite(plan) !== isAtCustomerSite(actual)) return false;
  if (isGateOut(actual)) return plan.mode !== 'TRUCK';
  return ['DISC', 'GTIN', 'DROP'].includes(actual.code) && isCompatibleMode(actual, plan);
}

/** The plans that connect, leg by leg, to the container's last actual movement. */
function findOnwardPlans(events: TrackingEvent[]): Set<TrackingEvent> {
  const cargoEvents = events.filter(isCargoMovement);
  const plans = cargoEvents.filter((event) => !isActual(event));
  const reached = new Set(cargoEvents.filter(isActual).slice(-1));
  for (const event of reached) {
    for (const plan of plans) {
      const isSameTransport = hasVessel(event)
        ? isSameVessel(event, plan)
        : event.mode === plan.mode && event.timeMs < plan.timeMs;
      const isNext = isOutbound(event)
        ? isInbound(plan) && isSameTransport
        : isSameLocation(event, plan);
      if (isNext) reached.add(plan);
    }
  }
  return reached;
}

/** True when the cargo is already beyond `plan`. A plan that is merely overdue is not passed. */
function isPassed(plan: TrackingEvent, cargoActuals: TrackingEvent[], isOnward: boolean): boolean {
  const lastActual = cargoActuals.at(-1);
  if (!lastActual) return false;
  if (plan.isEmpty) return isGateOut(plan) || (!isGateIn(plan) && plan.timeMs < lastActual.timeMs);

  const localActuals = cargoActuals.filter((actual) => isSameLocation(actual, plan));
  if (localActuals.length === 0) {
    return (
      !isOnward && cargoActuals.some((actual) => isOutbound(actual) && actual.timeMs > plan.timeMs)
    );
  }
  if (!isSameLocation(lastActual, plan)) return true;
  return localActuals.some((actual) => isLaterStep(actual, plan));
}

/** The container stays on board where its vessel both arrives and departs. */
function isIntermediateCall(call: TrackingEvent, events: TrackingEvent[]): boolean {
  return events.some(
    (other) =>
      isOutbound(other) !== isOutbound(call) &&
      isSameVessel(other, call) &&
      isSameLocation(other, call),
  );
}

/** True when the same vessel loads or discharges the container in another port instead. */
function isDiverted(plan: TrackingEvent, events: TrackingEvent[]): boolean {
  const isEndOfLeg = !isIntermediateCall(plan, events);
  const overridesPlan = (other: TrackingEvent): boolean => {
    // An arrival without a discharge may be an intermediate call.
    if (isActual(other) && isInbound(other)) return other.code === 'DISC';
    return isEndOfLeg && (isActual(other) || compareByRecency(other, plan) > 0);
  };
  return events.some(
    (other) =>
      isOutbound(other) === isOutbound(plan) &&
      isSameVessel(other, plan) &&
      !isSameLocation(other, plan) &&
      overridesPlan(other) &&
      !isIntermediateCall(other, events),
  );
}

/** The plans that depended on one of the `diverted` arrivals. */
function findOrphanedPlans(diverted: TrackingEvent[], events: TrackingEvent[]): TrackingEvent[] {
  const arrivals = events.filter((event) => isInbound(event) && !isAtCustomerSite(event));
  const omittedCalls = diverted.filter(
    (call) => isInbound(call) && !arrivals.some((arrival) => isSameLocation(arrival, call)),
  );
  const plans = events.filter((event) => !isActual(event));
  const lastLoad = events.findLast((event) => isActual(event) && isOutbound(event));
  return omittedCalls.flatMap((call) => {
    const localPlans = plans.filter(
      (plan) => isSameLocation(plan, call) && !isAtCustomerSite(plan),
    );
    // Until the container moves on, the connection's arrival is all that names the destination.
    if (!lastLoad || isSameVessel(lastLoad, call)) return localPlans;
    return plans.filter((plan) =>
      localPlans.some((local) => local === plan || isSameVessel(local, plan)),
    );
  });
}

/** A discharge or gate-out that is still planned for a time before a delayed arrival. */
function isBeforeArrival(plan: TrackingEvent, events: TrackingEvent[]): boolean {
  if (plan.isEmpty || (plan.code !== 'DISC' && !isGateOut(plan))) return false;
  return events.some(
    (arrival) =>
      arrival.code === 'ARRI' &&
      arrival.mode !== 'TRUCK' &&
      arrival.timeMs > plan.timeMs &&
      isSameLocation(arrival, plan),
  );
}

/** `events` holds one version of each milestone, in time order. */
export function dropOvertakenPlans(events: TrackingEvent[]): TrackingEvent[] {
  const diverted = events.filter((event) => !isActual(event) && isDiverted(event, events));
  const remaining = dropReplacedVessels(events.filter((event) => !diverted.includes(event)));
  const orphaned = findOrphanedPlans(diverted, remaining);
  const onwardPlans = findOnwardPlans(remaining);
  const cargoActuals = remaining.filter((event) => isActual(event) && isCargoMovement(event));
  const isOvertaken = (plan: TrackingEvent): boolean =>
    orphaned.includes(plan) ||
    isPassed(plan, cargoActuals, onwardPlans.has(plan)) ||
    isBeforeArrival(plan, remaining);
  return remaining.filter((event) => isActual(event) || !isOvertaken(event));
}
