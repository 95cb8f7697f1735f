export const LABEL_HEIGHT = 11;
/** Distances from a port to its label. Beyond the first, a leader line joins them. */
const OFFSETS = [5.5, 13, 21, 30, 42, 56, 72] as const;
const DIRECTION_COUNT = 16;
const LEADER_SAMPLE_SPACING = 1.5;

export type Point = [x: number, y: number];

export interface Label {
  text: string;
  width: number;
  port: Point;
}

export interface PlacedLabel extends Label {
  center: Point;
  offset: number;
  /** Points along the line from the port to the label. Empty for a label beside its port. */
  leader: Point[];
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
  return { ...label, center, offset, leader };
}

/** The positions around a label's port, nearest first. */
export function* listCandidates(label: Label): Iterable<PlacedLabel> {
  for (const offset of OFFSETS) {
    for (let direction = 0; direction < DIRECTION_COUNT; direction++) {
      yield createCandidate(label, offset, (2 * Math.PI * direction) / DIRECTION_COUNT);
    }
  }
}
