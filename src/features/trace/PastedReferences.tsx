import type { ShipmentReference } from '@fairlead/domain/shipments/reference';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { formatCount } from '../../utils/numberFormat';
import { showToast } from '../../utils/toast';
import { toggleItem } from '../../utils/toggleItem';
import { selectWatches } from '../shipments/shipmentsSlice';
import { SHIPMENT_NOT_FOUND_MESSAGE } from '../shipments/shipmentText';
import { PastedReferenceRow, type PastedReference } from './PastedReferenceRow';
import { getReferenceError } from './referenceErrors';
import { watchReferences, type WatchReferencesResult } from './watchReferences';

interface PastedReferencesProps {
  references: ShipmentReference[];
  onTrace: (lookup: ShipmentReference) => void;
  onWatched: () => void;
}

/** No reference is sent to the server until the user presses Watch. */
export function PastedReferences({
  references,
  onTrace,
  onWatched,
}: PastedReferencesProps): ReactElement {
  const dispatch = useAppDispatch();
  const watches = useAppSelector(selectWatches);
  const [deselectedReferences, setDeselectedReferences] = useState<string[]>([]);
  const [result, setResult] = useState<WatchReferencesResult>({ notFoundReferences: [] });
  const [isSubmitting, setIsSubmitting] = useState(false);

  const items = references.map((item): PastedReference => {
    const isNotFound = result.notFoundReferences.includes(item.reference);
    const error = isNotFound ? SHIPMENT_NOT_FOUND_MESSAGE : getReferenceError(item);
    const isWatched = watches.some(({ reference }) => reference === item.reference);
    const isSelected = !error && !isWatched && !deselectedReferences.includes(item.reference);
    return { ...item, error, isWatched, isSelected };
  });
  const selectedItems = items.filter(({ isSelected }) => isSelected);
  const hasSelection = selectedItems.length > 0;
  const hasSelectableItem = items.some(({ error, isWatched }) => !error && !isWatched);
  const selectionText = formatCount(selectedItems.length, 'shipment');

  function toggleAll(): void {
    setDeselectedReferences(hasSelection ? references.map(({ reference }) => reference) : []);
  }

  async function watchSelection(): Promise<void> {
    setIsSubmitting(true);
    const watchResult = await dispatch(watchReferences(selectedItems));
    setIsSubmitting(false);
    // Earlier misses stay flagged, or the next attempt would send them again.
    const notFoundReferences = [...result.notFoundReferences, ...watchResult.notFoundReferences];
    setResult({ ...watchResult, notFoundReferences });
    if (watchResult.errorMessage) return;

    const addedCount = selectedItems.length - watchResult.notFoundReferences.length;
    if (addedCount === selectedItems.length) {
      showToast(`Added ${selectionText} to the Dashboard.`);
      onWatched();
    } else if (addedCount > 0) {
      showToast(`Added ${addedCount} of ${selectionText}. Check the rest.`);
    }
  }

  return (
    <>
      <Column>
        <SectionTitle
          title={`${formatCount(references.length, 'reference')} found`}
          action={
            hasSelectableItem && (
              <Button
                variant="link"
                label={hasSelection ? 'Select none' : 'Select all'}
                onPress={toggleAll}
              />
            )
          }
        />
        {items.map((item) => (
          <PastedReferenceRow
            key={item.reference}
            item={item}
            onToggle={(reference) =>
              setDeselectedReferences(toggleItem(deselectedReferences, reference))
            }
            onTrace={onTrace}
          />
        ))}
      </Column>
      {result.errorMessage !== undefined && (
        <Notice role="alert" tone="bad" icon="alert-circle-outline" message={result.errorMessage} />
      )}
      <Button
        icon="eye-outline"
        label={hasSelection ? `Watch ${selectionText}` : 'Watch'}
        disabled={!hasSelection}
        isBusy={isSubmitting}
        onPress={watchSelection}
      />
      <Text variant="caption" color="muted">
        Only the references you tick are sent. The rest of the text stays on this device.
      </Text>
    </>
  );
}
