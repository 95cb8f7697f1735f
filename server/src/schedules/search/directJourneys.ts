import type { SearchGraph } from '../timetable/searchGraph';
import type { Stop } from '../timetable/timetable';
import type { EndTimeGetters, Journey, Start } from './journey';

/**
 * Follows the vessel of `start` to its first call at each discharge port. The sailing ends when the
 * vessel is back at its load port, or calls at one of `terminalStops`: the origin and destination.
 */
export function findDirectJourneys(
  graph: SearchGraph,
  { callIndex: loadIndex, time: startTime }: Start,
  endTimeGetters: EndTimeGetters,
  terminalStops: [Stop, Stop],
): Journey[] {
  const { stopIndexes, arrivalTimes, departureTimes } = graph;
  const finalStopIndexes = [stopIndexes[loadIndex], terminalStops[0].index, terminalStops[1].index];
  const endIndex = graph.vesselEndIndexes[graph.vesselIndexes[loadIndex]!]!;
  const reachedStopIndexes: number[] = [];
  const journeys: Journey[] = [];

  for (let dischargeIndex = loadIndex + 1; dischargeIndex < endIndex; dischargeIndex++) {
    const stopIndex = stopIndexes[dischargeIndex]!;
    const getEndTime = endTimeGetters.get(stopIndex);
    const isReachable = arrivalTimes[dischargeIndex]! > departureTimes[loadIndex]!;
    if (getEndTime && isReachable && !reachedStopIndexes.includes(stopIndex)) {
      reachedStopIndexes.push(stopIndex);
      const lastLeg = { loadIndex, dischargeIndex, previous: undefined };
      journeys.push({ startTime, endTime: getEndTime(dischargeIndex), transshipments: 0, lastLeg });
    }
    if (finalStopIndexes.includes(stopIndex)) break;
  }
  return journeys;
}
