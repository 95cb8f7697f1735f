import { randomInt } from 'node:crypto';
import { DAY_MS } from '@fairlead/domain/common/calendar';
import { computeCheckDigit } from '@fairlead/domain/shipments/reference';

/** Given to `createEventBuilder` for every event, or to one builder method for that event. */
interface EventOptions {
  booking?: string;
  bl?: string;
  container?: string;
  isoType?: string;
  classifier?: 'ACT' | 'EST' | 'PLN';
  /** When omitted, an estimate dates from its receipt, so the one fed last wins. */
  createdAt?: string;
  mode?: 'VESSEL' | 'BARGE' | 'RAIL' | 'TRUCK';
  vessel?: string;
  voyage?: string;
  facilityType?: string;
  locationName?: string;
  description?: string;
  isEmpty?: boolean;
}

/** A container number with a valid check digit; random unless `serialNumber` is given. */
export function createContainerNumber(serialNumber = randomInt(1_000_000)) {
  const prefix = `TSTU${String(serialNumber).padStart(6, '0')}`;
  return `${prefix}${computeCheckDigit(prefix)}`;
}

export function createBookingNumber() {
  return String(randomInt(7_000_000_000, 8_000_000_000));
}

/** 10:00 UTC, `dayOffset` days from today. Fractions give other hours. */
export function getTimeFromToday(dayOffset: number) {
  const today = new Date().setUTCHours(10, 0, 0, 0);
  return new Date(today + Math.round(dayOffset * DAY_MS)).toISOString();
}

function buildCommonFields(time: string, { booking, bl, classifier, ...options }: EventOptions) {
  return {
    eventClassifierCode: classifier ?? 'ACT',
    eventDateTime: time,
    eventCreatedDateTime: options.createdAt,
    description: options.description,
    documentReferences: [
      { documentReferenceType: 'BKG', documentReferenceValue: booking },
      { documentReferenceType: 'TRD', documentReferenceValue: bl },
    ].filter(({ documentReferenceValue }) => documentReferenceValue),
  };
}

function buildTransportCall(locode: string, options: EventOptions) {
  const { mode = 'VESSEL', vessel = 'Northern Petrel', voyage = '612W' } = options;
  return {
    UNLocationCode: locode,
    facilityTypeCode: options.facilityType ?? 'POTE',
    location: { locationName: options.locationName },
    modeOfTransport: mode,
    ...(mode === 'VESSEL' && { vessel: { vesselName: vessel }, exportVoyageNumber: voyage }),
  };
}

/**
 * Builds DCSA Track & Trace 2.2 events for `postFeed('events', [...])`:
 *
 *     const events = createEventBuilder({ booking, container });
 *     events.depart('CNSHA', getTimeFromToday(-10));
 *     events.arrive('NLRTM', getTimeFromToday(20), { classifier: 'EST' });
 */
export function createEventBuilder(shipmentOptions: EventOptions) {
  function defineEquipmentEvent(code: string, defaults: EventOptions = {}) {
    return (locode: string, time: string, eventOptions: EventOptions = {}) => {
      const options = { ...shipmentOptions, ...defaults, ...eventOptions };
      return {
        eventType: 'EQUIPMENT',
        equipmentEventTypeCode: code,
        equipmentReference: options.container,
        ISOEquipmentCode: options.isoType ?? '45G1',
        emptyIndicatorCode: options.isEmpty ? 'EMPTY' : 'LADEN',
        transportCall: buildTransportCall(locode, options),
        ...buildCommonFields(time, options),
      };
    };
  }

  /** As in real feeds, a transport event names the documents and no container. */
  function defineTransportEvent(code: string) {
    return (locode: string, time: string, eventOptions: EventOptions = {}) => {
      const options = { ...shipmentOptions, ...eventOptions };
      return {
        eventType: 'TRANSPORT',
        transportEventTypeCode: code,
        transportCall: buildTransportCall(locode, options),
        ...buildCommonFields(time, options),
      };
    };
  }

  return {
    confirmBooking: (time: string) => ({
      eventType: 'SHIPMENT',
      shipmentEventTypeCode: 'CONF',
      documentTypeCode: 'BKG',
      documentID: shipmentOptions.booking,
      ...buildCommonFields(time, shipmentOptions),
    }),
    releaseEmpty: defineEquipmentEvent('GTOT', { mode: 'TRUCK', isEmpty: true }),
    gateIn: defineEquipmentEvent('GTIN', { mode: 'TRUCK' }),
    load: defineEquipmentEvent('LOAD'),
    depart: defineTransportEvent('DEPA'),
    arrive: defineTransportEvent('ARRI'),
    discharge: defineEquipmentEvent('DISC'),
    gateOut: defineEquipmentEvent('GTOT', { mode: 'TRUCK' }),
    deliverToDoor: defineEquipmentEvent('DROP', { mode: 'TRUCK', facilityType: 'CLOC' }),
    returnEmpty: defineEquipmentEvent('GTIN', { mode: 'TRUCK', isEmpty: true }),
  };
}
