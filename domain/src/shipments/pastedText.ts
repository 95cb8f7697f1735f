import { normalizeReference } from './reference';

/** What separates a label from its value: "B/L no.: X", "PO# X", "BKG-X", "bookings are X". */
export const LABEL_SUFFIX =
  /S?\b(?:[ .]{0,2}(?:NUMBER|NO|NR|ID|REFERENCE|REF)S?\b)?(?: IS\b| ARE\b)?[ .:#=-]{0,6}/.source;
export const LIST_SEPARATOR = /(?: ?[,;/&] ?|,? AND )/.source;

const PHONE_LABEL =
  /\b(?:TEL|TELEPHONE|PHONE|MOBILE|MOB|CELL|WHATSAPP|FAX|(?:[TMF]|PH|DIRECT)(?=:))/.source;
const OTHER_LABEL = /\b(?:SEAL|P[./]?O|PURCHASE ORDER|INVOICE|INV|VAT|EORI|IBAN|IMO|HT?S(?: CODE)?)/
  .source;

const OTHER_COLUMN_HEADER = new RegExp(`^ *(?:${PHONE_LABEL}|${OTHER_LABEL})${LABEL_SUFFIX}$`);

/** Its digits may be separated, and a size code may follow them directly: "MSCU100034140HC". */
const CONTAINER_NUMBER = /\b[A-Z]{3}[UJZ](?:[ \t./([-]{0,3}\d){7}(?:\b|(?=[24][05][A-Z]{2}\b))/g;
const SHIPMENT_LINK = /\bHTTPS?:\/\/[^\s/]+\/TRACE\/(BL|BOOKING|CONTAINER)\/(\w+)\S*/g;

/** Text whose digits would otherwise pass for a booking or B/L number. */
const IGNORED_PATTERNS = {
  emailAddress: /[\w.+-]{1,64}@[\w.-]+/g,
  url: /\bHTTPS?:\/\/\S+/g,
  phoneNumber: new RegExp(
    `(?:\\+|${PHONE_LABEL}${LABEL_SUFFIX}\\(?)\\d(?:[ ()./-]{0,2}\\d){6,14}\\b`,
    'g',
  ),
  otherIdentifier: new RegExp(`${OTHER_LABEL}(?:${LABEL_SUFFIX}[A-Z]{0,3})?\\d\\w*`, 'g'),
};

/** Removes the cells of a tab-separated table that are under a header such as "Seal no.". */
function removeOtherColumns(text: string): string {
  let headers: string[] = [];
  const lines = text.split(/\r?\n/).map((line) => {
    const cells = line.split('\t');
    const isHeaderRow = cells.length > 1 && !/\d/.test(line);
    if (cells.length !== headers.length) headers = isHeaderRow ? cells : [];
    return cells.filter((_, index) => !OTHER_COLUMN_HEADER.test(headers[index] ?? '')).join('\t');
  });
  return lines.join('\n');
}

/** Upper-case text with each container number compacted on its own line, and no other identifiers. */
export function normalizePastedText(text: string): string {
  const plainText = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\u00ad\u200b-\u200f\u2060]/g, '')
    .replace(/[\u2010-\u2015\u2212_]/g, '-');
  const compactText = removeOtherColumns(plainText)
    .replace(SHIPMENT_LINK, '$1 $2\n')
    .replace(CONTAINER_NUMBER, (match) => `\n${normalizeReference(match)}\n`);
  return Object.values(IGNORED_PATTERNS).reduce(
    (remainingText, pattern) => remainingText.replace(pattern, '\n'),
    compactText,
  );
}
