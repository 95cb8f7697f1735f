import type { InlandTrip } from '../timetable/inlandLink';
import type { Call, Stop } from '../timetable/timetable';

/** The latest inland leg from `origin` that meets the gate-in cut-off of `loadCall`. */
export function findPreCarriage(origin: Stop, loadCall: Call): InlandTrip | undefined {
  let latestTrip: InlandTrip | undefined;
  for (const link of origin.outboundLinks) {
    if (link.to !== loadCall.stop) continue;
    const trip = link.findLatestTrip(loadCall.departureMs! - link.to.gateInMs);
    if (!latestTrip || trip.departureMs > latestTrip.departureMs) latestTrip = trip;
  }
  return latestTrip;
}

/** The inland leg that connects with `dischargeCall` and reaches `destination` first. */
export function findOnCarriage(destination: Stop, dischargeCall: Call): InlandTrip | undefined {
  let earliestTrip: InlandTrip | undefined;
  for (const link of destination.inboundLinks) {
    if (link.from !== dischargeCall.stop) continue;
    const trip = link.findEarliestTrip(dischargeCall.arrivalMs! + link.from.connectionMs);
    if (!earliestTrip || trip.arrivalMs < earliestTrip.arrivalMs) earliestTrip = trip;
  }
  return earliestTrip;
}
