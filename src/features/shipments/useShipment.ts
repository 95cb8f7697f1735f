import type { Shipment } from '@fairlead/domain/shipments/shipment';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useAutoRefresh } from '../../store/useAutoRefresh';
import type { QueryResult } from '../../store/useQuery';
import { refreshShipments } from './shipmentsApi';
import { selectShipmentEntry } from './shipmentSelectors';
import { useLiveShipments } from './useLiveShipments';

/** Returns the stored copy at once, then keeps it current. */
export function useShipment(shipmentId: string): QueryResult<Shipment> {
  const dispatch = useAppDispatch();
  const { latestRequest, answeredRequest, ...result } = useAppSelector((state) =>
    selectShipmentEntry(state, shipmentId),
  );
  const refresh = (): Promise<void> => dispatch(refreshShipments([shipmentId]));
  useAutoRefresh(shipmentId, refresh);
  useLiveShipments([shipmentId]);

  return { ...result, isFetching: latestRequest > answeredRequest, refresh };
}
