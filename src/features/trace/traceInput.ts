import {
  detectReferenceType,
  isValidReference,
  normalizeReference,
  type ShipmentReference,
} from '@fairlead/domain/shipments/reference';
import {
  extractReferences,
  hasDocumentLabel,
} from '@fairlead/domain/shipments/referenceExtraction';
import { formatCount } from '../../utils/numberFormat';

const MAX_TEXT_LENGTH = 20_000;
const MAX_LISTED_REFERENCES = 100;
/** Longer text is a paste, not a mistyped reference. */
const MAX_TYPED_LENGTH = 40;
const NO_REFERENCE_MESSAGE = 'No B/L, booking or container number found in this text.';

/** A list marker or a generic label: "1. 48120937", "ref 48120937". */
const NON_REFERENCE_PREFIX = /^\s*(?:\d{1,2}[.)]|ref\.?|reference|no\.?|shipment)\s/i;

type TraceInput =
  | { kind: 'single'; lookup: ShipmentReference }
  | { kind: 'list'; references: ShipmentReference[] }
  | { kind: 'refused'; message: string };

function createOverLimitInput(limitText: string): TraceInput {
  return { kind: 'refused', message: `Paste up to ${limitText} at a time.` };
}

/** Classifies the text of the reference field as one reference or as a pasted list. */
export function parseTraceInput(text: string): TraceInput {
  if (text.length > MAX_TEXT_LENGTH) {
    return createOverLimitInput(formatCount(MAX_TEXT_LENGTH, 'character'));
  }
  const references = extractReferences(text);
  if (references.length > MAX_LISTED_REFERENCES) {
    return createOverLimitInput(formatCount(MAX_LISTED_REFERENCES, 'reference'));
  }

  const reference = normalizeReference(text);
  const wholeText = { reference, refType: detectReferenceType(reference) };
  const [extracted] = references;
  if (!extracted && reference.length > MAX_TYPED_LENGTH) {
    return { kind: 'refused', message: NO_REFERENCE_MESSAGE };
  }
  if (!extracted) return { kind: 'single', lookup: wholeText };
  if (references.length > 1 || !isValidReference(reference, 'BL')) {
    return { kind: 'list', references };
  }
  // Unlabelled text such as "MAEU 123456789" is one document number with separators in it.
  const isDelimited =
    extracted.refType === 'CONTAINER' || hasDocumentLabel(text) || NON_REFERENCE_PREFIX.test(text);
  return { kind: 'single', lookup: isDelimited ? extracted : wholeText };
}
