import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';

interface MoveSheetProps {
  reference: string;
  index: number;
  itemCount: number;
  onMove: (fromIndex: number, toIndex: number) => void;
  onClose: () => void;
}

/** The alternative to dragging, for keyboards and screen readers. */
export function MoveSheet({
  reference,
  index,
  itemCount,
  onMove,
  onClose,
}: MoveSheetProps): ReactElement {
  const lastIndex = itemCount - 1;
  const moves = [
    { title: 'Move to top', icon: 'arrow-up', toIndex: 0 },
    { title: 'Move up', icon: 'chevron-up', toIndex: Math.max(index - 1, 0) },
    { title: 'Move down', icon: 'chevron-down', toIndex: Math.min(index + 1, lastIndex) },
    { title: 'Move to bottom', icon: 'arrow-down', toIndex: lastIndex },
  ] as const;

  function moveTo(toIndex: number): void {
    onClose();
    onMove(index, toIndex);
    AccessibilityInfo.announceForAccessibility(`Moved to position ${toIndex + 1} of ${itemCount}.`);
  }

  return (
    <Sheet isOpen title={`Move ${reference}`} onClose={onClose}>
      <Column>
        {moves
          .filter(({ toIndex }) => toIndex !== index)
          .map(({ title, icon, toIndex }) => (
            <ListRow key={title} title={title} icon={icon} onPress={() => moveTo(toIndex)} />
          ))}
      </Column>
    </Sheet>
  );
}
