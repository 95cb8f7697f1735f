import { isAtCustomerSite, isByRailOrBarge, isActual, type TrackingEvent } from './trackingEvent';

type Wording = [actual: string, planned: string];

const VERBS: Record<string, Wording> = {
  ARRI: ['Arrived', 'Arrives'],
  DEPA: ['Departed', 'Departs'],
  LOAD: ['Loaded', 'Loading'],
  DISC: ['Discharged', 'Discharge'],
  GTIN: ['Gate in', 'Gate in'],
  GTOT: ['Gate out', 'Gate out'],
  PICK: ['Picked up', 'Pick-up'],
  DROP: ['Dropped off', 'Drop-off'],
  STUF: ['Stuffed', 'Stuffing'],
  STRP: ['Stripped', 'Stripping'],
  INSP: ['Inspected', 'Inspection'],
};

const DOCUMENT_NAMES: Record<string, string> = { BKG: 'Booking', TRD: 'Bill of lading' };

const DOCUMENT_STATES: Record<string, string> = {
  RECE: 'received',
  CONF: 'confirmed',
  DRFT: 'drafted',
  ISSU: 'issued',
  REJE: 'rejected',
  VOID: 'cancelled',
  CANC: 'cancelled',
};

/** What an event means for its journey, where its code alone does not say. */
export type EventRole = 'TRANSSHIPMENT' | 'DOOR_DELIVERY' | 'EMPTY_RETURN';

const ROLE_WORDINGS: Record<EventRole, Wording> = {
  TRANSSHIPMENT: ['Discharged for transshipment', 'Discharge for transshipment'],
  DOOR_DELIVERY: ['Delivered', 'Delivery'],
  EMPTY_RETURN: ['Empty returned', 'Empty return'],
};

function describeMovement(event: TrackingEvent, verb: string): string {
  const mode = event.mode?.toLowerCase();
  const load = event.isEmpty ? 'empty' : 'full';
  switch (event.code) {
    case 'ARRI':
    case 'DEPA':
      return event.mode === 'VESSEL' ? `Vessel ${verb.toLowerCase()}` : `${verb} by ${mode}`;
    case 'LOAD':
      return event.mode === 'VESSEL' ? verb : `${verb} on ${mode}`;
    case 'DISC':
      return event.mode === 'VESSEL' ? verb : `${verb} from ${mode}`;
    case 'GTOT':
    case 'PICK':
      if (isAtCustomerSite(event)) return `${verb} from customer, ${load}`;
      return isByRailOrBarge(event) ? `${verb} to ${mode}, ${load}` : `${verb}, ${load}`;
    case 'GTIN':
    case 'DROP':
      if (isAtCustomerSite(event)) return `${verb} at customer, ${load}`;
      return isByRailOrBarge(event) ? `${verb} by ${mode}, ${load}` : `${verb}, ${load}`;
    default:
      return verb;
  }
}

/**
 * Built from codes only, since a feed's own text can name parties and documents. Undefined for
 * an event that is not shown.
 */
export function describeEvent(event: TrackingEvent, role?: EventRole): string | undefined {
  if (event.documentType) {
    const name = DOCUMENT_NAMES[event.documentType];
    const state = DOCUMENT_STATES[event.code];
    return name && state && isActual(event) ? `${name} ${state}` : undefined;
  }
  const tenseIndex = isActual(event) ? 0 : 1;
  if (role) return ROLE_WORDINGS[role][tenseIndex];
  const verb = VERBS[event.code]?.[tenseIndex];
  return verb && describeMovement(event, verb);
}
