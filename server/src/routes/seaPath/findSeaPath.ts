import { getDistanceKm, type Coordinates } from '@fairlead/domain/common/coordinates';
import { LRUCache } from 'lru-cache';
import TinyQueue from 'tinyqueue';
import { getApproachNodes, isOpenApproach } from './approaches';
import { findBypass } from './findBypass';
import { isArcAtSea } from './landMask';
import type { LaneNode } from './laneNetwork';

const MAX_CACHED_LEGS = 10_000;
/** A stretch of lane this many times the direct distance is cut short where the sea is open. */
const MIN_DETOUR_RATIO = 1.08;
const MAX_SHORTCUT_KM = 3000;

interface SearchState {
  node: LaneNode;
  distanceKm: number;
  /** `distanceKm` plus the great-circle distance that remains. */
  lowerBoundKm: number;
  previous?: SearchState;
}

const legCache = new LRUCache<string, Coordinates[]>({ max: MAX_CACHED_LEGS });

function getWaypoints({ node: { lat, lng }, previous }: SearchState): Coordinates[] {
  return [...(previous ? getWaypoints(previous) : []), { lat, lng }];
}

/** A* search from any approach node of `from` to any of `to`. */
function findShortestLane(from: Coordinates, to: Coordinates): Coordinates[] {
  const endNodes = getApproachNodes(to);
  const settledNodes = new Set<LaneNode>();
  const queue = new TinyQueue<SearchState>(
    [],
    (first, second) => first.lowerBoundKm - second.lowerBoundKm,
  );
  const enqueueNode = (node: LaneNode, distanceKm: number, previous?: SearchState): void =>
    queue.push({ node, distanceKm, lowerBoundKm: distanceKm + getDistanceKm(node, to), previous });

  for (const node of getApproachNodes(from)) enqueueNode(node, getDistanceKm(from, node));
  for (let state = queue.pop(); state; state = queue.pop()) {
    if (endNodes.has(state.node)) return getWaypoints(state);
    if (settledNodes.has(state.node)) continue;
    settledNodes.add(state.node);
    for (const { node, distanceKm } of state.node.edges) {
      if (!settledNodes.has(node)) enqueueNode(node, state.distanceKm + distanceKm, state);
    }
  }
  throw new Error(`No sea lane joins ${from.lat},${from.lng} and ${to.lat},${to.lng}`);
}

/** The network is sparse in places, where its shortest lane zigzags. */
function removeDetours([start, ...remainingPoints]: Coordinates[]): Coordinates[] {
  if (!start) return [];
  let nextIndex = 0;
  let laneKm = 0;
  remainingPoints.forEach((point, index) => {
    laneKm += getDistanceKm(remainingPoints[index - 1] ?? start, point);
    const directKm = getDistanceKm(start, point);
    const isDetour = directKm < MAX_SHORTCUT_KM && laneKm > directKm * MIN_DETOUR_RATIO;
    if (isDetour && isArcAtSea(start, point)) nextIndex = index;
  });
  return [start, ...removeDetours(remainingPoints.slice(nextIndex))];
}

/** `points`, with the result of `findWaypoints` between each one and the next. */
function insertWaypoints(
  points: Coordinates[],
  findWaypoints: (from: Coordinates, to: Coordinates) => Coordinates[],
): Coordinates[] {
  return points.flatMap((point, index) => {
    const nextPoint = points[index + 1];
    return nextPoint ? [point, ...findWaypoints(point, nextPoint)] : point;
  });
}

function findLegWaypoints(from: Coordinates, to: Coordinates): Coordinates[] {
  const key = [from.lat, from.lng, to.lat, to.lng].join();
  let waypoints = legCache.get(key);
  if (!waypoints) {
    const lane = isOpenApproach(from, to) ? [] : removeDetours(findShortestLane(from, to));
    waypoints = insertWaypoints([from, ...lane, to], findBypass).slice(1, -1);
    legCache.set(key, waypoints);
  }
  return waypoints;
}

/** A line through `ports`, in order, that follows the sea lanes between them. */
export function findSeaPath(ports: Coordinates[]): Coordinates[] {
  return insertWaypoints(ports, findLegWaypoints);
}
