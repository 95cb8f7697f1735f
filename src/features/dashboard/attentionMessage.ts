import type { UrgentClock } from '@fairlead/domain/freeTime/urgentClock';
import type { Attention } from '@fairlead/domain/shipments/attention';
import type { DateFormatter } from '../../utils/dateFormat';
import { formatCount, formatMoney } from '../../utils/numberFormat';
import { formatEvent, joinDetails, preventLineBreaks } from '../shipments/shipmentText';

const RELATIVE_DAY_NAMES = ['today', 'tomorrow'];

function formatFreeTimeMessage(clock: UrgentClock, { formatShortDate }: DateFormatter): string {
  const { daysLeft, amount, currency } = clock;
  const date = preventLineBreaks(formatShortDate(clock.lastFreeDay));
  const relativeDay = RELATIVE_DAY_NAMES[daysLeft] ?? `in ${daysLeft} days`;
  return joinDetails(
    daysLeft < 0 ? `Last free day was ${date}` : `Last free day is ${relativeDay}, ${date}`,
    amount > 0 ? `${formatMoney(amount, currency)} so far` : undefined,
  );
}

export function formatAttentionMessage(attention: Attention, dateFormatter: DateFormatter): string {
  switch (attention.kind) {
    case 'freeTime':
      return formatFreeTimeMessage(attention.clock, dateFormatter);
    case 'overdue':
      return `Overdue: ${formatEvent(attention.event, dateFormatter.formatShortDate)}`;
    case 'delay':
      return `ETA ${formatCount(attention.dayCount, 'day')} later than first seen`;
  }
}
