import type { TransportMode } from '@fairlead/domain/common/transportMode';
import type { Leg } from '@fairlead/domain/schedules/routing';
import type { IconName } from '../../components/Icon';

interface ModeDetails {
  label: string;
  icon: IconName;
}

const MODE_DETAILS: Record<TransportMode, ModeDetails> = {
  VESSEL: { label: 'Vessel', icon: 'boat-outline' },
  BARGE: { label: 'Barge', icon: 'water-outline' },
  RAIL: { label: 'Rail', icon: 'train-outline' },
  TRUCK: { label: 'Truck', icon: 'bus-outline' },
};
const UNKNOWN_MODE_DETAILS: ModeDetails = { label: 'Transport', icon: 'arrow-forward-outline' };

export function getModeDetails({ mode }: Leg): ModeDetails {
  return mode ? MODE_DETAILS[mode] : UNKNOWN_MODE_DETAILS;
}

export function describeLegPlaces({ fromName, toName }: Leg): string {
  return `${fromName} to ${toName}`;
}

/** "Pacific Skua 203E", or "Rail". */
export function describeConveyance(leg: Leg): string {
  return [leg.vessel ?? getModeDetails(leg).label, leg.voyage].filter(Boolean).join(' ');
}

export function describeService({ serviceName, serviceCode }: Leg): string | undefined {
  return serviceName ? `${serviceName} (${serviceCode})` : serviceCode;
}
