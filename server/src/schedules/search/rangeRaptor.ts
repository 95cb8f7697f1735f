import { findDepartureIndex, type SearchGraph } from '../timetable/searchGraph';
import type { EndTimeGetters, Journey, Start, VesselLeg } from './journey';

const MAX_TRANSSHIPMENTS = 3;

/** The best that the starts so far achieve with at most this round's number of transshipments. */
interface Round {
  /** By stop: the earliest arrival. */
  arrivalTimes: Float64Array;
  /** By stop: every departure at this time or later has been scanned. */
  scannedDepartureTimes: Float64Array;
  /** By vessel: every call at this index or later has been scanned. */
  scannedCallIndexes: Int32Array;
  /** The earliest end at the destination. Nothing after it can be part of a better journey. */
  endTime: number;
  /** By stop: the legs that improved an arrival and have not been continued yet. */
  newLegs: Map<number, VesselLeg>;
  transshipments: number;
  next: Round | undefined;
}

function createRounds(graph: SearchGraph, transshipments = 0): Round {
  const stopCount = graph.departuresByStop.length;
  return {
    arrivalTimes: new Float64Array(stopCount).fill(Infinity),
    scannedDepartureTimes: new Float64Array(stopCount).fill(Infinity),
    scannedCallIndexes: graph.vesselEndIndexes.slice(),
    endTime: Infinity,
    newLegs: new Map(),
    transshipments,
    next: transshipments < MAX_TRANSSHIPMENTS ? createRounds(graph, transshipments + 1) : undefined,
  };
}

/** Loads at `loadIndex` and records each later call that improves the arrival at its stop. */
function scanVessel(
  graph: SearchGraph,
  round: Round,
  loadIndex: number,
  previous?: VesselLeg,
): void {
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
      for (let later: Round | undefined = round; later; later = later.next) {
        later.arrivalTimes[stopIndex] = Math.min(later.arrivalTimes[stopIndex]!, arrivalTime);
      }
    }
  }
}

/** Scans the vessels that connect with `leg`. */
function scanConnections(graph: SearchGraph, round: Round, leg: VesselLeg): void {
  const stopIndex = graph.stopIndexes[leg.dischargeIndex]!;
  const minTime = graph.arrivalTimes[leg.dischargeIndex]! + graph.connectionTimes[stopIndex]!;
  const maxTime = Math.min(round.scannedDepartureTimes[stopIndex]!, round.endTime);
  round.scannedDepartureTimes[stopIndex] = minTime;

  const departures = graph.departuresByStop[stopIndex]!;
  for (
    let index = findDepartureIndex(graph, departures, minTime);
    index < departures.length;
    index++
  ) {
    const loadIndex = departures[index]!;
    if (graph.departureTimes[loadIndex]! >= maxTime) return;
    scanVessel(graph, round, loadIndex, leg);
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
  const firstRound = createRounds(graph);
  const journeys: Journey[] = [];

  starts.forEach(({ callIndex, time: startTime }, startIndex) => {
    scanVessel(graph, firstRound, callIndex);
    // Simultaneous starts share one pass through the rounds.
    if (starts[startIndex + 1]?.time === startTime) return;

    for (let round: Round | undefined = firstRound; round; round = round.next) {
      const { newLegs, transshipments, next } = round;
      for (const [stopIndex, getEndTime] of endTimeGetters) {
        const lastLeg = newLegs.get(stopIndex);
        if (!lastLeg) continue;
        const endTime = getEndTime(lastLeg.dischargeIndex);
        if (endTime >= round.endTime) continue;
        round.endTime = endTime;
        journeys.push({ startTime, endTime, transshipments, lastLeg });
      }
      if (next) {
        next.endTime = Math.min(next.endTime, round.endTime);
        for (const leg of newLegs.values()) scanConnections(graph, next, leg);
      }
      newLegs.clear();
    }
  });
  return journeys;
}
