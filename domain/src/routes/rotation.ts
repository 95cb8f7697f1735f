import type { Coordinates } from '../common/coordinates';
import type { RoutePort } from './routeEndpoints';

export interface PortMarker extends Coordinates {
  title: string;
}

export interface Transit {
  days: number;
  /** Indexes into the rotation. `toIndex` is the lower when the transit passes the end of a loop. */
  fromIndex: number;
  toIndex: number;
}

export function isLoop(ports: RoutePort[]): boolean {
  return ports.length > 1 && ports[0]?.locode === ports.at(-1)?.locode;
}

/** Each port once, in the order of its first call. */
export function getDistinctPorts(ports: RoutePort[]): RoutePort[] {
  return ports.filter((port) => port === ports.find(({ locode }) => locode === port.locode));
}

export function getPortMarkers(ports: RoutePort[]): PortMarker[] {
  return getDistinctPorts(ports).flatMap(({ name, coordinates }) =>
    coordinates ? { title: name, ...coordinates } : [],
  );
}

/** The fastest way from one port to another aboard one vessel. Only a loop wraps around. */
export function findTransit(
  ports: RoutePort[],
  fromCode: string,
  toCode: string,
): Transit | undefined {
  if (fromCode === toCode) return undefined;
  const roundTripDays = ports.at(-1)?.dayOffset ?? 0;
  const transits: Transit[] = [];
  ports.slice(0, -1).forEach((from, fromIndex) => {
    ports.forEach((to, toIndex) => {
      if (from.locode !== fromCode || to.locode !== toCode || toIndex === 0) return;
      const days = to.dayOffset - from.dayOffset;
      if (toIndex > fromIndex) transits.push({ days, fromIndex, toIndex });
      else if (isLoop(ports)) transits.push({ days: days + roundTripDays, fromIndex, toIndex });
    });
  });
  return transits.sort((first, second) => first.days - second.days)[0];
}
