import { transportModeSchema, type TransportMode } from '@fairlead/domain/common/transportMode';
import { normalizeIsoType } from '@fairlead/domain/tracking/isoType';
import type { EventContent } from '@fairlead/domain/tracking/trackingEvent';
import type { DcsaEvent } from './dcsaEventSchema';

const CARRIAGE_CODES = ['LOAD', 'DEPA', 'ARRI', 'DISC'];
const DOOR_CODES = ['STUF', 'STRP', 'PICK', 'DROP'];
const LOCODE_PATTERN = /^[A-Z]{2}[A-Z0-9]{3}$/;
const UNNAMED_VESSEL_PATTERN = /^(TB[ADN]|TO BE (ADVISED|ANNOUNCED|NAMED|NOMINATED)|UNKNOWN)$/i;
const TRANSSHIPMENT_PATTERN = /trans[- ]?s?hip|\bT\/S\b/i;

export type EventDetails = Omit<EventContent, 'containerNumber' | 'documents'>;

function readMode(
  { transportCall, description = '' }: DcsaEvent,
  code: string,
): TransportMode | undefined {
  const statedMode = transportModeSchema.options.find(
    (mode) => mode === transportCall?.modeOfTransport,
  );
  const isCarriage = CARRIAGE_CODES.includes(code);
  // Some feeds attach the booked vessel's call to gate events.
  if (statedMode && (isCarriage || statedMode !== 'VESSEL')) return statedMode;
  if (/\b(rail|train)\b/i.test(description)) return 'RAIL';
  if (/\bbarge\b/i.test(description)) return 'BARGE';
  if (!isCarriage) return undefined;
  if (transportCall?.facilityTypeCode === 'CLOC') return 'TRUCK';
  return transportCall?.facilityTypeCode === 'RAMP' ? 'RAIL' : 'VESSEL';
}

function readFacilityType(event: DcsaEvent, code: string): string | undefined {
  const { eventLocation, transportCall, emptyIndicatorCode } = event;
  const statedType = [event, transportCall, eventLocation, transportCall?.location]
    .map((source) => source?.facilityTypeCode)
    .find(Boolean);
  const mayBeEmptyReturn = code === 'DROP' && emptyIndicatorCode === 'EMPTY';
  return statedType ?? (DOOR_CODES.includes(code) && !mayBeEmptyReturn ? 'CLOC' : undefined);
}

/** "NEWARK, NJ" becomes "Newark, NJ". A name in mixed case is left as it is. */
function normalizeLetterCase(name: string): string {
  if (name !== name.toUpperCase()) return name;
  return name
    .replace(/(?<=\p{L})\p{L}+/gu, (letters) => letters.toLowerCase())
    .replace(/, ?\p{L}{2}(?=,|$)/gu, (regionCode) => regionCode.toUpperCase());
}

export function readLocode({ eventLocation, transportCall }: DcsaEvent): string | undefined {
  return [eventLocation, transportCall, transportCall?.location]
    .map((source) => source?.UNLocationCode?.replace(' ', '') ?? '')
    .find((candidate) => LOCODE_PATTERN.test(candidate));
}

function readLocation(
  event: DcsaEvent,
  code: string,
  mode?: TransportMode,
): Pick<EventDetails, 'locode' | 'locationName' | 'facilityType'> {
  const { eventLocation, transportCall } = event;
  const callLocation = transportCall?.location;
  const facilityType = readFacilityType(event, code);
  const isTruckCall = mode === 'TRUCK' && CARRIAGE_CODES.includes(code);
  // The name of a customer's site names the customer, so only its city is kept.
  const mayBeCustomerSite =
    facilityType === 'CLOC' || DOOR_CODES.includes(code) || (isTruckCall && !facilityType);
  const siteName = mayBeCustomerSite
    ? undefined
    : (eventLocation?.locationName ?? callLocation?.locationName);
  const city = eventLocation?.address?.city ?? callLocation?.address?.city;
  const name = city ?? siteName;
  return {
    locode: readLocode(event),
    locationName: name && normalizeLetterCase(name),
    facilityType,
  };
}

function readVessel(
  { transportCall = {} }: DcsaEvent,
  code: string,
): Pick<EventDetails, 'vesselImo' | 'vesselName' | 'voyage'> {
  const { vessel, importVoyageNumber, exportVoyageNumber, carrierVoyageNumber } = transportCall;
  const voyage = code === 'ARRI' || code === 'DISC' ? importVoyageNumber : exportVoyageNumber;
  return {
    // Feeders without a known IMO number share placeholders such as 0000000 and 9999999.
    vesselImo: vessel?.vesselIMONumber?.match(/(?!0{7}|9{7})\d{7}$/)?.[0],
    vesselName: UNNAMED_VESSEL_PATTERN.test(vessel?.vesselName ?? '')
      ? undefined
      : vessel?.vesselName,
    voyage: voyage ?? carrierVoyageNumber ?? exportVoyageNumber ?? importVoyageNumber,
  };
}

function isEmptyContainer(
  { emptyIndicatorCode, description = '' }: DcsaEvent,
  facilityType?: string,
): boolean {
  if (emptyIndicatorCode) return emptyIndicatorCode === 'EMPTY';
  return /\bempty\b/i.test(description) || facilityType === 'DEPO';
}

/** Everything but the event's references. `code` is its equipment, transport or shipment code. */
export function readEventDetails(event: DcsaEvent, code: string, time: string): EventDetails {
  const classifier = event.eventClassifierCode;
  if (code === event.shipmentEventTypeCode) {
    const documentType = event.documentTypeCode ?? 'UNSPECIFIED';
    return { code, classifier, time, documentType, isEmpty: false, isTransshipment: false };
  }
  const mode = readMode(event, code);
  const location = readLocation(event, code, mode);
  const isWaterborne = CARRIAGE_CODES.includes(code) && (mode === 'VESSEL' || mode === 'BARGE');
  return {
    code,
    classifier,
    time,
    ...location,
    ...(isWaterborne && readVessel(event, code)),
    mode,
    isoType: event.ISOEquipmentCode && normalizeIsoType(event.ISOEquipmentCode),
    isEmpty:
      code === event.equipmentEventTypeCode && isEmptyContainer(event, location.facilityType),
    isTransshipment: TRANSSHIPMENT_PATTERN.test(event.description ?? ''),
  };
}
