import type { OffsetTime } from '@fairlead/domain/common/primitives';
import type { Shipment } from '@fairlead/domain/shipments/shipment';
import { REFERENCE_TYPE_LABELS, STATUS_LABELS } from '../shipments/shipmentText';

/** "2027-03-10 18:00" in the location's time. It sorts correctly and suits every locale. */
function formatSortableTime(time?: OffsetTime): string | undefined {
  return time?.slice(0, 'YYYY-MM-DDTHH:mm'.length).replace('T', ' ');
}

const COLUMNS: Record<string, (shipment: Shipment) => string | undefined> = {
  Reference: ({ reference }) => reference,
  Type: ({ refType }) => REFERENCE_TYPE_LABELS[refType],
  Status: ({ status }) => STATUS_LABELS[status],
  Origin: ({ origin }) => origin?.name,
  Destination: ({ destination }) => destination?.name,
  ETA: ({ eta }) => formatSortableTime(eta),
  'ETA place': ({ etaLocation }) => etaLocation?.name,
  Vessel: ({ vessel }) => vessel,
  Voyage: ({ voyage }) => voyage,
  'Last event': ({ lastEvent }) => lastEvent?.description,
  'Last event place': ({ lastEvent }) => lastEvent?.location,
  'Last event time': ({ lastEvent }) => formatSortableTime(lastEvent?.time),
  Containers: ({ containers }) => containers.map(({ number }) => number).join(' '),
};

/** A header row, then one row per shipment. */
export function createShipmentTable(shipments: Shipment[]): string[][] {
  const rows = shipments.map((shipment) =>
    Object.values(COLUMNS).map((getCell) => getCell(shipment) ?? ''),
  );
  return [Object.keys(COLUMNS), ...rows];
}
