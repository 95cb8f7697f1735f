import { HOUR_MS } from '@fairlead/domain/common/calendar';
import type { Location } from '@fairlead/domain/locations/location';
import {
  DEFAULT_CONNECTION_HOURS,
  type InlandLinkRow,
  type PortRuleRow,
  type VesselCallRow,
} from '../tables';
import { resolveCallTimes, type CallTimes } from './callTimes';
import { InlandLink } from './inlandLink';
import { buildSearchGraph, type SearchGraph } from './searchGraph';

export interface TimetableRows {
  calls: VesselCallRow[];
  links: InlandLinkRow[];
  portRules: PortRuleRow[];
  /** Every location that `calls` or `links` refer to. */
  locations: Pick<Location, 'code' | 'name' | 'timeZone'>[];
}

/** A port or inland location that the carrier serves. */
export interface Stop {
  /** Dense, from 0. */
  index: number;
  code: string;
  name: string;
  timeZone: string;
  rule?: PortRuleRow;
  connectionMs: number;
  /** How long before a vessel's departure an inland leg has to arrive. */
  gateInMs: number;
  outboundLinks: InlandLink[];
  inboundLinks: InlandLink[];
}

type CallLabels = 'vesselName' | 'serviceCode' | 'serviceName';

export interface Call extends CallTimes, Pick<VesselCallRow, CallLabels> {
  stop: Stop;
  /** The voyage on which the vessel leaves. */
  voyage: string | null;
}

export interface Timetable {
  stopsByCode: Map<string, Stop>;
  forwardGraph: SearchGraph;
  reversedGraph: SearchGraph;
}

function createStops({ locations, portRules }: TimetableRows): Stop[] {
  const rulesByCode = new Map(portRules.map((rule) => [rule.portCode, rule]));
  return locations.map(({ code, name, timeZone }, index) => {
    const rule = rulesByCode.get(code);
    const connectionHours = rule?.connectionHours ?? DEFAULT_CONNECTION_HOURS;
    return {
      index,
      code,
      name,
      timeZone: timeZone ?? 'UTC',
      rule,
      connectionMs: connectionHours * HOUR_MS,
      gateInMs: (rule?.gateInCutOffHours ?? connectionHours) * HOUR_MS,
      outboundLinks: [],
      inboundLinks: [],
    };
  });
}

function createCall(row: VesselCallRow, stop: Stop): Call {
  const { arrivalMs, departureMs } = resolveCallTimes(row);
  const { vesselName, serviceCode, serviceName } = row;
  const voyage = row.exportVoyage ?? row.importVoyage;
  return { stop, arrivalMs, departureMs, vesselName, serviceCode, serviceName, voyage };
}

/** `rows.calls` must not include cancelled calls. */
export function buildTimetable(rows: TimetableRows): Timetable {
  const stops = createStops(rows);
  const stopsByCode = new Map(stops.map((stop) => [stop.code, stop]));

  for (const row of rows.links) {
    const link = new InlandLink(row, stopsByCode.get(row.fromCode)!, stopsByCode.get(row.toCode)!);
    link.from.outboundLinks.push(link);
    link.to.inboundLinks.push(link);
  }

  // Cargo stays aboard across voyage numbers, but not when the vessel moves to another service.
  const callsByVessel = new Map<string, Call[]>();
  for (const row of rows.calls) {
    const vesselKey = `${row.serviceCode}\n${row.vesselId}`;
    const calls = callsByVessel.get(vesselKey) ?? [];
    calls.push(createCall(row, stopsByCode.get(row.portCode)!));
    callsByVessel.set(vesselKey, calls);
  }

  const vessels = [...callsByVessel.values()];
  return {
    stopsByCode,
    forwardGraph: buildSearchGraph(stops, vessels, 'forward'),
    reversedGraph: buildSearchGraph(stops, vessels, 'reversed'),
  };
}
