import { findDepartureIndex, type SearchGraph } from '../timetable/searchGraph';
import type { EndTimeGetters, Journey, Start, VesselLeg } from './journey';
import { createScanState, type Round, type ScanState } from './scanState';

/** Loads at `loadIndex` and records each later call that improves the arrival at its stop. */
function scanVessel(state: ScanState, round: Round, loadIndex: number, previous?: VesselLeg): void {
  const { graph, rounds } = state;
  const vesselIndex = graph.vesselIndexes[loadIndex]!;
  const firstIndex = graph.nextCallIndexes[loadIndex]!;
  const endIndex = round.scannedCallIndexes[vesselIndex]!;
  if (firstIndex >= endIndex) return;
  round.scannedCallIndexes[vesselIndex] = firstIndex;

  for (let dischargeIndex = firstIndex; dischargeIndex < endIndex; dischargeIndex++) {
    const arrivalTime = graph.arrivalTimes[dischargeIndex]!;
    if (arrivalTime >= round.endTime) return;
    const stopIndex = graph.stopIndexes[dischargeIndex]!;
    if (arrivalTime < round.arrivalTimes[stopIndex]!) {
      round.newLegs.set(stopIndex, { loadIndex, dischargeIndex, previous });
      for (let index = round.transshipments; index < rounds.length; index++) {
        const { arrivalTimes } = rounds[index]!;
        arrivalTimes[stopIndex] = Math.min(arrivalTimes[stopIndex]!, arrivalTime);
      }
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
 * The result includes every unbeaten journey, or one that ties with it, and a few beaten ones.
 */
export function findCandidateJourneys(
  graph: SearchGraph,
  starts: Start[],
  endTimeGetters: EndTimeGetters,
): Journey[] {
  const state = createScanState(graph);
  const journeys: Journey[] = [];

  starts.forEach(({ callIndex, time: startTime }, startIndex) => {
    scanVessel(state, state.rounds[0]!, callIndex);
    // Simultaneous starts share one pass through the rounds.
    if (starts[startIndex + 1]?.time === startTime) return;

    for (const round of state.rounds) {
      const { newLegs, transshipments } = round;
      for (const [stopIndex, getEndTime] of endTimeGetters) {
        const lastLeg = newLegs.get(stopIndex);
        if (!lastLeg) continue;
        const endTime = getEndTime(lastLeg.dischargeIndex);
        if (endTime >= round.endTime) continue;
        round.endTime = endTime;
        journeys.push({ startTime, endTime, transshipments, lastLeg });
      }
      const nextRound = state.rounds[transshipments + 1];
      if (nextRound) {
        nextRound.endTime = Math.min(nextRound.endTime, round.endTime);
        for (const leg of newLegs.values()) scanConnections(state, nextRound, leg);
      }
      newLegs.clear();
    }
  });
  return journeys;
}
