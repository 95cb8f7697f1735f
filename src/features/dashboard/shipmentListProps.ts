import type { ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';
import type { DashboardItem } from './dashboardItems';

export interface RenderedItem {
  item: DashboardItem;
  /** Starts a drag. Undefined until the draggable list has loaded. */
  drag?: () => void;
  isActive?: boolean;
}

export interface ShipmentListProps extends ScrollViewProps {
  data: DashboardItem[];
  renderItem: (renderedItem: RenderedItem) => ReactElement;
  onMove: (fromIndex: number, toIndex: number) => void;
  ListHeaderComponent: ReactElement;
  ListFooterComponent: ReactElement;
  ListEmptyComponent: ReactElement;
}
