import { sumAmounts } from './charges';
import type { Clock } from './clocks';

type ClockDeadline = Pick<Clock, 'kind' | 'containerNumber' | 'lastFreeDay'>;

export interface UrgentClock extends ClockDeadline {
  /** Zero on the last free day, negative after it. */
  daysLeft: number;
  /** Charged so far on all clocks of the shipment, stopped ones included. */
  amount: number;
  currency: string;
}

export interface LastFreeDay extends ClockDeadline {
  shipmentId: string;
  terminalName: string;
  isForecast: boolean;
}

/** Of one shipment's `clocks`, the running one whose free time ends first. */
export function findUrgentClock(clocks: Clock[]): UrgentClock | undefined {
  const runningClocks = clocks
    .filter((clock): clock is Clock & { daysLeft: number } => clock.daysLeft !== undefined)
    .sort((first, second) => first.daysLeft - second.daysLeft);
  if (!runningClocks[0]) return undefined;
  const { kind, containerNumber, lastFreeDay, daysLeft, currency } = runningClocks[0];
  const amount = sumAmounts(clocks.filter((clock) => clock.currency === currency));
  return { kind, containerNumber, lastFreeDay, daysLeft, amount, currency };
}
