import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Column } from '../../components/Layout';
import type { DashboardItem } from './dashboardItems';
import type { DraggableShipmentList } from './DraggableShipmentList';
import type { ShipmentListProps } from './shipmentListProps';

const IDLE_DELAY_MS = 150;

/**
 * Shows a plain list until the draggable one, which is not part of the first load, has downloaded.
 * The swap remounts the content, so it waits until the user is not pressing, typing or scrolling.
 */
export function ShipmentList({ onMove, ...listProps }: ShipmentListProps): ReactElement {
  const [LoadedList, setLoadedList] = useState<typeof DraggableShipmentList>();
  const [isPressed, setIsPressed] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  const [scrollOffset, setScrollOffset] = useState(0);

  useEffect(() => {
    if (isPressed || isTyping) return undefined;
    let isIdle = true;
    const timer = setTimeout(() => {
      import('./DraggableShipmentList').then(
        (loadedModule) => isIdle && setLoadedList(() => loadedModule.DraggableShipmentList),
        // When the download fails, the plain list stays and its handles open the move sheet.
        () => undefined,
      );
    }, IDLE_DELAY_MS);
    return () => {
      isIdle = false;
      clearTimeout(timer);
    };
  }, [isPressed, isTyping, scrollOffset]);

  const restoreScrollOffset = useCallback(
    (list: FlatList<DashboardItem> | null) =>
      list?.scrollToOffset({ offset: scrollOffset, animated: false }),
    [scrollOffset],
  );

  if (LoadedList) {
    return (
      <LoadedList
        {...listProps}
        ref={restoreScrollOffset}
        initialNumToRender={scrollOffset > 0 ? listProps.data.length : undefined}
        onMove={onMove}
      />
    );
  }
  return (
    <Column
      fill
      onFocus={() => setIsTyping(document.activeElement instanceof HTMLInputElement)}
      onBlur={() => setIsTyping(false)}
      onPointerDown={() => setIsPressed(true)}
      onPointerUp={() => setIsPressed(false)}
      onPointerLeave={() => setIsPressed(false)}
    >
      <FlatList
        {...listProps}
        keyExtractor={({ watch }) => watch.shipmentId}
        onScroll={({ nativeEvent }) => setScrollOffset(nativeEvent.contentOffset.y)}
      />
    </Column>
  );
}
