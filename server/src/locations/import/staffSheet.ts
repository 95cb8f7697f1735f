import { isDeepStrictEqual } from 'node:util';
import { countryCodeSchema, locationCodeSchema } from '@fairlead/domain/common/primitives';
import { locationKindSchema } from '@fairlead/domain/locations/location';
import moment from 'moment-timezone';
import { z } from 'zod';
import { InvalidPayloadError } from '../../imports/importer';
import { forEachCsvRow } from './csvRows';
import { locationNameSchema, type ImportedLocation, type LocationFile } from './importedLocation';

/** Accepts a decimal comma and a typographic minus, as spreadsheets write them. */
function createDegreesSchema(limit: number): z.ZodType<number | undefined, z.ZodTypeDef, string> {
  const isValid = (text: string): boolean =>
    /^[-+\d.e]+$/i.test(text) && Math.abs(Number(text)) <= limit;
  return z
    .string()
    .transform((text) => text.replace(',', '.').replace('−', '-'))
    .refine((text) => text === '' || isValid(text), `Expected degrees from -${limit} to ${limit}`)
    .transform((text) => (text === '' ? undefined : Number(text)));
}

const rowSchema = z.object({
  code: z
    .string()
    .transform((code) => code.replaceAll(' ', ''))
    .pipe(locationCodeSchema),
  name: locationNameSchema,
  country: countryCodeSchema,
  kind: z
    .string()
    .toUpperCase()
    .pipe(z.enum(locationKindSchema.options, { message: 'Expected PORT or INLAND' })),
  lat: createDegreesSchema(90),
  lng: createDegreesSchema(180),
  timeZone: z
    .string()
    .refine(
      (name) => name === '' || moment.tz.zone(name),
      'Expected an IANA time zone such as Europe/Amsterdam',
    )
    .transform((name) => moment.tz.zone(name)?.name),
  aliases: z
    .string()
    .transform((aliases) => aliases || undefined)
    .pipe(locationNameSchema.optional()),
});

type Column = keyof typeof rowSchema.shape;
const COLUMNS = rowSchema.keyof().options;
const REQUIRED_COLUMNS: Column[] = ['code', 'name', 'country', 'kind'];
const COLUMN_SYNONYMS = new Map<string, Column>([
  ['latitude', 'lat'],
  ['longitude', 'lng'],
  ['lon', 'lng'],
]);

function findColumn(title: string): Column | undefined {
  const key = title.toLowerCase().replace(/[^a-z]/g, '');
  return COLUMNS.find((column) => column.toLowerCase() === key) ?? COLUMN_SYNONYMS.get(key);
}

export function isStaffHeaderRow(cells: string[]): boolean {
  return cells.filter(findColumn).length >= 2;
}

function parseHeader(titles: string[]): (Column | undefined)[] {
  const columns = titles.map(findColumn);
  const missingColumn = REQUIRED_COLUMNS.find((column) => !columns.includes(column));
  if (missingColumn) throw new InvalidPayloadError(`The header has no column "${missingColumn}".`);
  const repeatedColumn = COLUMNS.find(
    (column) => columns.indexOf(column) < columns.lastIndexOf(column),
  );
  if (repeatedColumn) throw new InvalidPayloadError(`The header repeats "${repeatedColumn}".`);
  return columns;
}

function parseRow(
  columns: (Column | undefined)[],
  cells: string[],
  rowNumber: number,
): ImportedLocation {
  const createRowError = (cause: string): Error =>
    new InvalidPayloadError(`Row ${rowNumber}: ${cause}.`);
  if (cells.slice(columns.length).some((cell) => cell !== '')) {
    throw createRowError('it has more cells than the header. Quote values that hold the delimiter');
  }
  const values = Object.fromEntries(
    COLUMNS.map((column) => [column, cells[columns.indexOf(column)] ?? '']),
  );
  const result = rowSchema.safeParse(values);
  if (!result.success) {
    const causes = result.error.issues.map(
      ({ path: [column = ''], message }) =>
        `${column} is "${values[column]?.slice(0, 40)}". ${message}`,
    );
    throw createRowError(causes.join('; '));
  }

  const { lat, lng, ...location } = result.data;
  if (lat !== undefined && lng !== undefined) return { ...location, coordinates: { lat, lng } };
  if (lat !== lng) throw createRowError('lat and lng must be given together');
  return location;
}

/** One invalid row refuses the sheet, since staff can correct it. Rows above the header are titles. */
export function parseStaffSheet(text: string, delimiter: string): LocationFile {
  const locationsByCode = new Map<string, ImportedLocation>();
  const ignoredTitles = new Set<string>();
  let columns: (Column | undefined)[] | undefined;

  forEachCsvRow(text, delimiter, (cells, rowNumber) => {
    if (!columns) {
      if (!isStaffHeaderRow(cells)) return;
      columns = parseHeader(cells);
      for (const title of cells) if (title !== '' && !findColumn(title)) ignoredTitles.add(title);
      return;
    }
    const location = parseRow(columns, cells, rowNumber);
    const duplicate = locationsByCode.get(location.code);
    if (duplicate && !isDeepStrictEqual(duplicate, location)) {
      throw new InvalidPayloadError(
        `Row ${rowNumber}: ${location.code} is already listed with other values.`,
      );
    }
    locationsByCode.set(location.code, location);
  });

  return {
    source: 'staff',
    locations: [...locationsByCode.values()],
    skippedCount: 0,
    warnings: [...ignoredTitles].map((title) => `Unknown column "${title}" ignored.`),
  };
}
