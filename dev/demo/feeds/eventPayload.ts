import { DAY_MS } from '@fairlead/domain/common/calendar';
import { formatZonedTime } from '../../../server/src/time/zonedTime';
import { getTimeZone } from '../network';
import type { DemoShipment } from '../shipments';
import type { DemoClock } from './clock';
import { createMovements, type Movement } from './movements';
import type { PortCall } from './timetable';

/** As in real feeds, only departures and arrivals are announced ahead. */
const ESTIMATED_CODES: Movement['code'][] = ['DEPA', 'ARRI'];

function createTypeFields(movement: Movement, shipment: DemoShipment): object {
  const { code, container, locationCode, transport } = movement;
  if (code === 'CONF') {
    const document = { documentTypeCode: 'BKG', documentID: shipment.booking };
    return { eventType: 'SHIPMENT', shipmentEventTypeCode: code, ...document };
  }
  const { mode, vessel, voyage } = transport;
  const transportCall = {
    UNLocationCode: locationCode,
    modeOfTransport: mode,
    vessel: vessel && { vesselName: vessel.name, vesselIMONumber: vessel.imoNumber },
    exportVoyageNumber: voyage,
  };
  if (!container) return { eventType: 'TRANSPORT', transportEventTypeCode: code, transportCall };
  return {
    eventType: 'EQUIPMENT',
    equipmentEventTypeCode: code,
    equipmentReference: container,
    ISOEquipmentCode: shipment.isoType,
    emptyIndicatorCode: movement.isEmpty ? 'EMPTY' : 'LADEN',
    transportCall,
  };
}

/** What the carrier knows of a shipment at `clock.nowMs`, as DCSA Track & Trace 2.2 events. */
export function createEventPayload(
  shipment: DemoShipment,
  timetable: PortCall[],
  clock: DemoClock,
): object[] {
  const { booking, billOfLading, feedGapDay = Infinity } = shipment;
  const confirmedUntilMs = Math.min(clock.nowMs, clock.startOfDayMs + feedGapDay * DAY_MS);
  const documentReferences = [
    { documentReferenceType: 'BKG', documentReferenceValue: booking },
    { documentReferenceType: 'TRD', documentReferenceValue: billOfLading },
  ].filter(({ documentReferenceValue }) => documentReferenceValue);

  return createMovements(shipment, timetable, clock).flatMap((movement) => {
    const isActual = movement.timeMs <= confirmedUntilMs;
    if (!isActual && !ESTIMATED_CODES.includes(movement.code)) return [];
    return {
      ...createTypeFields(movement, shipment),
      eventClassifierCode: isActual ? 'ACT' : 'EST',
      eventDateTime: formatZonedTime(movement.timeMs, getTimeZone(movement.locationCode)),
      eventCreatedDateTime: new Date(isActual ? movement.timeMs : confirmedUntilMs),
      documentReferences,
    };
  });
}
