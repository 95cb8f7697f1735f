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

type TraceInput =
  | { kind: 'single'; lookup: ShipmentReference }
  | { kind: 'list'; references: ShipmentReference[] }
  | { kind: 'overLimit'; message: string };

function createOverLimitInput(limitText: string): TraceInput {
  return { kind: 'overLimit', message: `Paste up to ${limitText} at a time.` };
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
  if (!extracted) return { kind: 'single', lookup: wholeText };
  if (references.length > 1 || !isValidReference(reference, 'BL')) {
    return { kind: 'list', references };
  }
  // Unlabelled text such as "MAEU 123456789" is one document number with separators in it.
  const isDelimited = extracted.refType === 'CONTAINER' || hasDocumentLabel(text);
  return { kind: 'single', lookup: isDelimited ? extracted : wholeText };
}
