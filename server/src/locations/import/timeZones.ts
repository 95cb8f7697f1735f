import { LRUCache } from 'lru-cache';
import moment from 'moment-timezone';
import type { ImportedLocation } from './importedLocation';

/** By default geo-tz keeps every boundary tile that it decodes, and a tile can take megabytes. */
const MAX_CACHED_TILES = 4;
/** Below 1, so that a few mistyped coordinates do not hide the zone of their subdivision. */
const MIN_SUBDIVISION_AGREEMENT = 0.98;
const MIN_SUBDIVISION_SAMPLE_SIZE = 10;

const ZONES_BY_COUNTRY = new Map(
  moment.tz.countries().map((country) => [country, moment.tz.zonesForCountry(country)]),
);

/** The most populous zone of a country whose zones all have the same offsets in `year`. */
function findSingleZone(zoneNames: string[], year: number): string | undefined {
  const zones = zoneNames.flatMap((name) => moment.tz.zone(name) ?? []);
  const offsets = zones.map((zone) =>
    [0, 6].map((month) => zone.utcOffset(Date.UTC(year, month))).join(),
  );
  if (new Set(offsets).size > 1) return undefined;
  // An alias such as Europe/Oslo has the population of its target, and fewer countries.
  return zones.sort(
    (first, second) =>
      second.population - first.population || first.countries().length - second.countries().length,
  )[0]?.name;
}

async function setZonesFromCoordinates(locations: ImportedLocation[]): Promise<void> {
  // Imported on demand, since the server loads the importers and never looks up a zone.
  const { find, setCache } = await import('geo-tz/all');
  setCache({ store: new LRUCache<string, object>({ max: MAX_CACHED_TILES }) });
  // In geographic order, consecutive lookups share their tiles.
  const lookups = locations
    .flatMap((location) =>
      location.coordinates && !location.timeZone ? { location, ...location.coordinates } : [],
    )
    .sort(
      (first, second) => Math.floor(first.lat) - Math.floor(second.lat) || first.lng - second.lng,
    );
  for (const { location, lat, lng } of lookups) {
    // Coordinates at sea or with a wrong sign give a zone outside the location's country.
    const countryZones = ZONES_BY_COUNTRY.get(location.country);
    location.timeZone = find(lat, lng).find((zone) => countryZones?.includes(zone) ?? true);
  }
}

function setZonesFromCountries(locations: ImportedLocation[], year: number): void {
  const singleZones = new Map<string, string | undefined>();
  for (const location of locations.filter(({ timeZone }) => !timeZone)) {
    const { country } = location;
    if (!singleZones.has(country)) {
      singleZones.set(country, findSingleZone(ZONES_BY_COUNTRY.get(country) ?? [], year));
    }
    location.timeZone = singleZones.get(country);
  }
}

function findDominantZone(locations: ImportedLocation[]): string | undefined {
  const zones = locations.flatMap(({ timeZone }) => timeZone ?? []).sort();
  if (zones.length < MIN_SUBDIVISION_SAMPLE_SIZE) return undefined;
  const medianZone = zones[Math.floor(zones.length / 2)];
  const agreement = zones.filter((zone) => zone === medianZone).length / zones.length;
  return agreement >= MIN_SUBDIVISION_AGREEMENT ? medianZone : undefined;
}

function setZonesFromSubdivisions(locations: ImportedLocation[]): void {
  const groups = new Map<string, ImportedLocation[]>();
  for (const location of locations.filter(({ subdivision }) => subdivision)) {
    const key = `${location.country}-${location.subdivision}`;
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key)?.push(location);
  }
  for (const group of groups.values()) {
    const dominantZone = findDominantZone(group);
    for (const location of group) location.timeZone ??= dominantZone;
  }
}

/** Sets each missing `timeZone` that the country, coordinates or subdivision determine. */
export async function fillTimeZones(locations: ImportedLocation[], now: Date): Promise<void> {
  setZonesFromCountries(locations, now.getUTCFullYear());
  await setZonesFromCoordinates(locations);
  setZonesFromSubdivisions(locations);
}
