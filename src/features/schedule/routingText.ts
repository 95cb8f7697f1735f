import { HOUR_MS } from '@fairlead/domain/common/calendar';
import type { Leg, Routing } from '@fairlead/domain/schedules/routing';
import { findFirstVesselLeg } from '@fairlead/domain/schedules/routingRules';
import type { DateFormatter } from '../../utils/dateFormat';
import { formatCount } from '../../utils/numberFormat';
import { listCutOffs } from './cutOffs';
import { describeConveyance, describeLegPlaces } from './legText';

export function formatTransshipments(count: number): string {
  return count === 0 ? 'No transshipment' : formatCount(count, 'transshipment');
}

/** "2 days 5 h transshipment in Busan". */
export function describeWait(inbound: Leg, outbound: Leg): string {
  const totalHours = Math.round(
    (Date.parse(outbound.depart) - Date.parse(inbound.arrive)) / HOUR_MS,
  );
  const dayCount = Math.floor(totalHours / 24);
  const hourCount = totalHours % 24;
  const parts = [];
  if (dayCount > 0) parts.push(formatCount(dayCount, 'day'));
  if (hourCount > 0 || dayCount === 0) parts.push(`${hourCount} h`);
  const isTransshipment = inbound.mode === 'VESSEL' && outbound.mode === 'VESSEL';
  return `${parts.join(' ')} ${isTransshipment ? 'transshipment' : 'wait'} in ${inbound.toName}`;
}

export function createRoutingSummary(
  routing: Routing,
  { formatDate, formatDateTime }: DateFormatter,
): string {
  const { departure, arrival, transitDays, transshipments, legs } = routing;
  const loadPortName = findFirstVesselLeg(routing)?.fromName;
  const heading = [
    `${legs[0]?.fromName} to ${legs.at(-1)?.toName}`,
    `Departs ${formatDateTime(departure)}`,
    `Arrives ${formatDateTime(arrival)}`,
    `${formatCount(transitDays, 'day')} · ${formatTransshipments(transshipments)} · local times`,
  ];
  const legLines = legs.map(
    (leg) =>
      `${describeLegPlaces(leg)}: ${describeConveyance(leg)}, ${formatDate(leg.depart)} to ${formatDate(leg.arrive)}`,
  );
  const cutOffLines = listCutOffs(routing).map(
    ({ label, time }) => `${label} in ${loadPortName}: ${formatDateTime(time)}`,
  );
  return [heading, legLines, cutOffLines]
    .map((lines) => lines.join('\n'))
    .join('\n\n')
    .trim();
}
