import type { UrgentClock } from '@fairlead/domain/freeTime/urgentClock';
import type { Attention } from '@fairlead/domain/shipments/attention';
import type { ShipmentEvent } from '@fairlead/domain/shipments/shipment';
import type { DateFormatter } from '../../utils/dateFormat';
import { formatCount, formatMoney } from '../../utils/numberFormat';
import { joinDetails } from '../shipments/shipmentText';

const RELATIVE_DAY_NAMES = ['today', 'tomorrow'];

/** By event code. The descriptions of other planned events are nouns already. */
const MOVEMENT_NOUNS: Record<string, string> = { ARRI: 'Arrival in', DEPA: 'Departure from' };

function formatFreeTimeMessage(clock: UrgentClock, { formatShortDate }: DateFormatter): string {
  const { daysLeft, amount, currency } = clock;
  const date = formatShortDate(clock.lastFreeDay);
  const relativeDay = RELATIVE_DAY_NAMES[daysLeft] ?? `in ${daysLeft} days`;
  return joinDetails(
    daysLeft < 0 ? `Last free day was ${date}` : `Last free day is ${relativeDay}, ${date}`,
    amount > 0 ? `${formatMoney(amount, currency)} so far` : undefined,
  );
}

function formatOverdueMessage(event: ShipmentEvent, { formatShortDate }: DateFormatter): string {
  const subject = MOVEMENT_NOUNS[event.code] ?? `${event.description} at`;
  return `${subject} ${event.location} was due ${formatShortDate(event.time)}`;
}

export function formatAttentionMessage(attention: Attention, dateFormatter: DateFormatter): string {
  switch (attention.kind) {
    case 'freeTime':
      return formatFreeTimeMessage(attention.clock, dateFormatter);
    case 'overdue':
      return formatOverdueMessage(attention.event, dateFormatter);
    case 'delay':
      return `ETA ${formatCount(attention.dayCount, 'day')} later than first seen`;
  }
}
