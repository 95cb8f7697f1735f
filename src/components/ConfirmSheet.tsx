import type { ReactElement } from 'react';
import { Button } from './Button';
import { Row } from './Layout';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  isOpen: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before something is deleted. It closes itself on either answer. */
export function ConfirmSheet({
  message,
  confirmLabel,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  function handleConfirm(): void {
    sheetProps.onClose();
    onConfirm();
  }

  return (
    <Sheet {...sheetProps}>
      <Text color="muted">{message}</Text>
      <Row wrap>
        <Button fill variant="neutral" label="Cancel" onPress={sheetProps.onClose} />
        <Button fill variant="danger" label={confirmLabel} onPress={handleConfirm} />
      </Row>
    </Sheet>
  );
}
