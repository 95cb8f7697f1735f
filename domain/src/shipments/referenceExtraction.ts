import {
  detectReferenceType,
  isValidReference,
  normalizeReference,
  type ShipmentReference,
} from './reference';

/** What separates a label from its value: "B/L no.: X", "PO# X", "BKG-X". */
const LABEL_SUFFIX = /(?:[ .]{0,2}(?:NUMBER|NO|NR|REFERENCE|REF)\b)?[ .:#=-]{0,6}/.source;

const SEPARATED_CONTAINER_NUMBER = /\b[A-Z]{3}[UJZ](?:[ ./([-]{0,3}\d){7}\b/g;

/** Text whose digits would otherwise pass for a booking or B/L number. */
const IGNORED_PATTERNS = {
  emailAddress: /[\w.+-]{1,64}@[\w.-]+/g,
  url: /\bHTTPS?:\/\/\S+/g,
  phoneNumber: /(?:\+|\b(?:TEL|PHONE|MOBILE|FAX)[ .:(]{1,4})\d(?:[ ()./-]{0,2}\d){6,14}\b/g,
  otherIdentifier: new RegExp(
    `\\b(?:SEAL|PO|ORDER|INVOICE|INV|VAT|EORI|IBAN|HS CODE|HS)(?:\\b${LABEL_SUFFIX}[A-Z]{0,3})?\\d\\w*`,
    'g',
  ),
};

const DOCUMENT_LABEL = /\b(?:(B\/L|[HM]?BL|BILL OF LADING)|(BOOKING|BKG))\b/;
const WORD_WITH_DIGIT = /\b((?:[A-Z]{2,7}-){0,2}[A-Z]*\d[A-Z0-9]*)/;
const LABELLED_WORD = new RegExp(
  `(?:${DOCUMENT_LABEL.source}${LABEL_SUFFIX})?${WORD_WITH_DIGIT.source}`,
  'g',
);

/** Without a label, only a long word with a run of digits counts as a document number. */
const UNLABELLED_DOCUMENT_NUMBER = /^(?:\d{8,}|(?=.{9})[A-Z]{2,}[A-Z0-9]*\d{5}[A-Z0-9]*)$/;

function normalizeText(text: string): string {
  const compactText = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\u00ad\u200b-\u200f\u2060]/g, '')
    .replace(/[\u2010-\u2015\u2212_]/g, '-')
    .replace(SEPARATED_CONTAINER_NUMBER, (match) => `\n${normalizeReference(match)}\n`);
  return Object.values(IGNORED_PATTERNS).reduce(
    (remainingText, pattern) => remainingText.replace(pattern, '\n'),
    compactText,
  );
}

function parseMatch(match: RegExpMatchArray): ShipmentReference | undefined {
  const [, blLabel, bookingLabel, word = ''] = match;
  const reference = normalizeReference(word);
  const refType = detectReferenceType(reference);
  if (refType === 'CONTAINER') return { reference, refType };
  if (!isValidReference(reference, refType)) return undefined;
  if (blLabel) return { reference, refType: 'BL' };
  if (bookingLabel) return { reference, refType: 'BOOKING' };
  return UNLABELLED_DOCUMENT_NUMBER.test(reference) ? { reference, refType } : undefined;
}

/** The distinct references in `text`, in order. A container's check digit is not validated. */
export function extractReferences(text: string): ShipmentReference[] {
  const references = new Map<string, ShipmentReference>();
  for (const match of normalizeText(text).matchAll(LABELLED_WORD)) {
    const parsed = parseMatch(match);
    if (parsed && !references.has(parsed.reference)) references.set(parsed.reference, parsed);
  }
  return [...references.values()];
}

export function hasDocumentLabel(text: string): boolean {
  return DOCUMENT_LABEL.test(text.toUpperCase());
}
