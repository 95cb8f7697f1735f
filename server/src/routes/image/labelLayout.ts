import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import {
  LABEL_HEIGHT,
  listCandidates,
  type Label,
  type PlacedLabel,
  type Point,
} from './labelCandidates';
import { MAP_HEIGHT, MAP_WIDTH } from './mapStyle';

const LABEL_SPACING = 5;
const EDGE_MARGIN = 6;
const PORT_CLEARANCE = 3.5;
/** Any closer to another port, a label could be read as that port's name. */
const OTHER_PORT_CLEARANCE = { withLeader: 8, withoutLeader: 12 };
const LINE_CLEARANCE = 2;
/** Costs are in points of offset. */
const COVERED_PATH_COST = 30;
const CROSSED_LEADER_COST = 30;
const CROSSED_PATH_COST = 14;
const CROSSED_PORT_COST = 60;
const OMISSION_COST = 1000;
const ATTEMPT_COUNT = 12;

function coversPoint({ center, width }: PlacedLabel, [x, y]: Point, clearance = 0): boolean {
  return (
    Math.abs(x - center[0]) < width / 2 + clearance &&
    Math.abs(y - center[1]) < LABEL_HEIGHT / 2 + clearance
  );
}

function isNear(points: Point[], [x, y]: Point, distance: number): boolean {
  return points.some((point) => (point[0] - x) ** 2 + (point[1] - y) ** 2 < distance ** 2);
}

function collidesWith(label: PlacedLabel, other: PlacedLabel): boolean {
  const overlapsBox =
    Math.abs(label.center[0] - other.center[0]) < (label.width + other.width) / 2 + LABEL_SPACING &&
    Math.abs(label.center[1] - other.center[1]) < LABEL_HEIGHT;
  return (
    overlapsBox ||
    label.leader.some((point) => coversPoint(other, point, LINE_CLEARANCE)) ||
    other.leader.some((point) => coversPoint(label, point, LINE_CLEARANCE))
  );
}

function isInsideMap({ center: [x, y], width }: PlacedLabel): boolean {
  return (
    Math.min(x, MAP_WIDTH - x) >= width / 2 + EDGE_MARGIN &&
    Math.min(y, MAP_HEIGHT - y) >= LABEL_HEIGHT / 2 + EDGE_MARGIN
  );
}

function isClearOfPorts(label: PlacedLabel, ports: Point[]): boolean {
  const { withLeader, withoutLeader } = OTHER_PORT_CLEARANCE;
  const otherPortClearance = label.leader.length > 0 ? withLeader : withoutLeader;
  return !ports.some((port) =>
    coversPoint(label, port, port === label.port ? PORT_CLEARANCE : otherPortClearance),
  );
}

function getCost(label: PlacedLabel, others: PlacedLabel[], ports: Point[], path: Point[]): number {
  const otherPorts = ports.filter((port) => port !== label.port);
  const outerLeader = label.leader.slice(3);
  const coversPath = path.some((point) => coversPoint(label, point, 1));
  const crossesPort = otherPorts.some((port) => isNear(outerLeader, port, PORT_CLEARANCE));
  const followsPath = outerLeader.some((point) => isNear(path, point, LINE_CLEARANCE));
  const crossesLeader = others.some(({ leader }) =>
    leader.some((point) => isNear(outerLeader, point, LINE_CLEARANCE)),
  );
  // Among equals, a label level with its port reads best.
  const slope = Math.abs(label.center[1] - label.port[1]) / label.offset;
  return (
    label.offset +
    slope +
    (coversPath ? COVERED_PATH_COST : 0) +
    (followsPath ? CROSSED_PATH_COST : 0) +
    (crossesPort ? CROSSED_PORT_COST : 0) +
    (crossesLeader ? CROSSED_LEADER_COST : 0)
  );
}

function findCheapestPlacement(
  label: Label,
  others: PlacedLabel[],
  ports: Point[],
  path: Point[],
): { placement?: PlacedLabel; cost: number } {
  let cheapest: PlacedLabel | undefined;
  let lowestCost = OMISSION_COST;
  for (const candidate of listCandidates(label)) {
    // Candidates come nearest first, and none costs less than its offset.
    if (candidate.offset >= lowestCost) break;
    const isFree =
      isInsideMap(candidate) &&
      isClearOfPorts(candidate, ports) &&
      !others.some((other) => collidesWith(candidate, other));
    const cost = isFree ? getCost(candidate, others, ports, path) : Infinity;
    if (cost < lowestCost) {
      cheapest = candidate;
      lowestCost = cost;
    }
  }
  return { placement: cheapest, cost: lowestCost };
}

/**
 * Positions labels so that none overlaps another label or the edge, none adjoins a port other than
 * its own, and few cover `path`.
 *
 * Each label takes its cheapest free position in turn, and the costliest goes first in the next
 * attempt. A label that finds no free position in the best attempt is omitted.
 */
export async function placeLabels(labels: Label[], path: Point[]): Promise<PlacedLabel[]> {
  const ports = labels.map(({ port }) => port);
  const orderedLabels = [...labels];
  let bestPlacements: PlacedLabel[] = [];
  let lowestTotalCost = Infinity;
  for (let attempt = 0; attempt < ATTEMPT_COUNT; attempt++) {
    const placements: PlacedLabel[] = [];
    const costs: number[] = [];
    for (const label of orderedLabels) {
      const { placement, cost } = findCheapestPlacement(label, placements, ports, path);
      if (placement) placements.push(placement);
      costs.push(cost);
    }
    const totalCost = costs.reduce((sum, cost) => sum + cost, 0);
    if (totalCost < lowestTotalCost) {
      bestPlacements = placements;
      lowestTotalCost = totalCost;
    }
    orderedLabels.unshift(...orderedLabels.splice(costs.indexOf(Math.max(...costs)), 1));
    await yieldToEventLoop();
  }
  return bestPlacements;
}
