import { countDaysBetween, DAY_MS, getLocalDate, HOUR_MS } from '../common/calendar';
import type { OffsetTime } from '../common/primitives';
import type { UrgentClock } from '../freeTime/urgentClock';
import { hasArrived } from './arrival';
import type { Shipment, ShipmentEvent } from './shipment';

const FREE_TIME_WARNING_DAYS = 2;
/** Terminals report an event some hours after it happens. */
const OVERDUE_GRACE_PERIOD_MS = 6 * HOUR_MS;

export type Attention =
  | { kind: 'freeTime'; clock: UrgentClock }
  | { kind: 'overdue'; event: ShipmentEvent }
  | { kind: 'delay'; dayCount: number };

interface AttentionContext {
  now: Date;
  firstSeenEta?: OffsetTime;
  urgentClock?: UrgentClock;
}

export function isEventOverdue({ isActual, time }: ShipmentEvent, now: Date): boolean {
  return !isActual && now.getTime() - Date.parse(time) > OVERDUE_GRACE_PERIOD_MS;
}

function findEarliestOverdueEvent(shipment: Shipment, now: Date): ShipmentEvent | undefined {
  return [shipment, ...shipment.containers]
    .filter(({ status }) => status !== 'DELIVERED')
    .flatMap(({ events }) => events.filter((event) => isEventOverdue(event, now)))
    .sort((a, b) => Date.parse(a.time) - Date.parse(b.time))[0];
}

/** Calendar days, matching the dates on screen. Zero for a delay of less than 24 hours. */
function countDelayDays(shipment: Shipment, firstSeenEta?: OffsetTime): number {
  const { eta } = shipment;
  if (!eta || !firstSeenEta || hasArrived(shipment)) return 0;
  if (Date.parse(eta) - Date.parse(firstSeenEta) < DAY_MS) return 0;
  return countDaysBetween(getLocalDate(firstSeenEta), getLocalDate(eta));
}

/** The single most urgent reason: free time, then an overdue event, then a delay. */
export function findAttention(
  shipment: Shipment,
  { now, firstSeenEta, urgentClock }: AttentionContext,
): Attention | undefined {
  if (urgentClock && urgentClock.daysLeft <= FREE_TIME_WARNING_DAYS) {
    return { kind: 'freeTime', clock: urgentClock };
  }
  const event = findEarliestOverdueEvent(shipment, now);
  if (event) return { kind: 'overdue', event };
  const dayCount = countDelayDays(shipment, firstSeenEta);
  return dayCount > 0 ? { kind: 'delay', dayCount } : undefined;
}
