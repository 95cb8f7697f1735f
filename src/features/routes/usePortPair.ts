import { getDistanceKm } from '@fairlead/domain/common/coordinates';
import { findTransit, getDistinctPorts, type Transit } from '@fairlead/domain/routes/rotation';
import type { RoutePort } from '@fairlead/domain/routes/routeEndpoints';
import { useState } from 'react';

export interface PortCodes {
  from: string;
  to: string;
}

export interface PortPair {
  codes: PortCodes;
  /** Undefined when the route does not sail in this direction. */
  transit: Transit | undefined;
  selectFrom: (code: string) => void;
  selectTo: (code: string) => void;
}

/** From the first port to the one farthest from it. */
function getDefaultCodes(ports: RoutePort[]): PortCodes {
  const [firstPort, ...otherPorts] = getDistinctPorts(ports);
  const getDistanceFromFirst = ({ coordinates }: RoutePort): number =>
    firstPort?.coordinates && coordinates ? getDistanceKm(firstPort.coordinates, coordinates) : 0;
  otherPorts.sort((first, second) => getDistanceFromFirst(first) - getDistanceFromFirst(second));
  return { from: firstPort?.locode ?? '', to: otherPorts.at(-1)?.locode ?? '' };
}

/** Selecting the port that is at the other end swaps the two. */
export function usePortPair(ports: RoutePort[]): PortPair {
  const [selectedCodes, setSelectedCodes] = useState<PortCodes>();
  const codes = selectedCodes ?? getDefaultCodes(ports);
  const { from, to } = codes;
  return {
    codes,
    transit: findTransit(ports, from, to),
    selectFrom: (code) => setSelectedCodes({ from: code, to: code === to ? from : to }),
    selectTo: (code) => setSelectedCodes({ from: code === from ? to : from, to: code }),
  };
}
