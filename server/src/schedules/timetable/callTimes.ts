import type { VesselCallRow } from '../tables';

/** A call without an arrival can only load, and one without a departure can only discharge. */
export interface CallTimes {
  arrivalMs: number | undefined;
  departureMs: number | undefined;
}

/**
 * The precedence is actual, estimated, planned. If that puts the departure before the arrival, as
 * when only the arrival has a new estimate, the less certain time moves to the more certain one.
 */
export function resolveCallTimes(row: Partial<VesselCallRow>): CallTimes {
  const arrivals = [row.actualArrival, row.estimatedArrival, row.plannedArrival];
  const departures = [row.actualDeparture, row.estimatedDeparture, row.plannedDeparture];
  const arrivalMs = arrivals.find(Boolean)?.getTime();
  const departureMs = departures.find(Boolean)?.getTime();
  if (arrivalMs === undefined || departureMs === undefined || arrivalMs <= departureMs) {
    return { arrivalMs, departureMs };
  }
  const isDepartureMoreCertain = departures.findIndex(Boolean) < arrivals.findIndex(Boolean);
  const timeMs = isDepartureMoreCertain ? departureMs : arrivalMs;
  return { arrivalMs: timeMs, departureMs: timeMs };
}
