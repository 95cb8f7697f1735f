import { findDepartureIndex, type SearchGraph } from '../timetable/searchGraph';
import type { EndTimeGetters, Journey, Start, VesselLeg } from './journey';
import { createScanState, type Round, type ScanState } from './scanState';

/** `leg` is the round's earliest arrival at its stop. It also bounds every later round. */
function recordArrival(state: ScanState, round: Round, leg: VesselLeg): void {
  const { graph, rounds, startTime } = state;
  const { transshipments } = round;
  const stopIndex = graph.stopIndexes[leg.dischargeIndex]!;
  const arrivalTime = graph.arrivalTimes[leg.dischargeIndex]!;
  const endTime = state.endTimeGetters.get(stopIndex)?.(leg.dischargeIndex) ?? Infinity;

  round.newLegs.set(stopIndex, leg);
  if (endTime < round.endTime) {
    state.journeys.push({ startTime, endTime, transshipments, lastLeg: leg });
  }
  for (let index = transshipments; index < rounds.length; index++) {
    const bounded = rounds[index]!;
    bounded.arrivalTimes[stopIndex] = Math.min(bounded.arrivalTimes[stopIndex]!, arrivalTime);
    bounded.endTime = Math.min(bounded.endTime, endTime);
  }
}

/** Loads at `loadIndex` and records each later call that improves the arrival at its stop. */
function scanVessel(state: ScanState, round: Round, loadIndex: number, previous?: VesselLeg): void {
  const { graph } = state;
  const vesselIndex = graph.vesselIndexes[loadIndex]!;
  const firstIndex = graph.nextCallIndexes[loadIndex]!;
  const endIndex = round.scannedCallIndexes[vesselIndex]!;
  if (firstIndex >= endIndex) return;
  for (let index = round.transshipments; index < state.rounds.length; index++) {
    const { scannedCallIndexes } = state.rounds[index]!;
    scannedCallIndexes[vesselIndex] = Math.min(scannedCallIndexes[vesselIndex]!, firstIndex);
  }

  for (let dischargeIndex = firstIndex; dischargeIndex < endIndex; dischargeIndex++) {
    const arrivalTime = graph.arrivalTimes[dischargeIndex]!;
    if (arrivalTime >= round.endTime) return;
    if (arrivalTime < round.arrivalTimes[graph.stopIndexes[dischargeIndex]!]!) {
      recordArrival(state, round, { loadIndex, dischargeIndex, previous });
    }
  }
}

/** Scans the vessels that connect with `leg`. */
function scanConnections(state: ScanState, round: Round, leg: VesselLeg): void {
  const { graph } = state;
  const stopIndex = graph.stopIndexes[leg.dischargeIndex]!;
  const minTime = graph.arrivalTimes[leg.dischargeIndex]! + graph.connectionTimes[stopIndex]!;
  const maxTime = Math.min(round.scannedDepartureTimes[stopIndex]!, round.endTime);
  round.scannedDepartureTimes[stopIndex] = minTime;

  const departures = graph.departuresByStop[stopIndex]!;
  const firstIndex = findDepartureIndex(graph, departures, minTime);
  for (let index = firstIndex; index < departures.length; index++) {
    const loadIndex = departures[index]!;
    if (graph.departureTimes[loadIndex]! >= maxTime) return;
    scanVessel(state, round, loadIndex, leg);
  }
}

/**
 * Range RAPTOR over single vessels. `starts` is sorted latest first, and the rounds keep their
 * values from one start to the next. An earlier start therefore explores only what it improves,
 * and each call is scanned at most once per round.
 *
 * The result includes every Pareto-optimal journey, or an equal one, and some dominated ones.
 */
export function findCandidateJourneys(
  graph: SearchGraph,
  starts: Start[],
  endTimeGetters: EndTimeGetters,
): Journey[] {
  const state = createScanState(graph, endTimeGetters);
  for (const [index, { callIndex, time }] of starts.entries()) {
    state.startTime = time;
    scanVessel(state, state.rounds[0]!, callIndex);
    // Simultaneous starts share one pass through the rounds.
    if (starts[index + 1]?.time === time) continue;

    for (const { newLegs, transshipments } of state.rounds) {
      const nextRound = state.rounds[transshipments + 1];
      if (nextRound) newLegs.forEach((leg) => scanConnections(state, nextRound, leg));
      newLegs.clear();
    }
  }
  return state.journeys;
}
