import { DAY_MS, getLocalDate, HOUR_MS } from '@fairlead/domain/common/calendar';
import type { OffsetTime } from '@fairlead/domain/common/primitives';
import type { CutOffs, Leg, Routing } from '@fairlead/domain/schedules/routing';
import { formatZonedTime } from '../../time/zonedTime';
import type { Call } from '../timetable/timetable';
import type { ResolvedSearch } from './directedSearch';
import { findOnCarriage, findPreCarriage } from './inlandLegs';

const SCORE_PER_TRANSSHIPMENT = 2;
const SCORE_PER_DAY_FROM_START = 0.5;

export type CallPair = [loadCall: Call, dischargeCall: Call];

function createVesselLeg([loadCall, dischargeCall]: CallPair): Leg {
  const { stop: from } = loadCall;
  const { stop: to } = dischargeCall;
  return {
    from: from.code,
    fromName: from.name,
    to: to.code,
    toName: to.name,
    mode: 'VESSEL',
    vessel: loadCall.vesselName ?? undefined,
    voyage: loadCall.voyage ?? undefined,
    serviceCode: loadCall.serviceCode,
    serviceName: loadCall.serviceName ?? undefined,
    depart: formatZonedTime(loadCall.departureMs!, from.timeZone),
    arrive: formatZonedTime(dischargeCall.arrivalMs!, to.timeZone),
  };
}

function getCutOffs({ stop: { rule, timeZone }, departureMs }: Call): CutOffs {
  const formatCutOff = (hours: number | null = null): OffsetTime | undefined =>
    hours === null ? undefined : formatZonedTime(departureMs! - hours * HOUR_MS, timeZone);
  return {
    documentation: formatCutOff(rule?.documentationCutOffHours),
    vgm: formatCutOff(rule?.vgmCutOffHours),
    gateIn: formatCutOff(rule?.gateInCutOffHours),
  };
}

/** `callPairs` holds the vessel legs in order of sailing. */
export function createRouting(search: ResolvedSearch, callPairs: CallPair[]): Routing {
  const [firstCall] = callPairs[0]!;
  const [, lastCall] = callPairs.at(-1)!;
  const preCarriage = findPreCarriage(search.origin, firstCall);
  const onCarriage = findOnCarriage(search.destination, lastCall);
  const legs = callPairs.map(createVesselLeg);
  if (preCarriage) legs.unshift(preCarriage.leg);
  if (onCarriage) legs.push(onCarriage.leg);

  const departure = legs[0]!.depart;
  const arrival = legs.at(-1)!.arrive;
  const elapsedMs = (onCarriage ?? lastCall).arrivalMs! - (preCarriage ?? firstCall).departureMs!;
  const transitDays = Math.ceil(elapsedMs / DAY_MS);
  const transshipments = callPairs.length - 1;
  const scoredDate = getLocalDate(search.mode === 'DEPART' ? departure : arrival);
  const daysFromStart = Math.abs(Date.parse(scoredDate) - Date.parse(search.start)) / DAY_MS;
  const score =
    transitDays +
    SCORE_PER_TRANSSHIPMENT * transshipments +
    SCORE_PER_DAY_FROM_START * daysFromStart;
  const cutOffs = getCutOffs(firstCall);
  return { departure, arrival, transitDays, transshipments, score, legs, cutOffs };
}
