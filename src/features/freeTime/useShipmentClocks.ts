import type { Clock } from '@fairlead/domain/freeTime/clocks';
import type { Shipment } from '@fairlead/domain/shipments/shipment';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../store/hooks';
import { useNow } from '../../utils/useNow';
import { selectClocks } from './clockSelectors';

/** The clocks of every container. The array keeps its identity until one of them is recomputed. */
export function useShipmentClocks(shipments: Shipment[]): Clock[] {
  const nowMs = useNow();
  return useAppSelector(
    (state) =>
      shipments.flatMap(({ id, containers }) =>
        containers.flatMap((container) => selectClocks(state, id, container, nowMs)),
      ),
    shallowEqual,
  );
}
