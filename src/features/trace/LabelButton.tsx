import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useAppDispatch } from '../../store/hooks';
import { setWatchLabel, type Watch } from '../shipments/shipmentsSlice';

const MAX_LABEL_LENGTH = 60;

export function LabelButton({ watch }: { watch: Watch }): ReactElement {
  const dispatch = useAppDispatch();
  const [isEditing, setIsEditing] = useState(false);
  const [label, setLabel] = useState('');

  function openEditor(): void {
    setLabel(watch.label ?? '');
    setIsEditing(true);
  }

  // Closing the sheet also saves, so that typed text is never discarded.
  function saveLabel(): void {
    dispatch(setWatchLabel({ shipmentId: watch.shipmentId, label }));
    setIsEditing(false);
  }

  return (
    <>
      <Button
        fill
        variant="link"
        icon="pricetag-outline"
        label={watch.label ? 'Edit label' : 'Add label'}
        onPress={openEditor}
      />
      <Sheet title="Private label" isOpen={isEditing} onClose={saveLabel}>
        <TextField
          label="Label"
          placeholder="Customer or PO number"
          value={label}
          onChangeText={setLabel}
          onSubmitEditing={saveLabel}
          maxLength={MAX_LABEL_LENGTH}
          enterKeyHint="done"
          autoFocus
        />
        <Text variant="detail" color="muted">
          The label stays on this device and is left out of everything you share.
        </Text>
        <Button label="Save" onPress={saveLabel} />
      </Sheet>
    </>
  );
}
