import { DAY_MS } from '../common/calendar';
import {
  compareByTime,
  isActual,
  isAtCustomerSite,
  isByRailOrBarge,
  isDifferentVessel,
  isSameLocation,
  type TrackingEvent,
} from './trackingEvent';

const CLASSIFIER_RANKS = { PLN: 0, EST: 1, ACT: 2 };

/** A container can pass one gate twice. Actuals further apart than this are separate events. */
const CORRECTION_WINDOW_MS = 2 * DAY_MS;

/** Positive when `left` was reported later, and zero when both came together. */
export function compareByRecency(left: TrackingEvent, right: TrackingEvent): number {
  return (
    left.reportedAtMs - right.reportedAtMs ||
    left.lastImportId - right.lastImportId ||
    left.firstImportId - right.firstImportId
  );
}

function compareByPrecedence(left: TrackingEvent, right: TrackingEvent): number {
  return (
    CLASSIFIER_RANKS[left.classifier] - CLASSIFIER_RANKS[right.classifier] ||
    compareByRecency(left, right) ||
    compareByTime(left, right)
  );
}

/** Rail and barge substitute for each other, and an unknown mode matches any. */
export function isCompatibleMode(left: TrackingEvent, right: TrackingEvent): boolean {
  if (!left.mode || !right.mode) return true;
  return left.mode === right.mode || (isByRailOrBarge(left) && isByRailOrBarge(right));
}

function isSameMilestone(left: TrackingEvent, right: TrackingEvent): boolean {
  const isSameKind =
    left.code === right.code &&
    left.documentType === right.documentType &&
    left.isEmpty === right.isEmpty &&
    isAtCustomerSite(left) === isAtCustomerSite(right) &&
    isSameLocation(left, right) &&
    isCompatibleMode(left, right) &&
    !isDifferentVessel(left, right);
  if (!isSameKind) return false;
  if (!isActual(left) || !isActual(right) || left.mode === 'VESSEL') return true;
  return (
    left.facilityType === right.facilityType &&
    Math.abs(left.timeMs - right.timeMs) <= CORRECTION_WINDOW_MS
  );
}

/** The winning version of each milestone, in time order. */
export function selectWinningVersions(events: TrackingEvent[]): TrackingEvent[] {
  const winners: TrackingEvent[] = [];
  for (const event of events.toSorted(compareByPrecedence).reverse()) {
    if (!winners.some((winner) => isSameMilestone(winner, event))) winners.push(event);
  }
  return winners.sort(compareByTime);
}
