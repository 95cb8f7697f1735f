import type { ShipmentReference } from '@fairlead/domain/shipments/reference';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { ListPage } from '../../components/Page';
import { SectionTitle } from '../../components/SectionTitle';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  removeHistoryEntries,
  selectHistory,
  type HistoryEntry,
} from '../shipments/shipmentsSlice';
import { applyRetentionChange } from '../shipments/storedShipments';
import { HistoryRow } from './HistoryRow';

interface TraceHistoryProps {
  header: ReactNode;
  onTrace: (lookup: ShipmentReference) => void;
}

export function TraceHistory({ header, onTrace }: TraceHistoryProps): ReactElement {
  const dispatch = useAppDispatch();
  const history = useAppSelector(selectHistory);
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteEntries(entries: HistoryEntry[]): void {
    dispatch(applyRetentionChange(removeHistoryEntries(entries.map(({ reference }) => reference))));
  }

  const clearButton = (
    <Button variant="link" label="Clear all" onPress={() => setIsConfirming(true)} />
  );
  return (
    <>
      <ListPage
        data={history}
        keyExtractor={({ reference }) => reference}
        renderItem={({ item }) => (
          <HistoryRow
            entry={item}
            onPress={() => onTrace({ reference: item.reference, refType: item.refType })}
            onDelete={() => deleteEntries([item])}
          />
        )}
        header={
          <>
            {header}
            {history.length > 0 && <SectionTitle title="History" action={clearButton} />}
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon="time-outline"
            message="No history yet. Shipments you trace appear here."
          />
        }
      />
      <ConfirmSheet
        title="Clear trace history?"
        message="Your watched shipments stay on the Dashboard."
        confirmLabel="Clear history"
        isOpen={isConfirming}
        onConfirm={() => deleteEntries(history)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
