import { MAP_HEIGHT, MAP_WIDTH } from './mapStyle';

export const LABEL_HEIGHT = 11;
const LABEL_SPACING = 5;
const EDGE_MARGIN = 6;
const PORT_CLEARANCE = 3.5;
/** Distances from a port to its label. Beyond the first, a leader line joins them. */
const OFFSETS = [5.5, 13, 21, 30, 42, 56, 72] as const;
const DIRECTION_COUNT = 16;
const LEADER_SAMPLE_SPACING = 1.5;
/** Costs are in points of offset. */
const COVERED_PATH_COST = 30;
const CROSSED_LEADER_COST = 30;
const AMBIGUITY_COST = 14;
const PASS_COUNT = 3;

export type Point = [x: number, y: number];

interface Label {
  text: string;
  width: number;
  port: Point;
}

export interface PlacedLabel extends Label {
  center: Point;
  offset: number;
  /** Where the box faces the port, `offset` away from it. */
  anchor: Point;
  /** Points along the line from the port to the label. Empty for a label beside its port. */
  leader: Point[];
}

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
    label.leader.some((point) => coversPoint(other, point, 1)) ||
    other.leader.some((point) => coversPoint(label, point, 1))
  );
}

function isInsideMap({ center: [x, y], width }: PlacedLabel): boolean {
  return (
    Math.min(x, MAP_WIDTH - x) >= width / 2 + EDGE_MARGIN &&
    Math.min(y, MAP_HEIGHT - y) >= LABEL_HEIGHT / 2 + EDGE_MARGIN
  );
}

function createCandidate(label: Label, offset: number, angle: number): PlacedLabel {
  const [directionX, directionY] = [Math.cos(angle), Math.sin(angle)];
  const getPointAt = (distance: number): Point => [
    label.port[0] + directionX * distance,
    label.port[1] + directionY * distance,
  ];
  const [x, y] = getPointAt(offset);
  // The box touches that point with the corner or edge that faces the port.
  const center: Point = [
    x + (Math.sign(Math.round(directionX * 2)) * label.width) / 2,
    y + (directionY * LABEL_HEIGHT) / 2,
  ];
  const length = offset === OFFSETS[0] ? 0 : Math.floor(offset / LEADER_SAMPLE_SPACING);
  const leader = Array.from({ length }, (_, index) => getPointAt(index * LEADER_SAMPLE_SPACING));
  return { ...label, center, offset, anchor: [x, y], leader };
}

function* listCandidates(label: Label): Iterable<PlacedLabel> {
  for (const offset of OFFSETS) {
    for (let direction = 0; direction < DIRECTION_COUNT; direction++) {
      yield createCandidate(label, offset, (2 * Math.PI * direction) / DIRECTION_COUNT);
    }
  }
}

function getCost(label: PlacedLabel, others: PlacedLabel[], ports: Point[], path: Point[]): number {
  const otherPorts = ports.filter((port) => port !== label.port);
  const outerLeader = label.leader.slice(3);
  const coversPath = path.some((point) => coversPoint(label, point, 1));
  const crossesPort = otherPorts.some((port) => isNear(outerLeader, port, PORT_CLEARANCE));
  const adjoinsOtherPort = otherPorts.some((port) => coversPoint(label, port, OFFSETS[0]));
  const facesOtherPort =
    label.leader.length === 0 && isNear(otherPorts, label.anchor, label.offset);
  const followsPath = outerLeader.some((point) => isNear(path, point, 2));
  const crossesLeader = others.some(({ leader }) =>
    leader.some((point) => isNear(outerLeader, point, LEADER_SAMPLE_SPACING)),
  );
  // Among equals, a label level with its port reads best.
  const slope = Math.abs(label.center[1] - label.port[1]) / label.offset;
  return (
    label.offset +
    slope +
    (coversPath ? COVERED_PATH_COST : 0) +
    [crossesPort, adjoinsOtherPort, facesOtherPort, followsPath].filter(Boolean).length *
      AMBIGUITY_COST +
    (crossesLeader ? CROSSED_LEADER_COST : 0)
  );
}

function findCheapestPlacement(
  label: Label,
  others: PlacedLabel[],
  ports: Point[],
  path: Point[],
): PlacedLabel | undefined {
  let cheapest: PlacedLabel | undefined;
  let lowestCost = Infinity;
  for (const candidate of listCandidates(label)) {
    // Candidates come nearest first, and none costs less than its offset.
    if (candidate.offset >= lowestCost) break;
    const isFree =
      isInsideMap(candidate) &&
      !ports.some((port) => coversPoint(candidate, port, PORT_CLEARANCE)) &&
      !others.some((other) => collidesWith(candidate, other));
    const cost = isFree ? getCost(candidate, others, ports, path) : Infinity;
    if (cost < lowestCost) {
      cheapest = candidate;
      lowestCost = cost;
    }
  }
  return cheapest;
}

/**
 * Positions labels so that none overlaps another label, a port or the edge, and few cover `path`.
 * Each label takes its cheapest free position in turn. One with no free position is omitted.
 */
export function placeLabels(labels: Label[], path: Point[]): PlacedLabel[] {
  const ports = labels.map(({ port }) => port);
  const placements = new Map<Label, PlacedLabel>();
  for (let pass = 0; pass < PASS_COUNT; pass++) {
    for (const label of labels) {
      placements.delete(label);
      const cheapest = findCheapestPlacement(label, [...placements.values()], ports, path);
      if (cheapest) placements.set(label, cheapest);
    }
  }
  return [...placements.values()];
}
