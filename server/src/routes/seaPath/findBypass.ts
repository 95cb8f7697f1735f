import type { Coordinates } from '@fairlead/domain/common/coordinates';
import { geoCircle } from 'd3-geo';
import type { Position } from '../geography';
import { listLandPositions, measureLandKm } from './landMask';

/** Less land than this is within the error of the land mask. */
const MIN_LAND_KM = 10;
const SEARCH_RADII_DEGREES = [0.25, 0.5, 1];
const BEARING_STEP_DEGREES = 45;

/** Points on circles around `center`, nearest first. */
function listSurroundingPoints(center: Position): Coordinates[] {
  const circle = geoCircle().center(center).precision(BEARING_STEP_DEGREES);
  return SEARCH_RADII_DEGREES.flatMap((radius) => circle.radius(radius)().coordinates.flat()).map(
    ([lng = 0, lat = 0]) => ({ lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) }),
  );
}

/**
 * The waypoints that take the arc from `start` to `end` around a cape or island that it crosses.
 * A waypoint has to halve the distance over land, so a canal or river keeps its course.
 */
export function findBypass(start: Coordinates, end: Coordinates): Coordinates[] {
  const directLandKm = measureLandKm(start, end);
  if (directLandKm < MIN_LAND_KM) return [];
  const landPositions = listLandPositions(start, end);
  const landCenter = landPositions[Math.floor(landPositions.length / 2)];
  if (!landCenter) return [];

  let waypoint: Coordinates | undefined;
  let minLandKm = directLandKm / 2;
  for (const point of listSurroundingPoints(landCenter)) {
    const landKm = measureLandKm(start, point, minLandKm) + measureLandKm(point, end, minLandKm);
    if (landKm < minLandKm) {
      waypoint = point;
      minLandKm = landKm;
    }
  }
  return waypoint ? [...findBypass(start, waypoint), waypoint, ...findBypass(waypoint, end)] : [];
}
