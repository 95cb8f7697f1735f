import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FilterField } from '../../components/FilterField';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { usePageScrollProps } from '../../components/Page';
import { LastUpdated, StaleDataNotice } from '../../components/QueryStates';
import { useAppDispatch } from '../../store/hooks';
import { SPACING } from '../../theme/tokens';
import { setWatchOrder, type Watch } from '../shipments/shipmentsSlice';
import {
  filterItems,
  moveItem,
  searchItems,
  type DashboardFilter,
  type DashboardItem,
} from './dashboardItems';
import { updateDashboardPrefs } from './dashboardSlice';
import { DashboardSummary } from './DashboardSummary';
import { MoveSheet } from './MoveSheet';
import { ShareListSheet } from './ShareListSheet';
import { ShipmentList } from './ShipmentList';
import { ShipmentRow } from './ShipmentRow';
import { useWatchedShipmentsQuery } from './useWatchedShipmentsQuery';

const EMPTY_MESSAGES: Record<DashboardFilter, string> = {
  all: 'No shipment matches. Try a label, reference, port or vessel.',
  due: 'Nothing is due this week.',
  attention: 'Nothing needs attention.',
};

interface WatchListProps {
  items: DashboardItem[];
  /** Must keep its identity, or every card renders again. */
  onOpen: (watch: Watch) => void;
}

export function WatchList({ items, onOpen }: WatchListProps): ReactElement {
  const dispatch = useAppDispatch();
  const query = useWatchedShipmentsQuery();
  const scrollProps = usePageScrollProps(query.refresh);
  const [filter, setFilter] = useState<DashboardFilter>();
  const [searchText, setSearchText] = useState('');
  const [movingId, setMovingId] = useState<string>();
  const [isSharing, setIsSharing] = useState(false);
  const visibleItems = searchItems(filterItems(items, filter ?? 'all'), searchText);
  const visibleShipments = visibleItems.flatMap(({ shipment }) => shipment ?? []);
  const movingItem = visibleItems.find(({ watch }) => watch.shipmentId === movingId);

  function moveVisibleItem(fromIndex: number, toIndex: number): void {
    const source = visibleItems[fromIndex];
    const target = visibleItems[toIndex];
    if (!source || !target) return;
    dispatch(setWatchOrder(moveItem(items, source, target)));
    dispatch(updateDashboardPrefs({ sort: 'MANUAL' }));
  }

  function clearFilters(): void {
    setFilter(undefined);
    setSearchText('');
  }

  return (
    <>
      <ShipmentList
        {...scrollProps}
        data={visibleItems}
        onMove={moveVisibleItem}
        renderItem={(renderedItem) => (
          <ShipmentRow
            {...renderedItem}
            hasDragHandle={visibleItems.length > 1}
            onOpen={onOpen}
            onRequestMove={setMovingId}
          />
        )}
        ListHeaderComponent={
          <Column gap="md" style={styles.listHeader}>
            <DashboardSummary items={items} filter={filter} onFilterChange={setFilter} />
            <Row gap="xs">
              <Column fill>
                <FilterField label="Search shipments" value={searchText} onChange={setSearchText} />
              </Column>
              <IconButton
                icon="share-outline"
                color="accent"
                label="Share this list"
                disabled={visibleShipments.length === 0}
                onPress={() => setIsSharing(true)}
              />
            </Row>
            <StaleDataNotice query={query} />
          </Column>
        }
        ListFooterComponent={<LastUpdated query={query} />}
        ListEmptyComponent={
          <EmptyState
            icon={searchText ? 'search-outline' : 'checkmark-done-outline'}
            message={EMPTY_MESSAGES[filter && !searchText ? filter : 'all']}
          >
            <Button variant="tinted" label="Show all" onPress={clearFilters} />
          </EmptyState>
        }
      />
      <ShareListSheet
        shipments={visibleShipments}
        isOpen={isSharing}
        onClose={() => setIsSharing(false)}
      />
      {movingItem && (
        <MoveSheet
          reference={movingItem.watch.reference}
          index={visibleItems.indexOf(movingItem)}
          itemCount={visibleItems.length}
          onMove={moveVisibleItem}
          onClose={() => setMovingId(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ listHeader: { paddingBottom: SPACING.md } });
