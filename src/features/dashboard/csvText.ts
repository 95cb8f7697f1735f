import { unparse } from 'papaparse';

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

/** A formula, or a number that a spreadsheet would alter: leading zeros, 12+ digits, an exponent. */
const NON_TEXT_CELL = /^(?:\s*[=+\-@]|[\t\r]|0\d+$|\d{12,}$|\d+E\d+$)/i;

export function createCsvText(rows: string[][]): string {
  return BYTE_ORDER_MARK + unparse(rows, { quotes: true, escapeFormulae: NON_TEXT_CELL });
}
