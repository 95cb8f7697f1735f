import type { Coordinates } from '@fairlead/domain/common/coordinates';
import { forEachCsvRow } from './csvRows';
import { locationNameSchema, type ImportedLocation, type LocationFile } from './importedLocation';

/** The official CSV has no header row. */
const COLUMN_INDEXES = {
  country: 1,
  location: 2,
  name: 3,
  subdivision: 5,
  functions: 6,
  coordinates: 10,
};
/** Degrees and minutes, such as "5155N 00430E". */
const COORDINATES_PATTERN = /^[0-8]\d[0-5]\d[NS] (0\d|1[0-7])\d[0-5]\d[EW]$/;
/** Eight flags, such as "1-34----". A leading 1 marks a port. */
const FUNCTIONS_PATTERN = /^[-\dA-Z]{8}$/;
const MAX_LISTED_ROWS = 5;

function getCell(cells: string[], column: keyof typeof COLUMN_INDEXES): string {
  return cells[COLUMN_INDEXES[column]] ?? '';
}

function parseAngle(text: string): number {
  const degrees = Number(text.slice(0, -3)) + Number(text.slice(-3, -1)) / 60;
  return Number(degrees.toFixed(4)) * (/[SW]$/.test(text) ? -1 : 1);
}

function parseCoordinates(text: string): Coordinates | undefined {
  if (!COORDINATES_PATTERN.test(text)) return undefined;
  return { lat: parseAngle(text.slice(0, 5)), lng: parseAngle(text.slice(6)) };
}

export function isUnlocodeRow(cells: string[]): boolean {
  return (
    /^[A-Z]{2}$/.test(getCell(cells, 'country')) &&
    /^[A-Z\d]{3}$/.test(getCell(cells, 'location')) &&
    FUNCTIONS_PATTERN.test(getCell(cells, 'functions')) &&
    locationNameSchema.safeParse(getCell(cells, 'name')).success
  );
}

/** Such as ".GABON". */
function isCountryTitleRow(cells: string[]): boolean {
  return getCell(cells, 'location') === '' && getCell(cells, 'name').startsWith('.');
}

/** Such as "Turin = Torino". */
function isCrossReferenceRow(cells: string[]): boolean {
  return getCell(cells, 'location') === '' && getCell(cells, 'name').includes('=');
}

/** A cross-reference has no code, so it applies to its country's locations with the target name. */
function addAliases(locations: ImportedLocation[], crossReferenceRows: string[][]): void {
  const aliasesByName = new Map<string, string[]>();
  for (const cells of crossReferenceRows) {
    const [alias = '', name] = getCell(cells, 'name').split(/ ?= ?/);
    const key = `${getCell(cells, 'country')} ${name}`;
    aliasesByName.set(key, [...(aliasesByName.get(key) ?? []), alias]);
  }
  for (const location of locations) {
    location.aliases = aliasesByName.get(`${location.country} ${location.name}`)?.join(' / ');
  }
}

function parseRow(cells: string[]): ImportedLocation {
  const country = getCell(cells, 'country');
  return {
    code: country + getCell(cells, 'location'),
    name: getCell(cells, 'name'),
    country,
    kind: getCell(cells, 'functions').startsWith('1') ? 'PORT' : 'INLAND',
    coordinates: parseCoordinates(getCell(cells, 'coordinates')),
    subdivision: getCell(cells, 'subdivision') || undefined,
  };
}

function describeRows(problem: string, rowNumbers: number[]): string[] {
  if (rowNumbers.length === 0) return [];
  const listedRows = rowNumbers.slice(0, MAX_LISTED_ROWS).join(', ');
  const unlistedCount = rowNumbers.length - MAX_LISTED_ROWS;
  return [`${problem}: row ${listedRows}${unlistedCount > 0 ? ` and ${unlistedCount} more` : ''}.`];
}

/** Staff cannot correct the official list, so a faulty row is reported and the rest is read. */
export function parseUnlocodeList(text: string, delimiter: string): LocationFile {
  const locationsByCode = new Map<string, ImportedLocation>();
  const crossReferenceRows: string[][] = [];
  const skippedRows: number[] = [];
  const rowsWithInvalidCoordinates: number[] = [];

  forEachCsvRow(text, delimiter, (cells, rowNumber) => {
    if (!isUnlocodeRow(cells)) {
      if (isCrossReferenceRow(cells)) crossReferenceRows.push(cells);
      else if (!isCountryTitleRow(cells)) skippedRows.push(rowNumber);
      return;
    }
    const location = parseRow(cells);
    if (!location.coordinates && getCell(cells, 'coordinates') !== '') {
      rowsWithInvalidCoordinates.push(rowNumber);
    }
    // A bilingual place has a row per language, each holding both names: "Turku (Åbo)".
    if (!locationsByCode.has(location.code)) locationsByCode.set(location.code, location);
  });

  const locations = [...locationsByCode.values()];
  addAliases(locations, crossReferenceRows);
  return {
    source: 'unlocode',
    locations,
    skippedCount: skippedRows.length,
    warnings: [
      ...describeRows('Skipped, not a UN/LOCODE entry', skippedRows),
      ...describeRows('Invalid coordinates ignored', rowsWithInvalidCoordinates),
    ],
  };
}
