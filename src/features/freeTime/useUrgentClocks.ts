import type { UrgentClock } from '@fairlead/domain/freeTime/urgentClock';
import type { Shipment } from '@fairlead/domain/shipments/shipment';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../store/hooks';
import { useNow } from '../../utils/useNow';
import { selectUrgentClock } from './clockSelectors';
import { useTermsRefresh } from './useTermsRefresh';

/** By shipment id. */
export function useUrgentClocks(shipments: Shipment[]): Record<string, UrgentClock | undefined> {
  const nowMs = useNow();
  useTermsRefresh(shipments.flatMap((shipment) => shipment.containers));

  return useAppSelector(
    (state) =>
      Object.fromEntries(
        shipments.map((shipment) => [shipment.id, selectUrgentClock(state, shipment, nowMs)]),
      ),
    shallowEqual,
  );
}
