import { normalizeReference } from '@fairlead/domain/shipments/reference';
import type { ReactElement } from 'react';
import { EmptyState } from '../components/EmptyState';
import { QueryFallback } from '../components/QueryStates';
import { FreeTimePage } from '../features/freeTime/FreeTimePage';
import { SHIPMENT_NOT_FOUND_MESSAGE } from '../features/shipments/shipmentText';
import { useShipment } from '../features/shipments/useShipment';
import { Screen } from './navigation/Screen';
import type { ScreenProps } from './navigation/screenParams';

export default function FreeTimeScreen({ route }: ScreenProps<'FreeTime'>): ReactElement {
  const { shipmentId, containerNumber } = route.params;
  const shipmentQuery = useShipment(shipmentId);
  const shipment = shipmentQuery.data;
  const container = shipment?.containers.find(
    ({ number }) => number === normalizeReference(containerNumber),
  );

  return (
    <Screen title="Free time">
      {!shipment && (
        <QueryFallback query={shipmentQuery} notFoundMessage={SHIPMENT_NOT_FOUND_MESSAGE} />
      )}
      {shipment && !container && (
        <EmptyState icon="cube-outline" message="This container is not part of the shipment." />
      )}
      {container && (
        <FreeTimePage shipmentId={shipmentId} shipmentQuery={shipmentQuery} container={container} />
      )}
    </Screen>
  );
}
