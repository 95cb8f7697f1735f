import { useState, type ReactElement, type Ref } from 'react';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import {
  GestureHandlerRootView,
  RefreshControl as GestureRefreshControl,
  type FlatList,
} from 'react-native-gesture-handler';
import { RefreshControl } from '../../components/RefreshControl';
import { MAX_CONTENT_WIDTH, SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import type { DashboardItem } from './dashboardItems';
import type { ShipmentListProps } from './shipmentListProps';

/** Above the platforms' scroll threshold, so scrolling wins unless a drag has disabled it. */
const DRAG_ACTIVATION_DISTANCE = 16;

const WEB_LIST_PROPS = {
  // The list's own gesture handler would cancel the drag.
  enabled: false,
  // Ends the drop sooner. On native, a cell would keep the offset of its last animation frame.
  animationConfig: { energyThreshold: 0.001 },
};

/** On Android, only gesture-handler's own control cooperates with the list's pan gesture. */
const ListRefreshControl = Platform.OS === 'android' ? GestureRefreshControl : RefreshControl;

interface DraggableShipmentListProps extends ShipmentListProps {
  initialNumToRender?: number;
  ref?: Ref<FlatList<DashboardItem>>;
}

/** On native, a dropped cell flashes at its old offset unless a new key remounts it. */
function getItemKey({ watch }: DashboardItem, index: number): string {
  return Platform.OS === 'web' ? watch.shipmentId : `${watch.shipmentId}-${index}`;
}

/** The only Dashboard module that imports gesture-handler and reanimated. */
export function DraggableShipmentList({
  data,
  onMove,
  refreshControl,
  ...listProps
}: DraggableShipmentListProps): ReactElement {
  // The list cancels a drag when its order changes, so a refresh is held back until the drop.
  const [dataAtDragStart, setDataAtDragStart] = useState<DashboardItem[]>();
  const isDragging = dataAtDragStart !== undefined;
  const renderedData = dataAtDragStart ?? data;
  const sideMargin = Math.max(0, useWindowDimensions().width - MAX_CONTENT_WIDTH) / 2;
  const handleColumn = { right: 0, width: sideMargin + SPACING.xxl + TOUCH_TARGET_SIZE };

  function findCurrentIndex(renderedIndex: number): number {
    const shipmentId = renderedData[renderedIndex]?.watch.shipmentId;
    return data.findIndex(({ watch }) => watch.shipmentId === shipmentId);
  }

  return (
    <GestureHandlerRootView style={styles.container}>
      <DraggableFlatList
        {...listProps}
        {...Platform.select({ web: WEB_LIST_PROPS })}
        data={renderedData}
        containerStyle={styles.container}
        keyExtractor={getItemKey}
        activationDistance={DRAG_ACTIVATION_DISTANCE}
        // A drag that the system interrupts stays active until the gesture receives another touch.
        dragHitSlop={isDragging ? undefined : handleColumn}
        refreshControl={
          refreshControl && <ListRefreshControl {...refreshControl.props} enabled={!isDragging} />
        }
        onDragBegin={() => setDataAtDragStart(renderedData)}
        onDragEnd={({ from, to }) => {
          setDataAtDragStart(undefined);
          if (from !== to) onMove(findCurrentIndex(from), findCurrentIndex(to));
        }}
      />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
