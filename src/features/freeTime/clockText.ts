import { sumAmounts } from '@fairlead/domain/freeTime/charges';
import type { Clock } from '@fairlead/domain/freeTime/clocks';
import type { Tone } from '../../theme/colors';
import { formatCount, formatMoney } from '../../utils/numberFormat';

const MAX_URGENT_DAYS_LEFT = 1;
const MAX_WARNING_DAYS_LEFT = 2;

export function describeCountdown(daysLeft: number): string {
  if (daysLeft < 0) return `${formatCount(-daysLeft, 'day')} past free time`;
  if (daysLeft === 0) return 'Last free day is today';
  return daysLeft === 1 ? 'Last free day is tomorrow' : `${daysLeft} days left`;
}

export function getClockTone({ status, daysLeft }: Clock): Tone {
  if (daysLeft === undefined) return status === 'FORECAST' ? 'info' : 'neutral';
  if (daysLeft <= MAX_URGENT_DAYS_LEFT) return 'bad';
  return daysLeft <= MAX_WARNING_DAYS_LEFT ? 'warning' : 'good';
}

/** "EUR 240.00", or "EUR 240.00 + USD 90.00" where the tariffs differ in currency. */
export function formatTotal(clocks: Clock[]): string {
  return [...new Set(clocks.map(({ currency }) => currency))]
    .map((currency) => {
      const total = sumAmounts(clocks.filter((clock) => clock.currency === currency));
      return formatMoney(total, currency);
    })
    .join(' + ');
}
