import type { Coordinates } from '@fairlead/domain/common/coordinates';
import { getLongitudeSpan } from '@fairlead/domain/routes/longitudeSpan';
import { geoMercator, type GeoProjection } from 'd3-geo';
import { sampleArc } from '../geography';
import type { Point } from './labelCandidates';
import { MAP_HEIGHT, MAP_WIDTH } from './mapStyle';

const PADDING = { x: 36, y: 28 };
/** Keeps some coast in view around a short feeder route. */
const MARGIN_DEGREES = 1.5;
/** The Earth's radius in kilometres, times a sample spacing of about 2.5 points. */
const SAMPLE_SPACING_KM_AT_SCALE_1 = 16_000;

/** Centred on `points`, so a Pacific route shows the Pacific and is not cut at longitude 180. */
export function createProjection(points: Coordinates[]): GeoProjection {
  const { center } = getLongitudeSpan(points.map(({ lng }) => lng));
  const coordinates = points.flatMap(({ lat, lng }) =>
    [-MARGIN_DEGREES, MARGIN_DEGREES].map((margin) => [
      lng + margin,
      Math.max(-80, Math.min(80, lat + margin)),
    ]),
  );
  return geoMercator()
    .rotate([-center, 0])
    .fitExtent(
      [
        [PADDING.x, PADDING.y],
        [MAP_WIDTH - PADDING.x, MAP_HEIGHT - PADDING.y],
      ],
      { type: 'MultiPoint', coordinates },
    )
    .clipExtent([
      [-1, -1],
      [MAP_WIDTH + 1, MAP_HEIGHT + 1],
    ])
    .precision(0.1);
}

/** Projected points along `path`, a few points of the map apart. */
export function samplePath(projection: GeoProjection, path: Coordinates[]): Point[] {
  const spacingKm = SAMPLE_SPACING_KM_AT_SCALE_1 / projection.scale();
  return path
    .flatMap((start, index) => [...sampleArc(start, path[index + 1] ?? start, spacingKm)])
    .map((position) => projection(position))
    .filter((point) => point !== null);
}
