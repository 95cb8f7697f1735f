import type { Coordinates } from '@fairlead/domain/common/coordinates';
import { Resvg } from '@resvg/resvg-js';
import {
  getLandPathData,
  sampleArc,
  WORLD_UNITS_PER_DEGREE,
  worldProjection,
  type Position,
} from '../geography';

/** A cell is one unit of `worldProjection` wide. The rows reach about 72° north and south. */
const COLUMN_COUNT = 360 * WORLD_UNITS_PER_DEGREE;
const ROW_COUNT = 210 * WORLD_UNITS_PER_DEGREE;
const SAMPLE_SPACING_KM = 7;
const OPAQUE_ALPHA = 255;

/** The share of land in each cell, from 0 to `OPAQUE_ALPHA`, row by row from the north-west. */
let landMask: Uint8Array | undefined;

function rasterizeLand(): Uint8Array {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${COLUMN_COUNT}" height="${ROW_COUNT}">
    <path transform="translate(${COLUMN_COUNT / 2} ${ROW_COUNT / 2})" d="${getLandPathData()}"/></svg>`;
  const { pixels: rgbaBytes } = new Resvg(svg, { font: { loadSystemFonts: false } }).render();
  const alphas = new Uint8Array(COLUMN_COUNT * ROW_COUNT);
  for (let index = 0; index < alphas.length; index++) alphas[index] = rgbaBytes[index * 4 + 3] ?? 0;
  return alphas;
}

/** From 0 at sea to 1 inland. */
function getLandShare(position: Position): number {
  landMask ??= rasterizeLand();
  const [x, y] = worldProjection(position)!;
  const index = Math.floor(y + ROW_COUNT / 2) * COLUMN_COUNT + Math.floor(x + COLUMN_COUNT / 2);
  return (landMask[index] ?? 0) / OPAQUE_ALPHA;
}

/** The distance over land of the great circle from `start` to `end`. Stops once above `limitKm`. */
export function measureLandKm(start: Coordinates, end: Coordinates, limitKm = Infinity): number {
  let landKm = 0;
  for (const position of sampleArc(start, end, SAMPLE_SPACING_KM)) {
    landKm += getLandShare(position) * SAMPLE_SPACING_KM;
    if (landKm > limitKm) break;
  }
  return landKm;
}

export function isArcAtSea(start: Coordinates, end: Coordinates, toleranceKm = 0): boolean {
  return measureLandKm(start, end, toleranceKm) <= toleranceKm;
}

export function listLandPositions(start: Coordinates, end: Coordinates): Position[] {
  const positions = [...sampleArc(start, end, SAMPLE_SPACING_KM)];
  return positions.filter((position) => getLandShare(position) > 0.5);
}
