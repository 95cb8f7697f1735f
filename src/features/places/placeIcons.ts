import type { LocationKind } from '@fairlead/domain/locations/location';
import type { IconName } from '../../components/Icon';

export const PLACE_ICONS: Record<LocationKind, IconName> = {
  PORT: 'boat-outline',
  INLAND: 'business-outline',
};
