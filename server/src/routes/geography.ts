import { readFileSync } from 'node:fs';
import { getDistanceKm, type Coordinates } from '@fairlead/domain/common/coordinates';
import { geoInterpolate, geoMercator, geoPath } from 'd3-geo';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

export type Position = [lng: number, lat: number];

export const WORLD_UNITS_PER_DEGREE = 8;

/** Mercator, with latitude and longitude 0 at the origin. */
export const worldProjection = geoMercator()
  .scale((WORLD_UNITS_PER_DEGREE * 180) / Math.PI)
  .translate([0, 0]);

let landPathData: string | undefined;

/**
 * Natural Earth's land at 1:50 million, as SVG path data in `worldProjection`. Projecting it blocks
 * the event loop, so it is done once and each map applies an SVG transform.
 */
export function getLandPathData(): string {
  if (landPathData === undefined) {
    const text = readFileSync(require.resolve('world-atlas/land-50m.json'), 'utf8');
    const topology = JSON.parse(text) as Topology<{ land: GeometryCollection }>;
    const land = feature(topology, topology.objects.land);
    landPathData = geoPath(worldProjection).digits(2)(land) ?? '';
  }
  return landPathData;
}

export function toPosition({ lat, lng }: Coordinates): Position {
  return [lng, lat];
}

/** Positions along the great circle from `start` up to `end`, at most `spacingKm` apart. */
export function* sampleArc(
  start: Coordinates,
  end: Coordinates,
  spacingKm: number,
): Iterable<Position> {
  const interpolate = geoInterpolate(toPosition(start), toPosition(end));
  const sampleCount = Math.ceil(getDistanceKm(start, end) / spacingKm);
  for (let index = 0; index < sampleCount; index++) yield interpolate(index / sampleCount);
}
