import type { Call, Stop } from './timetable';

/**
 * The calls as parallel arrays, indexed by call. A vessel's calls are adjacent and in order of
 * arrival, so staying aboard is incrementing the call index:
 *
 *   call index     0      1      2      3      4
 *   vesselIndexes  0      0      0      1      1
 *   stopIndexes    CNNGB  SGSIN  NLRTM  SGSIN  AUSYD
 *
 * In the reversed graph every time is negated and arrivals swap with departures. Vessels then sail
 * backwards, and a search by arrival date is a search by departure date from the destination.
 */
export interface SearchGraph {
  calls: Call[];
  stopIndexes: Int32Array;
  vesselIndexes: Int32Array;
  /** NaN where the call has no such time, so that every comparison with it is false. */
  arrivalTimes: Float64Array;
  departureTimes: Float64Array;
  /** The vessel's first call that arrives after this one departs. Estimates can overlap. */
  nextCallIndexes: Int32Array;
  /** By vessel: the index after its last call. */
  vesselEndIndexes: Int32Array;
  /** By stop: the indexes of the calls that depart from it, in order of departure. */
  departuresByStop: number[][];
  /** By stop. */
  connectionTimes: Float64Array;
}

type Direction = 'forward' | 'reversed';

interface DirectedCall {
  call: Call;
  arrivalTime: number;
  departureTime: number;
  sortKey: number;
}

function toDirectedCall(call: Call, direction: Direction): DirectedCall {
  const { arrivalMs = NaN, departureMs = NaN } = call;
  const arrivalTime = direction === 'forward' ? arrivalMs : -departureMs;
  const departureTime = direction === 'forward' ? departureMs : -arrivalMs;
  const sortKey = Number.isNaN(arrivalTime) ? departureTime : arrivalTime;
  return { call, arrivalTime, departureTime, sortKey };
}

function appendVessel(graph: SearchGraph, vesselIndex: number, calls: DirectedCall[]): void {
  const firstCallIndex = graph.calls.length;
  calls.sort((a, b) => a.sortKey - b.sortKey);
  calls.forEach(({ call, arrivalTime, departureTime }, offset) => {
    const callIndex = firstCallIndex + offset;
    let nextOffset = offset + 1;
    while (nextOffset < calls.length && calls[nextOffset]!.sortKey <= departureTime) nextOffset++;

    graph.calls.push(call);
    graph.stopIndexes[callIndex] = call.stop.index;
    graph.vesselIndexes[callIndex] = vesselIndex;
    graph.arrivalTimes[callIndex] = arrivalTime;
    graph.departureTimes[callIndex] = departureTime;
    graph.nextCallIndexes[callIndex] = firstCallIndex + nextOffset;
    if (!Number.isNaN(departureTime)) graph.departuresByStop[call.stop.index]!.push(callIndex);
  });
  graph.vesselEndIndexes[vesselIndex] = graph.calls.length;
}

export function buildSearchGraph(
  stops: Stop[],
  callsByVessel: Call[][],
  direction: Direction,
): SearchGraph {
  const callCount = callsByVessel.reduce((count, calls) => count + calls.length, 0);
  const graph: SearchGraph = {
    calls: [],
    stopIndexes: new Int32Array(callCount),
    vesselIndexes: new Int32Array(callCount),
    arrivalTimes: new Float64Array(callCount),
    departureTimes: new Float64Array(callCount),
    nextCallIndexes: new Int32Array(callCount),
    vesselEndIndexes: new Int32Array(callsByVessel.length),
    departuresByStop: stops.map(() => []),
    connectionTimes: Float64Array.from(stops, (stop) => stop.connectionMs),
  };
  callsByVessel.forEach((calls, vesselIndex) => {
    const directedCalls = calls.map((call) => toDirectedCall(call, direction));
    appendVessel(graph, vesselIndex, directedCalls);
  });
  for (const departures of graph.departuresByStop) {
    departures.sort((a, b) => graph.departureTimes[a]! - graph.departureTimes[b]!);
  }
  return graph;
}

/** Binary search: the first index in `departures` whose call departs at `minTime` or later. */
export function findDepartureIndex(
  { departureTimes }: SearchGraph,
  departures: number[],
  minTime: number,
): number {
  let low = 0;
  let high = departures.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (departureTimes[departures[middle]!]! < minTime) low = middle + 1;
    else high = middle;
  }
  return low;
}
