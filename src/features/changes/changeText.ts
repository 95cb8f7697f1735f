import type { ShipmentChange } from '@fairlead/domain/changes/shipmentChange';
import { countDaysBetween, DAY_MS, getLocalDate, HOUR_MS } from '@fairlead/domain/common/calendar';
import type { OffsetTime } from '@fairlead/domain/common/primitives';
import type { DateFormatter } from '../../utils/dateFormat';
import { formatCount } from '../../utils/numberFormat';
import { joinDetails } from '../shipments/shipmentText';

/** "5 hours earlier", "4 days later". Days are calendar days, as on the Dashboard. */
function formatEtaMove(from: OffsetTime, to: OffsetTime): string {
  const moveMs = Date.parse(to) - Date.parse(from);
  const durationMs = Math.abs(moveMs);
  const dayCount = Math.abs(countDaysBetween(getLocalDate(from), getLocalDate(to)));
  const duration =
    durationMs < DAY_MS
      ? formatCount(Math.floor(durationMs / HOUR_MS), 'hour')
      : formatCount(dayCount, 'day');
  return `${duration} ${moveMs > 0 ? 'later' : 'earlier'}`;
}

function formatTotalEtaMove(firstSeenEta: OffsetTime, eta: OffsetTime): string {
  const isUnmoved = Math.abs(Date.parse(eta) - Date.parse(firstSeenEta)) < HOUR_MS;
  return isUnmoved
    ? 'Back to the ETA first seen'
    : `${formatEtaMove(firstSeenEta, eta)} than first seen`;
}

/** The change log and the notifications use the same text. */
export function describeChange(
  change: ShipmentChange,
  { formatShortDateTime }: DateFormatter,
): { title: string; detail: string } {
  switch (change.kind) {
    case 'ETA_MOVED': {
      const { location, eta, previousEta, firstSeenEta } = change;
      const lines = [joinDetails(location, `now ${formatShortDateTime(eta)}`)];
      if (previousEta !== firstSeenEta) lines.push(formatTotalEtaMove(firstSeenEta, eta));
      return {
        title: `ETA ${formatEtaMove(previousEta, eta)}`,
        detail: lines.join('\n'),
      };
    }
    case 'VESSEL_ROLLED':
      return {
        title: `Rolled to ${change.vessel}`,
        detail: joinDetails(change.location, `was ${change.previousVessel}`),
      };
    case 'MILESTONE_REACHED': {
      const { description, location, time, reachedCount, containerCount } = change;
      const containers =
        containerCount > 1 ? `${reachedCount} of ${containerCount} containers` : '';
      return {
        title: description,
        detail: joinDetails(location, formatShortDateTime(time), containers),
      };
    }
  }
}
