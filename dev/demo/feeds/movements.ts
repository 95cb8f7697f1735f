import { addDays, HOUR_MS, MINUTE_MS } from '@fairlead/domain/common/calendar';
import { getStartOfDayMs, getZonedDate } from '../../../server/src/time/zonedTime';
import { getTimeZone } from '../network';
import type { DemoShipment } from '../shipments';
import { getTimeLapseStartMs, TIME_LAPSE_STEP_MS, type DemoClock } from './clock';
import { CARGO_HANDLING_MS, findLegs, type Leg, type Transport } from './legs';
import type { PortCall } from './timetable';

/** In days from loading. */
const BOOKING_DAY = -20;
const EMPTY_RELEASE_DAY = -6;
const GATE_IN_DAY = -3;
/** In days from pick-up. */
const EMPTY_RETURN_DAY = 3;
const GATE_TIME_OF_DAY_MS = 9 * HOUR_MS + 26 * MINUTE_MS;
const CONTAINER_INTERVAL_MS = 3 * MINUTE_MS;

export interface Movement {
  /** The DCSA event type code. */
  code: 'CONF' | 'GTOT' | 'GTIN' | 'LOAD' | 'DEPA' | 'ARRI' | 'DISC';
  locationCode: string;
  timeMs: number;
  transport: Transport;
  /** Absent when the movement applies to the whole booking. */
  container?: string;
  isEmpty?: boolean;
}

/** A movement during gate hours, `dayCount` local days after `startMs`. */
function createGateMovement(
  code: Movement['code'],
  locationCode: string,
  startMs: number,
  dayCount: number,
): Movement {
  const timeZone = getTimeZone(locationCode);
  const date = addDays(getZonedDate(startMs, timeZone), dayCount);
  const timeMs = getStartOfDayMs(date, timeZone) + GATE_TIME_OF_DAY_MS;
  return { code, locationCode, timeMs, transport: { mode: 'TRUCK' } };
}

function createBookingMovements(legs: Leg[]): Movement[] {
  const firstLeg = legs[0]!;
  return [
    createGateMovement('CONF', firstLeg.from, firstLeg.loadMs, BOOKING_DAY),
    ...legs.flatMap(({ transport, from, to, departureMs, arrivalMs }): Movement[] => [
      { code: 'DEPA', locationCode: from, timeMs: departureMs, transport },
      { code: 'ARRI', locationCode: to, timeMs: arrivalMs, transport },
    ]),
  ];
}

function createDeliveryMovements({ to, arrivalMs }: Leg, pickUpDay?: number): Movement[] {
  if (pickUpDay === undefined) return [];
  return [
    createGateMovement('GTOT', to, arrivalMs, pickUpDay),
    { ...createGateMovement('GTIN', to, arrivalMs, pickUpDay + EMPTY_RETURN_DAY), isEmpty: true },
  ];
}

function createContainerMovements(legs: Leg[], pickUpDay?: number): Movement[] {
  const { from: origin, loadMs: firstLoadMs } = legs[0]!;
  return [
    { ...createGateMovement('GTOT', origin, firstLoadMs, EMPTY_RELEASE_DAY), isEmpty: true },
    createGateMovement('GTIN', origin, firstLoadMs, GATE_IN_DAY),
    ...legs.flatMap(({ transport, from, to, loadMs, arrivalMs }): Movement[] => [
      { code: 'LOAD', locationCode: from, timeMs: loadMs, transport },
      { code: 'DISC', locationCode: to, timeMs: arrivalMs + CARGO_HANDLING_MS, transport },
    ]),
    ...createDeliveryMovements(legs.at(-1)!, pickUpDay),
  ];
}

function compressIntoTimeLapse(movements: Movement[], clock: DemoClock): Movement[] {
  // The booking is one step early, so that the container can be traced from the start.
  const startMs = getTimeLapseStartMs(clock) - TIME_LAPSE_STEP_MS;
  return movements
    .toSorted((first, second) => first.timeMs - second.timeMs)
    .map((movement, index) => ({ ...movement, timeMs: startMs + index * TIME_LAPSE_STEP_MS }));
}

/** The whole journey of a shipment, past and future. */
export function createMovements(
  shipment: DemoShipment,
  timetable: PortCall[],
  clock: DemoClock,
): Movement[] {
  const legs = findLegs(shipment, timetable, clock.startOfDayMs);
  const containerMovements = shipment.containers.flatMap((container, index) =>
    createContainerMovements(legs, shipment.pickUpDays?.[index]).map((movement) => ({
      ...movement,
      container,
      timeMs: movement.timeMs + index * CONTAINER_INTERVAL_MS,
    })),
  );
  const movements = [...createBookingMovements(legs), ...containerMovements];
  return shipment.isTimeLapse ? compressIntoTimeLapse(movements, clock) : movements;
}
