import { getDistanceKm, type Coordinates } from '@fairlead/domain/common/coordinates';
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

let laneNodes: LaneNode[] | undefined;

export function isOpenApproach(
  port: Coordinates,
  point: Coordinates,
  limits = STRICT_LIMITS,
): boolean {
  return getDistanceKm(port, point) < limits.distanceKm && isArcAtSea(port, point, limits.landKm);
}

/** Where a vessel from `port` can join the lanes. The nearest node may lie across a peninsula. */
export function findApproachNodes(port: Coordinates): Set<LaneNode> {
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
