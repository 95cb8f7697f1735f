import type { Routing } from '@fairlead/domain/schedules/routing';
import { findDepartureIndex } from '../timetable/searchGraph';
import type { Stop, Timetable } from '../timetable/timetable';
import { createRouting, type CallPair } from './createRouting';
import { createDirectedSearch, type DirectedSearch, type ResolvedSearch } from './directedSearch';
import { findDirectJourneys } from './directJourneys';
import { isDominatingOrEqual, type Journey, type Start, type VesselLeg } from './journey';
import { findCandidateJourneys } from './rangeRaptor';

/** Starts after the period only serve to dominate others, so they share one time. */
const AFTER_PERIOD = Number.MAX_SAFE_INTEGER;

interface PortSets {
  sourcePorts: Stop[];
  targetPorts: Stop[];
}

/** A port that serves both ends gets a scan of its own, so that no journey is a round trip. */
function partitionPorts({ source, target }: DirectedSearch): PortSets[] {
  const sharedPorts = source.ports.filter((port) => target.ports.includes(port));
  const otherPorts = source.ports.filter((port) => !sharedPorts.includes(port));
  return [
    { sourcePorts: otherPorts, targetPorts: target.ports },
    ...sharedPorts.map((sharedPort) => ({
      sourcePorts: [sharedPort],
      targetPorts: target.ports.filter((port) => port !== sharedPort),
    })),
  ];
}

/** Latest first. */
function listStarts(search: DirectedSearch, ports: Stop[]): Start[] {
  const { graph, source, minStartTime, maxStartTime } = search;
  const startsInPeriod: Start[] = [];
  const startsAfterPeriod: Start[] = [];
  for (const port of ports) {
    const departures = graph.departuresByStop[port.index]!;
    let time = minStartTime;
    for (const callIndex of departures.slice(findDepartureIndex(graph, departures, minStartTime))) {
      // Start times rise with departure times, so none is computed once the period has ended.
      if (time <= maxStartTime) time = source.getTime(graph.calls[callIndex]!);
      if (time > maxStartTime) startsAfterPeriod.push({ callIndex, time: AFTER_PERIOD });
      else if (time >= minStartTime) startsInPeriod.push({ callIndex, time });
    }
  }
  return startsAfterPeriod.concat(startsInPeriod.sort((a, b) => b.time - a.time));
}

function findJourneys(search: DirectedSearch): Journey[] {
  const { graph, source, target } = search;
  const getEndTime = (callIndex: number): number => target.getTime(graph.calls[callIndex]!);
  const journeys: Journey[] = [];
  const candidates: Journey[] = [];
  for (const { sourcePorts, targetPorts } of partitionPorts(search)) {
    const starts = listStarts(search, sourcePorts);
    const endTimeGetters = new Map(targetPorts.map((port) => [port.index, getEndTime]));
    for (const start of starts.filter(({ time }) => time !== AFTER_PERIOD)) {
      journeys.push(
        ...findDirectJourneys(graph, start, endTimeGetters, [source.stop, target.stop]),
      );
    }
    candidates.push(...findCandidateJourneys(graph, starts, endTimeGetters));
  }

  // In this order, a candidate can only be dominated by one before it.
  candidates.sort(
    (a, b) =>
      b.startTime - a.startTime || a.endTime - b.endTime || a.transshipments - b.transshipments,
  );
  for (const candidate of candidates) {
    if (!journeys.some((journey) => isDominatingOrEqual(journey, candidate))) {
      journeys.push(candidate);
    }
  }
  return journeys.filter(({ startTime }) => startTime !== AFTER_PERIOD);
}

/** Every direct sailing and every Pareto-optimal routing of the period, lowest score first. */
export function findRoutings(timetable: Timetable, search: ResolvedSearch): Routing[] {
  const directedSearch = createDirectedSearch(timetable, search);
  const { calls } = directedSearch.graph;

  function listCallPairs({ lastLeg }: Journey): CallPair[] {
    const callPairs: CallPair[] = [];
    for (let leg: VesselLeg | undefined = lastLeg; leg; leg = leg.previous) {
      const [firstCall, secondCall] = [calls[leg.loadIndex]!, calls[leg.dischargeIndex]!];
      if (search.mode === 'DEPART') callPairs.unshift([firstCall, secondCall]);
      else callPairs.push([secondCall, firstCall]);
    }
    return callPairs;
  }

  return findJourneys(directedSearch)
    .map((journey) => createRouting(search, listCallPairs(journey)))
    .sort((a, b) => a.score - b.score || Date.parse(a.arrival) - Date.parse(b.arrival));
}
