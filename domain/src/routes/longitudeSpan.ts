interface LongitudeSpan {
  /** From -180 to 180. */
  center: number;
  width: number;
}

/** The narrowest band that holds all of `longitudes`, which may cross the antimeridian. */
export function getLongitudeSpan(longitudes: number[]): LongitudeSpan {
  const sortedLongitudes = [...longitudes].sort((first, second) => first - second);
  let previousLongitude = (sortedLongitudes.at(-1) ?? 0) - 360;
  let widestGap = 0;
  let west = 0;
  for (const longitude of sortedLongitudes) {
    if (longitude - previousLongitude > widestGap) {
      widestGap = longitude - previousLongitude;
      west = longitude;
    }
    previousLongitude = longitude;
  }
  const width = 360 - widestGap;
  const center = west + width / 2;
  return { center: center > 180 ? center - 360 : center, width };
}
