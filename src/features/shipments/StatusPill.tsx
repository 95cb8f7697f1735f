import type { ShipmentStatus } from '@fairlead/domain/shipments/shipment';
import type { ReactElement } from 'react';
import { Pill } from '../../components/Pill';
import type { Tone } from '../../theme/colors';
import { STATUS_LABELS } from './shipmentText';

const STATUS_TONES: Record<ShipmentStatus, Tone> = {
  BOOKED: 'neutral',
  GATE_IN: 'info',
  LOADED: 'info',
  IN_TRANSIT: 'info',
  TRANSSHIPMENT: 'info',
  DISCHARGED: 'good',
  DELIVERED: 'good',
  UNKNOWN: 'neutral',
};

export function StatusPill({ status }: { status: ShipmentStatus }): ReactElement {
  return <Pill label={STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}
