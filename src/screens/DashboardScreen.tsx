import { useCallback, type ReactElement } from 'react';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { ScrollPage } from '../components/Page';
import { selectFirstSeenEta, selectUnseenChangeCount } from '../features/changes/changesSlice';
import { DashboardActions } from '../features/dashboard/DashboardActions';
import { useDashboardItems } from '../features/dashboard/useDashboardItems';
import { WatchList } from '../features/dashboard/WatchList';
import { useUrgentClocks } from '../features/freeTime/useUrgentClocks';
import { selectWatchedShipments } from '../features/shipments/shipmentSelectors';
import { selectAreStoredCopiesLoaded, type Watch } from '../features/shipments/shipmentsSlice';
import { useAppSelector } from '../store/hooks';
import { Screen } from './navigation/Screen';
import { useOpenScreen } from './navigation/useOpenScreen';

export default function DashboardScreen(): ReactElement {
  const openScreen = useOpenScreen();
  const areStoredCopiesLoaded = useAppSelector(selectAreStoredCopiesLoaded);
  const urgentClocks = useUrgentClocks(useAppSelector(selectWatchedShipments));
  const items = useDashboardItems({ urgentClocks, selectFirstSeenEta, selectUnseenChangeCount });
  const openShipment = useCallback(
    ({ reference, refType, shipmentId }: Watch) =>
      openScreen('TraceDetail', { reference, refType, shipmentId }),
    [openScreen],
  );

  if (items.length === 0) {
    return (
      <Screen title="Fairlead">
        <ScrollPage>
          <EmptyState
            icon="boat-outline"
            message="No shipments yet. Trace a container and tap Watch."
          >
            <Button icon="search" label="Trace a shipment" onPress={() => openScreen('Trace')} />
          </EmptyState>
        </ScrollPage>
      </Screen>
    );
  }
  return (
    <Screen title="Fairlead" actions={<DashboardActions />}>
      {areStoredCopiesLoaded && <WatchList items={items} onOpen={openShipment} />}
    </Screen>
  );
}
