import {
  detectReferenceType,
  isValidReference,
  normalizeReference,
} from '@fairlead/domain/shipments/reference';
import type { ReferenceType } from '@fairlead/domain/shipments/shipment';
import {
  createReferenceKey,
  getReferenceType,
  type ReferenceKey,
} from '@fairlead/domain/tracking/referenceKey';
import type { EventContent } from '@fairlead/domain/tracking/trackingEvent';
import type { DcsaEvent } from './dcsaEventSchema';

const DOCUMENT_TYPES: Record<string, ReferenceType> = { BKG: 'BOOKING', TRD: 'BL' };

/** Taken as a reference, a placeholder would join the shipments of unrelated customers. */
const PLACEHOLDER_PATTERN =
  /^(0+|X+|(XXXX|TB[AN]U)0+|UNKNOWN|UNDEFINED|PENDING|NOTAVAILABLE|STRING)$/;

export type EventLink = Pick<EventContent, 'containerNumber' | 'documents'>;

/** A wrong check digit is kept: such containers exist, and their documents should list them. */
function readContainerNumbers({ equipmentReference, references = [] }: DcsaEvent): string[] {
  const values = equipmentReference
    ? [equipmentReference]
    : references.flatMap(({ referenceType, referenceValue = '' }) =>
        referenceType === 'EQ' ? referenceValue : [],
      );
  return [...new Set(values.map(normalizeReference))].filter(
    (value) => detectReferenceType(value) === 'CONTAINER' && !PLACEHOLDER_PATTERN.test(value),
  );
}

function readDocumentKey(typeCode = '', value = ''): ReferenceKey | undefined {
  const refType = DOCUMENT_TYPES[typeCode];
  const reference = normalizeReference(value);
  const isUsable =
    refType && isValidReference(reference, refType) && !PLACEHOLDER_PATTERN.test(reference);
  return isUsable ? createReferenceKey(refType, reference) : undefined;
}

function readDocuments({
  documentReferences = [],
  documentTypeCode,
  documentID,
}: DcsaEvent): ReferenceKey[] {
  const keys = [
    readDocumentKey(documentTypeCode, documentID),
    ...documentReferences.map((reference) =>
      readDocumentKey(reference.documentReferenceType, reference.documentReferenceValue),
    ),
  ];
  return [...new Set(keys.filter((key) => key !== undefined))].sort();
}

/** One link for each container that the event names, or else for its documents. */
export function readEventLinks(event: DcsaEvent): EventLink[] {
  const containerNumbers = readContainerNumbers(event);
  const documents = readDocuments(event);
  // A vessel's event can list many customers' documents without saying which belong together.
  const isOneConsignment = new Set(documents.map(getReferenceType)).size === documents.length;
  if (containerNumbers.length > 0) {
    const ownsDocuments = isOneConsignment || event.equipmentReference !== undefined;
    return containerNumbers.map((containerNumber) => ({
      containerNumber,
      documents: ownsDocuments ? documents : [],
    }));
  }
  if (isOneConsignment && documents.length > 0) return [{ documents }];
  return documents.map((document) => ({ documents: [document] }));
}
