import { DAY_MS } from '../common/calendar';
import type { OffsetTime } from '../common/primitives';
import type { TransportMode } from '../common/transportMode';
import type { ReferenceKey } from './referenceKey';

/** The DCSA codes that move a container, in the order assumed for events with equal times. */
export const MOVEMENT_CODES = 'STUF ARRI DISC PICK GTOT GTIN DROP STRP LOAD DEPA'.split(' ');

/** Terminals and vessels report separately, so a load can be stamped after the departure. */
export const REPORTING_TOLERANCE_MS = DAY_MS;

/** All that is kept of a DCSA event. Parties, addresses, seals and free text are never stored. */
export interface EventContent {
  /** Absent when the event is linked by document. */
  containerNumber?: string;
  documents: ReferenceKey[];
  code: string;
  /** The DCSA document type code. Only shipment events have one. */
  documentType?: string;
  classifier: 'ACT' | 'EST' | 'PLN';
  time: OffsetTime;
  locode?: string;
  locationName?: string;
  /** The DCSA facility type code, such as POTE (port terminal) or CLOC (customer location). */
  facilityType?: string;
  mode?: TransportMode;
  vesselImo?: string;
  vesselName?: string;
  voyage?: string;
  isoType?: string;
  isEmpty: boolean;
  /** The feed's description says transshipment. */
  isTransshipment: boolean;
}

export interface TrackingEvent extends EventContent {
  /** A hash of the content. It replaces the feed's event ID, which cannot be trusted. */
  digest: string;
  timeMs: number;
  /** The event's creation or its receipt, whichever is earlier. */
  reportedAtMs: number;
  firstImportId: number;
  lastImportId: number;
}

export function isActual(event: Pick<EventContent, 'classifier'>): boolean {
  return event.classifier === 'ACT';
}

function isMovement(event: EventContent): boolean {
  return MOVEMENT_CODES.includes(event.code);
}

export function isActualMovement(event: TrackingEvent): boolean {
  return isActual(event) && isMovement(event);
}

/** The actual load of a laden container on a vessel. */
export function isVesselLoad(event: TrackingEvent): boolean {
  return event.code === 'LOAD' && event.mode === 'VESSEL' && isActual(event) && !event.isEmpty;
}

export function isCargoMovement(event: TrackingEvent): boolean {
  return !event.isEmpty && isMovement(event);
}

export function isTransportEvent({ code }: EventContent): boolean {
  return code === 'ARRI' || code === 'DEPA';
}

export function isOutbound({ code }: TrackingEvent): boolean {
  return code === 'LOAD' || code === 'DEPA';
}

export function isInbound({ code }: TrackingEvent): boolean {
  return code === 'ARRI' || code === 'DISC';
}

export function isAtCustomerSite(event: TrackingEvent): boolean {
  return event.facilityType === 'CLOC';
}

export function isGateIn(event: TrackingEvent): boolean {
  return (event.code === 'GTIN' || event.code === 'DROP') && !isAtCustomerSite(event);
}

export function isGateOut(event: TrackingEvent): boolean {
  return (event.code === 'GTOT' || event.code === 'PICK') && !isAtCustomerSite(event);
}

export function isByRailOrBarge({ mode }: TrackingEvent): boolean {
  return mode === 'RAIL' || mode === 'BARGE';
}

export function hasLocation(event: TrackingEvent): boolean {
  return Boolean(event.locode ?? event.locationName);
}

export function isSameLocation(left: TrackingEvent, right: TrackingEvent): boolean {
  if (left.locode && right.locode) return left.locode === right.locode;
  const leftName = left.locationName ?? left.locode;
  const rightName = right.locationName ?? right.locode;
  return leftName?.toUpperCase() === rightName?.toUpperCase();
}

export function hasVessel(event: TrackingEvent): boolean {
  return Boolean(event.vesselImo ?? event.vesselName);
}

/** False when either vessel is unknown. */
export function isSameVessel(left: TrackingEvent, right: TrackingEvent): boolean {
  if (left.vesselImo && right.vesselImo) return left.vesselImo === right.vesselImo;
  if (!left.vesselName || !right.vesselName) return false;
  return left.vesselName.toUpperCase() === right.vesselName.toUpperCase();
}

/** False when either vessel is unknown. */
export function isDifferentVessel(left: TrackingEvent, right: TrackingEvent): boolean {
  const isComparable = (left.vesselImo && right.vesselImo) ?? (left.vesselName && right.vesselName);
  return Boolean(isComparable) && !isSameVessel(left, right);
}

/** A total order, so that no result depends on the order in which events were imported. */
export function compareByTime(left: TrackingEvent, right: TrackingEvent): number {
  return (
    left.timeMs - right.timeMs ||
    MOVEMENT_CODES.indexOf(left.code) - MOVEMENT_CODES.indexOf(right.code) ||
    Number(left.digest > right.digest) - Number(left.digest < right.digest)
  );
}
