import type { SearchGraph } from '../timetable/searchGraph';
import type { EndTimeGetters, Journey, VesselLeg } from './journey';

const MAX_TRANSSHIPMENTS = 3;

/** The best that the starts so far achieve with at most `transshipments` transshipments. */
export interface Round {
  transshipments: number;
  /** The earliest end at the target. Nothing after it can be part of a better journey. */
  endTime: number;
  /** By stop: the earliest arrival. */
  arrivalTimes: Float64Array;
  /** By stop: the leg that improved the arrival and has not been continued yet. */
  newLegs: Map<number, VesselLeg>;
  /** By stop: every departure at this time or later has been scanned. */
  scannedDepartureTimes: Float64Array;
  /** By vessel: every call at this index or later has been scanned. */
  scannedCallIndexes: Int32Array;
}

export interface ScanState {
  graph: SearchGraph;
  endTimeGetters: EndTimeGetters;
  /** Indexed by number of transshipments. */
  rounds: Round[];
  /** The time of the start that is being scanned. */
  startTime: number;
  journeys: Journey[];
}

export function createScanState(graph: SearchGraph, endTimeGetters: EndTimeGetters): ScanState {
  const stopCount = graph.departuresByStop.length;
  const rounds = Array.from({ length: MAX_TRANSSHIPMENTS + 1 }, (_, transshipments): Round => ({
    transshipments,
    endTime: Infinity,
    arrivalTimes: new Float64Array(stopCount).fill(Infinity),
    newLegs: new Map(),
    scannedDepartureTimes: new Float64Array(stopCount).fill(Infinity),
    scannedCallIndexes: graph.vesselEndIndexes.slice(),
  }));
  return { graph, endTimeGetters, rounds, startTime: Infinity, journeys: [] };
}
