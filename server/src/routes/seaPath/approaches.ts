import { getDistanceKm, type Coordinates } from '@fairlead/domain/common/coordinates';
import { LRUCache } from 'lru-cache';
import { isArcAtSea } from './landMask';
import { loadLaneNetwork, type LaneNode } from './laneNetwork';

/** Some land is tolerated, since a port's coordinates lie on the shore or a little inland. */
const STRICT_LIMITS = { distanceKm: 500, landKm: 20 };
/** For a port deep in a bay or far from any lane. */
const RELAXED_LIMITS = [
  { distanceKm: 900, landKm: 30 },
  { distanceKm: 900, landKm: 60 },
];
/** The nearest node is often in the port's own river or canal, which the land mask does not show. */
const MAX_LAND_KM_TO_NEAREST_NODE = 60;
const MAX_CACHED_PORTS = 2000;

let laneNodes: LaneNode[] | undefined;

const approachCache = new LRUCache<string, Set<LaneNode>, Coordinates>({
  max: MAX_CACHED_PORTS,
  memoMethod: (_key, _staleNodes, { context: port }) => findApproachNodes(port),
});

export function isOpenApproach(
  port: Coordinates,
  point: Coordinates,
  limits = STRICT_LIMITS,
): boolean {
  return getDistanceKm(port, point) < limits.distanceKm && isArcAtSea(port, point, limits.landKm);
}

/** The nearest node alone is not enough, since it may lie across a peninsula. */
function findApproachNodes(port: Coordinates): Set<LaneNode> {
  laneNodes ??= loadLaneNetwork();
  const nearest = laneNodes
    .map((node) => ({ node, distanceKm: getDistanceKm(port, node) }))
    .reduce((best, other) => (other.distanceKm < best.distanceKm ? other : best));
  for (const limits of [STRICT_LIMITS, ...RELAXED_LIMITS]) {
    const nodes = new Set(laneNodes.filter((node) => isOpenApproach(port, node, limits)));
    if (isArcAtSea(port, nearest.node, MAX_LAND_KM_TO_NEAREST_NODE)) nodes.add(nearest.node);
    if (nodes.size > 0) return nodes;
  }
  return new Set([nearest.node]);
}

/** Where a vessel from `port` can join the lanes. */
export function getApproachNodes(port: Coordinates): Set<LaneNode> {
  return approachCache.memo([port.lat, port.lng].join(), { context: port });
}
