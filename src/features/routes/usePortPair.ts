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

/** From the first port to the end of the longest outbound leg, which is the ocean crossing. */
function getDefaultCodes(ports: RoutePort[]): PortCodes {
  const [longestLeg] = getDistinctPorts(ports)
    .slice(1)
    .map((port) => ({
      to: port.locode,
      days: port.dayOffset - (ports[ports.indexOf(port) - 1]?.dayOffset ?? 0),
    }))
    .sort((first, second) => second.days - first.days);
  return { from: ports[0]?.locode ?? '', to: longestLeg?.to ?? '' };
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
