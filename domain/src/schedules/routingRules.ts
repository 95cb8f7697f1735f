import { addDays, getLocalDate } from '../common/calendar';
import type { LocalDate } from '../common/primitives';
import type { Leg, Routing } from './routing';

export type RoutingOrder = 'SCORE' | 'ARRIVAL' | 'TRANSIT';
export type Availability = 'OPEN' | 'CUT_OFF_PASSED' | 'DEPARTED';

const SORT_KEY_GETTERS: Record<RoutingOrder, (routing: Routing) => number> = {
  SCORE: ({ score }) => score,
  ARRIVAL: ({ arrival }) => Date.parse(arrival),
  TRANSIT: ({ departure, arrival }) => Date.parse(arrival) - Date.parse(departure),
};

export function sortRoutings(routings: Routing[], order: RoutingOrder): Routing[] {
  const getSortKey = SORT_KEY_GETTERS[order];
  return [...routings].sort((a, b) => getSortKey(a) - getSortKey(b) || a.score - b.score);
}

export function getAvailability({ departure, cutOffs }: Routing, nowMs: number): Availability {
  const hasPassed = (time?: string): boolean => time !== undefined && Date.parse(time) <= nowMs;
  if (hasPassed(departure)) return 'DEPARTED';
  return Object.values(cutOffs).some(hasPassed) ? 'CUT_OFF_PASSED' : 'OPEN';
}

/** The lowest score among the routings that can still take cargo. */
export function findBestRouting(routings: Routing[], nowMs: number): Routing | undefined {
  return sortRoutings(routings, 'SCORE').find(
    (routing) => getAvailability(routing, nowMs) === 'OPEN',
  );
}

export function findFirstVesselLeg({ legs }: Routing): Leg | undefined {
  return legs.find((leg) => leg.mode === 'VESSEL');
}

/** The day before the carrier needs the container, and never before `today`. */
export function suggestReadyDate(
  { legs, departure, cutOffs }: Routing,
  today: LocalDate,
): LocalDate {
  const handoverTime = legs[0]?.mode === 'VESSEL' ? (cutOffs.gateIn ?? departure) : departure;
  const readyDate = addDays(getLocalDate(handoverTime), -1);
  return readyDate < today ? today : readyDate;
}
