import type { Coordinates } from '@fairlead/domain/common/coordinates';
import { Resvg } from '@resvg/resvg-js';
import { geoEquirectangular, geoPath } from 'd3-geo';
import { getLand, sampleArc } from '../geography';

const CELLS_PER_DEGREE = 8;
const COLUMN_COUNT = 360 * CELLS_PER_DEGREE;
const ROW_COUNT = 180 * CELLS_PER_DEGREE;
const SAMPLE_SPACING_KM = 7;
const OPAQUE_ALPHA = 255;

/** The share of land in each cell, from 0 to `OPAQUE_ALPHA`, row by row from the north-west. */
let landMask: Uint8Array | undefined;

function rasterizeLand(): Uint8Array {
  const projection = geoEquirectangular()
    .precision(0)
    .fitSize([COLUMN_COUNT, ROW_COUNT], { type: 'Sphere' });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${COLUMN_COUNT}" height="${ROW_COUNT}">
    <path d="${geoPath(projection).digits(1)(getLand())}"/></svg>`;
  const { pixels: rgbaBytes } = new Resvg(svg, { font: { loadSystemFonts: false } }).render();
  const alphas = new Uint8Array(COLUMN_COUNT * ROW_COUNT);
  for (let index = 0; index < alphas.length; index++) alphas[index] = rgbaBytes[index * 4 + 3] ?? 0;
  return alphas;
}

/** True when the great circle from `start` to `end` runs over at most `toleranceKm` of land. */
export function isArcAtSea(start: Coordinates, end: Coordinates, toleranceKm = 0): boolean {
  landMask ??= rasterizeLand();
  let landKm = 0;
  for (const [lng, lat] of sampleArc(start, end, SAMPLE_SPACING_KM)) {
    const row = Math.floor((90 - lat) * CELLS_PER_DEGREE);
    const column = Math.floor((lng + 180) * CELLS_PER_DEGREE);
    landKm += ((landMask[row * COLUMN_COUNT + column] ?? 0) / OPAQUE_ALPHA) * SAMPLE_SPACING_KM;
    if (landKm > toleranceKm) return false;
  }
  return true;
}
