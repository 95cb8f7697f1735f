import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Text } from '../../components/Text';
import { useAppStore } from '../../store/hooks';
import { showErrorToast, showToast } from '../../utils/toast';

export function DeleteLocalData(): ReactElement {
  const store = useAppStore();
  const [isConfirming, setIsConfirming] = useState(false);

  async function handleConfirm(): Promise<void> {
    try {
      await store.deleteAllLocalData();
      showToast('All local data was deleted.');
    } catch {
      showErrorToast('Some data could not be deleted. Try again.');
    }
  }

  return (
    <Card>
      <Text color="muted">
        Fairlead has no account. Your watched shipments, history, drafts and settings are stored on
        this device.
      </Text>
      <Button
        variant="danger"
        icon="trash-outline"
        label="Delete all local data"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        title="Delete all local data?"
        message="This removes your watched shipments, labels, history, drafts, reminders, offline copies and settings. It cannot be undone."
        confirmLabel="Delete"
        isOpen={isConfirming}
        onConfirm={handleConfirm}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}
