import { readFileSync } from 'node:fs';
import { getDistanceKm, type Coordinates } from '@fairlead/domain/common/coordinates';
import { geoInterpolate, type GeoPermissibleObjects } from 'd3-geo';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

export type Position = [lng: number, lat: number];

let land: GeoPermissibleObjects | undefined;

/** Natural Earth's land polygons at 1:50 million, loaded on first use. */
export function getLand(): GeoPermissibleObjects {
  if (!land) {
    const text = readFileSync(require.resolve('world-atlas/land-50m.json'), 'utf8');
    const topology = JSON.parse(text) as Topology<{ land: GeometryCollection }>;
    land = feature(topology, topology.objects.land);
  }
  return land;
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
