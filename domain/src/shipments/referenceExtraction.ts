import { LABEL_SUFFIX, LIST_SEPARATOR, normalizePastedText } from './pastedText';
import {
  detectReferenceType,
  isValidReference,
  normalizeReference,
  type ShipmentReference,
} from './reference';
import type { ReferenceType } from './shipment';

const BL_LABEL = /[HMO]?B\/?L|BOL|BILLS? OF LADING|SWB|WAYBILL/.source;
const DOCUMENT_LABEL = `\\b(?:(${BL_LABEL})|BOOKING|BKG)${LABEL_SUFFIX}`;
const WORD_WITH_DIGIT = /\b(?:[A-Z]{2,7}-){0,2}[A-Z]*\d[A-Z0-9]*/.source;
/** After a label, the carrier's prefix may be a word of its own: "B/L MAEU 123456789". */
const LABELLED_WORD = `(?:[A-Z]{3}U )?${WORD_WITH_DIGIT}`;
const LABELLED_LIST = `${DOCUMENT_LABEL}(${LABELLED_WORD}(?:${LIST_SEPARATOR}(?!${DOCUMENT_LABEL})${LABELLED_WORD})*)`;
const LABELLED_LIST_OR_WORD = new RegExp(`${LABELLED_LIST}|${WORD_WITH_DIGIT}`, 'g');

/** Without a label, only a long word with a run of digits counts as a document number. */
const UNLABELLED_DOCUMENT_NUMBER = /^(?:\d{8,}|(?=.{9})[A-Z]{2,}[A-Z0-9]*\d{5}[A-Z0-9]*)$/;

function classifyReference(
  reference: string,
  labelledType?: ReferenceType,
): ShipmentReference | undefined {
  const refType = detectReferenceType(reference);
  if (refType === 'CONTAINER') return { reference, refType };
  if (!isValidReference(reference, refType)) return undefined;
  if (labelledType) return { reference, refType: labelledType };
  return UNLABELLED_DOCUMENT_NUMBER.test(reference) ? { reference, refType } : undefined;
}

/** "AA0000" for "EB1234". */
function getFormatMask(reference: string): string {
  return reference.replace(/[A-Z]/g, 'A').replace(/\d/g, '0');
}

/** A label applies to the first word of its list, and to later words of the same format. */
function parseMatch([text, blLabel, list]: RegExpMatchArray): ShipmentReference[] {
  const words = (list ?? text).split(new RegExp(LIST_SEPARATOR)).map(normalizeReference);
  const formatMasks = words.map(getFormatMask);
  const labelledType = blLabel ? 'BL' : 'BOOKING';
  return words.flatMap((word, index) => {
    const isLabelled = list !== undefined && formatMasks[index] === formatMasks[0];
    return classifyReference(word, isLabelled ? labelledType : undefined) ?? [];
  });
}

/** The distinct references in `text`, in order. A container's check digit is not validated. */
export function extractReferences(text: string): ShipmentReference[] {
  const matches = [...normalizePastedText(text).matchAll(LABELLED_LIST_OR_WORD)];
  const references = new Map<string, ShipmentReference>();
  for (const parsed of matches.flatMap(parseMatch)) {
    if (!references.has(parsed.reference)) references.set(parsed.reference, parsed);
  }
  return [...references.values()];
}

export function hasDocumentLabel(text: string): boolean {
  return new RegExp(DOCUMENT_LABEL, 'i').test(text);
}
