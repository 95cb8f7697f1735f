import { rankOffices } from '@fairlead/domain/offices/officeSearch';
import type { ShipmentLocation } from '@fairlead/domain/shipments/shipment';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useOffices } from './useOffices';

interface NearestOfficeCardProps {
  destination: ShipmentLocation | undefined;
  onOpenOffice: (officeId: string) => void;
}

/** Renders nothing until the offices and the coordinates of `destination` are known. */
export function NearestOfficeCard({
  destination,
  onOpenOffice,
}: NearestOfficeCardProps): ReactElement | null {
  const { data: offices = [] } = useOffices();
  if (destination?.lat === undefined || destination.lng === undefined) return null;
  const office = rankOffices(offices, { lat: destination.lat, lng: destination.lng })[0]?.office;
  if (!office) return null;

  return (
    <Card onPress={() => onOpenOffice(office.id)}>
      <ListRow
        icon="business-outline"
        title={`Contact ${office.name}`}
        subtitle={`The nearest office to ${destination.name}`}
        trailing={<Icon name="chevron-forward" size={18} color="muted" />}
      />
    </Card>
  );
}
