import { DAY_MS } from '@fairlead/domain/common/calendar';
import type { ScheduleSearch } from '@fairlead/domain/schedules/scheduleSearch';
import { convertWallClockToEpochMs } from '../../time/zonedTime';
import type { SearchGraph } from '../timetable/searchGraph';
import type { Call, Stop, Timetable } from '../timetable/timetable';
import { findOnCarriage, findPreCarriage } from './inlandLegs';

const WEEK_MS = 7 * DAY_MS;

export interface ResolvedSearch extends Omit<ScheduleSearch, 'from' | 'to'> {
  origin: Stop;
  destination: Stop;
}

/** The origin or the destination. */
interface SearchEnd {
  stop: Stop;
  /** The stop itself and the ports that an inland link connects it with. */
  ports: Stop[];
  /** The time at `stop`, in the graph's times, of a routing that uses `call` at one of `ports`. */
  getTime: (call: Call) => number;
}

/** Either date mode, as a search for journeys that leave `source` in a period. */
export interface DirectedSearch {
  graph: SearchGraph;
  source: SearchEnd;
  target: SearchEnd;
  /** Both are inclusive. */
  minStartTime: number;
  maxStartTime: number;
}

function listPorts(stop: Stop, linkedStops: Stop[], otherEnd: Stop): Stop[] {
  return [...new Set([stop, ...linkedStops])].filter((port) => port !== otherEnd);
}

function negateTimes({ stop, ports, getTime }: SearchEnd): SearchEnd {
  return { stop, ports, getTime: (call) => -getTime(call) };
}

/** The first and last millisecond of `weeks` × 7 local days. */
function getPeriodMs({ start, weeks }: ResolvedSearch, { timeZone }: Stop): [number, number] {
  const startMs = Date.parse(start);
  return [
    convertWallClockToEpochMs(startMs, timeZone),
    convertWallClockToEpochMs(startMs + weeks * WEEK_MS, timeZone) - 1,
  ];
}

export function createDirectedSearch(timetable: Timetable, search: ResolvedSearch): DirectedSearch {
  const { origin, destination } = search;
  const linkedLoadPorts = origin.outboundLinks.map((link) => link.to);
  const linkedDischargePorts = destination.inboundLinks.map((link) => link.from);
  const originEnd: SearchEnd = {
    stop: origin,
    ports: listPorts(origin, linkedLoadPorts, destination),
    getTime: (call) => (findPreCarriage(origin, call) ?? call).departureMs!,
  };
  const destinationEnd: SearchEnd = {
    stop: destination,
    ports: listPorts(destination, linkedDischargePorts, origin),
    getTime: (call) => (findOnCarriage(destination, call) ?? call).arrivalMs!,
  };

  if (search.mode === 'DEPART') {
    const [firstMs, lastMs] = getPeriodMs(search, origin);
    return {
      graph: timetable.forwardGraph,
      source: originEnd,
      target: destinationEnd,
      minStartTime: firstMs,
      maxStartTime: lastMs,
    };
  }
  const [firstMs, lastMs] = getPeriodMs(search, destination);
  return {
    graph: timetable.reversedGraph,
    source: negateTimes(destinationEnd),
    target: negateTimes(originEnd),
    minStartTime: -lastMs,
    maxStartTime: -firstMs,
  };
}
