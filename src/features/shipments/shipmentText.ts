import { hasArrived } from '@fairlead/domain/shipments/arrival';
import { describeIsoType } from '@fairlead/domain/shipments/isoType';
import type { ShipmentReference } from '@fairlead/domain/shipments/reference';
import type {
  Container,
  ReferenceType,
  Shipment,
  ShipmentEvent,
  ShipmentStatus,
} from '@fairlead/domain/shipments/shipment';
import type { DateFormatter } from '../../utils/dateFormat';
import { formatCount } from '../../utils/numberFormat';

export const SHIPMENT_NOT_FOUND_MESSAGE = 'No shipment found for this number.';

export const REFERENCE_TYPE_LABELS: Record<ReferenceType, string> = {
  BL: 'B/L',
  BOOKING: 'Booking',
  CONTAINER: 'Container',
};

export const STATUS_LABELS: Record<ShipmentStatus, string> = {
  BOOKED: 'Booked',
  GATE_IN: 'Gate in',
  LOADED: 'Loaded',
  IN_TRANSIT: 'In transit',
  TRANSSHIPMENT: 'Transshipment',
  DISCHARGED: 'Discharged',
  DELIVERED: 'Delivered',
  UNKNOWN: 'Unknown',
};

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(...parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "MSCU 100034 1", as painted on the container. */
export function formatContainerNumber(containerNumber: string): string {
  return containerNumber.replace(/^([A-Z]{4})(\d{6})(\d)$/, '$1 $2 $3');
}

/** "Booking 48120937". */
export function formatReference({ reference, refType }: ShipmentReference): string {
  return `${REFERENCE_TYPE_LABELS[refType]} ${reference}`;
}

export function formatRoute({ origin, destination }: Shipment): string | undefined {
  if (origin && destination) return `${origin.name} → ${destination.name}`;
  if (origin) return `From ${origin.name}`;
  return destination && `To ${destination.name}`;
}

/** "2 × 40' HC, 1 × 20'". Empty when there are no containers. */
export function formatEquipment(containers: Container[]): string {
  const countsByType = new Map<string, number>();
  for (const { isoType } of containers) {
    const type = describeIsoType(isoType);
    countsByType.set(type, (countsByType.get(type) ?? 0) + 1);
  }
  if (countsByType.has('')) return formatCount(containers.length, 'container');
  return [...countsByType].map(([type, count]) => `${count} × ${type}`).join(', ');
}

/** "2 of 3 delivered". Undefined unless some, but not all, containers are delivered. */
export function formatPartialDelivery(containers: Container[]): string | undefined {
  const deliveredCount = containers.filter(({ status }) => status === 'DELIVERED').length;
  if (deliveredCount === 0 || deliveredCount === containers.length) return undefined;
  return `${deliveredCount} of ${containers.length} delivered`;
}

/** Containers are reused, so the path of a container also identifies the journey. */
export function getShipmentPath({ id, reference, refType }: Shipment): string {
  const path = `/trace/${refType}/${encodeURIComponent(reference)}`;
  return refType === 'CONTAINER' ? `${path}?shipmentId=${id}` : path;
}

/** "ETA Munich", or "Arrived Munich" once `eta` holds the actual arrival. */
export function formatEtaLabel(shipment: Shipment): string {
  return `${hasArrived(shipment) ? 'Arrived' : 'ETA'} ${shipment.etaLocation?.name ?? ''}`.trim();
}

export function formatEvent(event: ShipmentEvent, formatTime: (time: string) => string): string {
  return joinDetails(event.description, event.location, formatTime(event.time));
}

/** The plain text that is shared. It takes no watch, so it cannot include the private label. */
export function formatShipmentSummary(shipment: Shipment, dateFormatter: DateFormatter): string {
  const { status, eta, vessel, voyage, lastEvent, containers } = shipment;
  const lines = [
    formatReference(shipment),
    joinDetails(formatRoute(shipment), formatEquipment(containers)),
    `Status: ${joinDetails(STATUS_LABELS[status], formatPartialDelivery(containers))}`,
    eta && `${formatEtaLabel(shipment)}: ${dateFormatter.formatDateTime(eta)}`,
    vessel && `Vessel: ${joinDetails(vessel, voyage)}`,
    lastEvent && `Last event: ${formatEvent(lastEvent, dateFormatter.formatDateTime)}`,
  ];
  return lines.filter(Boolean).join('\n');
}
