import { DAY_MS, HOUR_MS, MINUTE_MS } from '@fairlead/domain/common/calendar';
import type { TransportMode } from '@fairlead/domain/common/transportMode';
import moment from 'moment-timezone';
import { DEMO_INLAND_LINKS, getTimeZone } from '../network';
import type { DemoShipment } from '../shipments';
import type { PortCall } from './timetable';

const CONNECTION_MS = 36 * HOUR_MS;
export const CARGO_HANDLING_MS = 280 * MINUTE_MS;

export interface Transport {
  mode: TransportMode;
  vessel?: PortCall['vessel'];
  voyage?: string;
}

export interface Leg {
  transport: Transport;
  from: string;
  to: string;
  loadMs: number;
  departureMs: number;
  arrivalMs: number;
}

/** The first sailing from `readyMs` on that reaches `to` before it calls at `from` again. */
function findSeaLeg(serviceCalls: PortCall[], from: string, to: string, readyMs: number): Leg {
  for (const [index, loadCall] of serviceCalls.entries()) {
    const { port, arrival, departure, vessel, voyage } = loadCall;
    if (port !== from || arrival.expectedMs < readyMs) continue;
    const nextCall = serviceCalls
      .slice(index + 1)
      .find((call) => call.vessel.name === vessel.name && [from, to].includes(call.port));
    if (nextCall?.port !== to) continue;
    return {
      transport: { mode: 'VESSEL', vessel, voyage },
      from,
      to,
      loadMs: arrival.expectedMs + CARGO_HANDLING_MS,
      departureMs: departure.expectedMs,
      arrivalMs: nextCall.arrival.expectedMs,
    };
  }
  throw new Error(`rotations.csv has no sailing from ${from} to ${to} on the given service.`);
}

function findInlandLeg(from: string, to: string, readyMs: number): Leg {
  const link = DEMO_INLAND_LINKS.find(({ port, inland }) => port === from && inland === to);
  if (!link) throw new Error(`inlandLinks.csv has no link from ${from} to ${to}.`);
  const [hour, minute] = link.departureTime.split(':').map(Number);
  const departure = moment.tz(readyMs, getTimeZone(from)).set({ hour, minute });
  while (departure.valueOf() < readyMs || !link.weekdays.includes(departure.isoWeekday())) {
    departure.add(1, 'day');
  }
  const departureMs = departure.valueOf();
  return {
    transport: { mode: link.mode },
    from,
    to,
    loadMs: departureMs - CARGO_HANDLING_MS,
    departureMs,
    arrivalMs: departureMs + link.durationHours * HOUR_MS,
  };
}

export function findLegs(shipment: DemoShipment, timetable: PortCall[], todayMs: number): Leg[] {
  const legs: Leg[] = [];
  let from = shipment.origin;
  let readyMs = todayMs + shipment.readyDay * DAY_MS;
  for (const { service, to } of shipment.seaLegs) {
    const serviceCalls = timetable.filter((call) => call.serviceCode === service);
    const leg = findSeaLeg(serviceCalls, from, to, readyMs);
    legs.push(leg);
    from = to;
    readyMs = leg.arrivalMs + CONNECTION_MS;
  }
  if (shipment.inlandDestination) {
    legs.push(findInlandLeg(from, shipment.inlandDestination, readyMs));
  }
  return legs;
}
