import type { Coordinates } from '@fairlead/domain/common/coordinates';
import { getLongitudeSpan } from '@fairlead/domain/routes/longitudeSpan';
import type { Region } from 'react-native-maps';

const PADDING_FACTOR = 1.2;
/** About a kilometre: the streets around a single marker. */
const MIN_SPAN_DEGREES = 0.01;
const MAX_LATITUDE_SPAN = 140;
const MAX_LONGITUDE_SPAN = 350;

function padSpan(span: number, maxSpan: number): number {
  return Math.min(Math.max(span * PADDING_FACTOR, MIN_SPAN_DEGREES), maxSpan);
}

export function getBoundingRegion(points: Coordinates[]): Region {
  const latitudes = points.map(({ lat }) => lat);
  const south = Math.min(...latitudes);
  const north = Math.max(...latitudes);
  const { center, width } = getLongitudeSpan(points.map(({ lng }) => lng));
  return {
    latitude: (south + north) / 2,
    longitude: center,
    latitudeDelta: padSpan(north - south, MAX_LATITUDE_SPAN),
    longitudeDelta: padSpan(width, MAX_LONGITUDE_SPAN),
  };
}
