import { isLoop } from '@fairlead/domain/routes/rotation';
import type { Route } from '@fairlead/domain/routes/routeEndpoints';
import { formatCount } from '../../utils/numberFormat';

export function formatDuration({ ports, transitDays }: Route): string {
  return `${formatCount(transitDays, 'day')} ${isLoop(ports) ? 'round trip' : 'end to end'}`;
}

export function formatRouteSummary(route: Route): string {
  return [
    `${route.id} ${route.name}`,
    `${route.tradeArea} · ${formatDuration(route)}`,
    '',
    ...route.ports.map(({ dayOffset, name, locode }) => `Day ${dayOffset}: ${name} (${locode})`),
  ].join('\n');
}
