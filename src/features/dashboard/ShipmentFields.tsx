import { hasArrived } from '@fairlead/domain/shipments/arrival';
import type { Shipment } from '@fairlead/domain/shipments/shipment';
import type { ReactElement } from 'react';
import { Text } from '../../components/Text';
import { ValueRow } from '../../components/ValueRow';
import { useDateFormatter } from '../../utils/dateFormat';
import { LegProgress } from '../shipments/LegProgress';
import { formatEtaLabel, formatEvent, formatRoute, joinDetails } from '../shipments/shipmentText';
import type { CardField } from './dashboardSlice';

interface ShipmentFieldsProps {
  shipment: Shipment;
  fields: CardField[];
}

export function ShipmentFields({ shipment, fields }: ShipmentFieldsProps): ReactElement {
  const { formatDate, formatShortDateTime } = useDateFormatter();
  const { eta, vessel, voyage, lastEvent } = shipment;
  const route = formatRoute(shipment);
  const isEnRoute = !hasArrived(shipment);
  return (
    <>
      {route !== undefined && <Text weight="medium">{route}</Text>}
      {fields.includes('PROGRESS') && <LegProgress shipment={shipment} />}
      {fields.includes('ETA') && isEnRoute && eta !== undefined && (
        <ValueRow label={formatEtaLabel(shipment)} value={formatDate(eta)} />
      )}
      {fields.includes('VESSEL') && isEnRoute && vessel !== undefined && (
        <ValueRow label="Vessel" value={joinDetails(vessel, voyage)} />
      )}
      {fields.includes('LAST_EVENT') && lastEvent && (
        <ValueRow label="Last event" value={formatEvent(lastEvent, formatShortDateTime)} />
      )}
    </>
  );
}
