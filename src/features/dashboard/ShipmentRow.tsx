import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import type { Watch } from '../shipments/shipmentsSlice';
import { selectDashboardPrefs } from './dashboardSlice';
import { DragHandle } from './DragHandle';
import { CompactShipmentCard, ShipmentCard } from './ShipmentCard';
import type { RenderedItem } from './shipmentListProps';

/** Centres the handle on the title line of a full card. */
const CARD_HANDLE_HEIGHT = 58;

interface ShipmentRowProps extends RenderedItem {
  hasDragHandle: boolean;
  onOpen: (watch: Watch) => void;
  onRequestMove: (shipmentId: string) => void;
}

export function ShipmentRow({
  item,
  drag,
  isActive,
  hasDragHandle,
  onOpen,
  onRequestMove,
}: ShipmentRowProps): ReactElement {
  const styles = useStyles();
  const { fields, view } = useAppSelector(selectDashboardPrefs);
  const isCompact = view === 'LIST';
  const CardComponent = isCompact ? CompactShipmentCard : ShipmentCard;
  return (
    <View style={[styles.row, isCompact && styles.compactRow, isActive && styles.draggedRow]}>
      <CardComponent {...item} fields={fields} hasDragHandle={hasDragHandle} onOpen={onOpen} />
      {hasDragHandle && (
        <DragHandle
          label={`Reorder ${item.watch.reference}`}
          height={isCompact ? TOUCH_TARGET_SIZE : CARD_HANDLE_HEIGHT}
          onDragStart={drag}
          onPress={() => onRequestMove(item.watch.shipmentId)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((theme) => ({
  // A margin, not a separator: the draggable list needs the gap in every cell, the last included.
  row: { marginBottom: SPACING.md, borderRadius: RADIUS.card },
  compactRow: { marginBottom: SPACING.sm },
  draggedRow: { boxShadow: `0 8px 24px -8px ${theme.backdrop}` },
}));
