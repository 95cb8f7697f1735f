import Papa from 'papaparse';
import { InvalidPayloadError } from '../../imports/importer';

const DELIMITERS = [',', ';', '\t', '|'];
const PREVIEW_ROW_COUNT = 30;

/** Collapses white space and control characters, such as NUL, which PostgreSQL refuses. */
function cleanCell(cell: string): string {
  return cell
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize();
}

/** The delimiter with which one of the first rows of `text` satisfies `isExpectedRow`. */
export function findDelimiter(
  text: string,
  isExpectedRow: (cells: string[]) => boolean,
): string | undefined {
  const config = { preview: PREVIEW_ROW_COUNT, fastMode: false, transform: cleanCell };
  return DELIMITERS.find((delimiter) =>
    Papa.parse<string[]>(text, { ...config, delimiter }).data.some(isExpectedRow),
  );
}

/** Skips empty rows. `rowNumber` counts from 1, as a spreadsheet does. */
export function forEachCsvRow(
  text: string,
  delimiter: string,
  handleRow: (cells: string[], rowNumber: number) => void,
): void {
  let rowNumber = 0;
  Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), {
    delimiter,
    step: ({ data, errors: [error] }) => {
      rowNumber++;
      if (error) throw new InvalidPayloadError(`Row ${rowNumber}: ${error.message}.`);
      const cells = data.map(cleanCell);
      if (cells.some((cell) => cell !== '')) handleRow(cells, rowNumber);
    },
  });
}
