import { DAY_MS, HOUR_MS, MINUTE_MS } from '@fairlead/domain/common/calendar';
import { DEMO_SERVICES, type DemoService } from '../network';
import type { DemoClock } from './clock';

export const CALL_REFERENCE_PREFIX = 'DEMO-';

const WEEK_MS = 7 * DAY_MS;
const PAST_WEEK_COUNT = 6;
const FUTURE_WEEK_COUNT = 18;

// prettier-ignore
const SEABIRDS = [
  'Skua', 'Tern', 'Auk', 'Fulmar', 'Gannet', 'Albatross', 'Puffin', 'Petrel', 'Kittiwake',
  'Shearwater', 'Guillemot', 'Cormorant', 'Pelican', 'Razorbill',
];

/** This vessel starts a day late and loses another in each interval, up to the maximum. */
const DELAYED_VESSEL_NAME = 'Northern Petrel';
const DELAY_INTERVAL_MS = 2 * MINUTE_MS;
const MAX_DELAY_DAYS = 5;
/** Every estimate also cycles through these delays, one a minute. */
const ESTIMATE_REVISION_HOURS = [0, 1, 3, 2];

export interface CallTime {
  plannedMs: number;
  /** The estimate, which becomes the actual time once it has passed. */
  expectedMs: number;
}

export interface PortCall {
  reference: string;
  serviceCode: string;
  vessel: { name: string; imoNumber: string };
  voyage: string;
  port: string;
  arrival: CallTime;
  departure: CallTime;
}

function createImoNumber(serialNumber: number): string {
  const digits = [...String(serialNumber)].map(Number);
  const weightedSum = digits.reduce((sum, digit, index) => sum + digit * (7 - index), 0);
  return `${serialNumber}${weightedSum % 10}`;
}

function getDelayMs(vesselName: string, plannedMs: number, clock: DemoClock): number {
  if (plannedMs <= clock.seededAtMs) return 0;
  // Revisions stop at the planned time, so that an actual time never changes.
  const elapsedMs = Math.min(clock.nowMs, plannedMs) - clock.seededAtMs;
  const revisionIndex = Math.floor(elapsedMs / MINUTE_MS) % ESTIMATE_REVISION_HOURS.length;
  const revisionMs = ESTIMATE_REVISION_HOURS[revisionIndex]! * HOUR_MS;
  if (vesselName !== DELAYED_VESSEL_NAME) return revisionMs;
  const delayDays = Math.min(1 + Math.floor(elapsedMs / DELAY_INTERVAL_MS), MAX_DELAY_DAYS);
  return delayDays * DAY_MS + revisionMs;
}

/** The round trip that starts `weekOffset` weeks after this week's. */
function createRoundTrip(service: DemoService, weekOffset: number, clock: DemoClock): PortCall[] {
  const { code, vesselCount, vesselPrefix, rotation } = service;
  const serviceIndex = DEMO_SERVICES.indexOf(service);
  const vesselIndex = ((weekOffset % vesselCount) + vesselCount) % vesselCount;
  const vessel = {
    name: `${vesselPrefix} ${SEABIRDS[vesselIndex]}`,
    imoNumber: createImoNumber(400_000 + serviceIndex * 100 + vesselIndex),
  };
  const voyageNumber = 615 - serviceIndex * 14 + weekOffset;

  function createCallTime(rotationHour: number): CallTime {
    const plannedMs = clock.startOfDayMs + weekOffset * WEEK_MS + rotationHour * HOUR_MS;
    return { plannedMs, expectedMs: plannedMs + getDelayMs(vessel.name, plannedMs, clock) };
  }

  return rotation.map(({ port, bound, arrivalHour, departureHour }, callIndex) => ({
    reference: `${CALL_REFERENCE_PREFIX}${code}-${voyageNumber}-${callIndex}`,
    serviceCode: code,
    vessel,
    voyage: `${voyageNumber}${bound}`,
    port,
    arrival: createCallTime(arrivalHour),
    departure: createCallTime(departureHour),
  }));
}

/** Every call of every service, in order of planned arrival. */
export function createTimetable(clock: DemoClock): PortCall[] {
  const startMs = clock.startOfDayMs - PAST_WEEK_COUNT * WEEK_MS;
  const endMs = clock.startOfDayMs + FUTURE_WEEK_COUNT * WEEK_MS;
  const calls: PortCall[] = [];
  for (const service of DEMO_SERVICES) {
    const firstWeekOffset = -(PAST_WEEK_COUNT + service.vesselCount);
    for (let weekOffset = firstWeekOffset; weekOffset < FUTURE_WEEK_COUNT; weekOffset++) {
      calls.push(...createRoundTrip(service, weekOffset, clock));
    }
  }
  return calls
    .filter(({ arrival }) => arrival.plannedMs >= startMs && arrival.plannedMs < endMs)
    .sort((first, second) => first.arrival.plannedMs - second.arrival.plannedMs);
}
