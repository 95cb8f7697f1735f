import type { TransportMode } from '@fairlead/domain/common/transportMode';
import type { Leg } from '@fairlead/domain/schedules/routing';

const MODE_LABELS: Record<TransportMode, string> = {
  VESSEL: 'Vessel',
  BARGE: 'Barge',
  RAIL: 'Rail',
  TRUCK: 'Truck',
};

/** "Pacific Skua", or "Rail". */
export function getConveyanceName({ vessel, mode }: Leg): string {
  return vessel ?? (mode ? MODE_LABELS[mode] : 'Transport');
}

export function describeLegPlaces({ fromName, toName }: Leg): string {
  return `${fromName} to ${toName}`;
}

/** "Pacific Skua 203E", or "Rail". */
export function describeConveyance(leg: Leg): string {
  return [getConveyanceName(leg), leg.voyage].filter(Boolean).join(' ');
}

export function describeService({ serviceName, serviceCode }: Leg): string | undefined {
  return serviceName ? `${serviceName} (${serviceCode})` : serviceCode;
}
