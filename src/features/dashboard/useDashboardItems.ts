import type { OffsetTime } from '@fairlead/domain/common/primitives';
import type { UrgentClock } from '@fairlead/domain/freeTime/urgentClock';
import { isDueThisWeek } from '@fairlead/domain/shipments/arrival';
import { findAttention } from '@fairlead/domain/shipments/attention';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/types';
import { useDateFormatter } from '../../utils/dateFormat';
import { useNow } from '../../utils/useNow';
import { selectShipment } from '../shipments/shipmentSelectors';
import { selectWatches } from '../shipments/shipmentsSlice';
import { formatAttentionMessage } from './attentionMessage';
import { sortItems, type DashboardItem } from './dashboardItems';
import { selectDashboardPrefs } from './dashboardSlice';

type ShipmentSelector<Value> = (state: RootState, shipmentId: string) => Value;

/** What other features know about each shipment. The screen supplies it. */
interface DashboardSources {
  urgentClocks: Record<string, UrgentClock | undefined>;
  selectFirstSeenEta: ShipmentSelector<OffsetTime | undefined>;
  selectUnseenChangeCount: ShipmentSelector<number>;
}

/** One value per watch, in the order of `selectWatches`. */
function useValuePerWatch<Value>(selectValue: ShipmentSelector<Value>): Value[] {
  return useAppSelector(
    (state) => selectWatches(state).map(({ shipmentId }) => selectValue(state, shipmentId)),
    shallowEqual,
  );
}

/** The watched shipments, in the chosen sort order. */
export function useDashboardItems(sources: DashboardSources): DashboardItem[] {
  const now = new Date(useNow());
  const dateFormatter = useDateFormatter();
  const { sort } = useAppSelector(selectDashboardPrefs);
  const watches = useAppSelector(selectWatches);
  const shipments = useValuePerWatch(selectShipment);
  const firstSeenEtas = useValuePerWatch(sources.selectFirstSeenEta);
  const unseenChangeCounts = useValuePerWatch(sources.selectUnseenChangeCount);

  const items = watches.map((watch, index): DashboardItem => {
    const shipment = shipments[index];
    if (!shipment) return { watch, isDue: false, hasUnseenChanges: false };
    const attention = findAttention(shipment, {
      now,
      firstSeenEta: firstSeenEtas[index],
      urgentClock: sources.urgentClocks[shipment.id],
    });
    return {
      watch,
      shipment,
      attentionKind: attention?.kind,
      attentionMessage: attention && formatAttentionMessage(attention, dateFormatter),
      isDue: isDueThisWeek(shipment, now),
      hasUnseenChanges: unseenChangeCounts[index] !== 0,
    };
  });
  return sortItems(items, sort);
}
