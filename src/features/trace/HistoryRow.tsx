import type { ReactElement } from 'react';
import { DeletableRow } from '../../components/DeletableRow';
import { toDeviceDate, useDateFormatter } from '../../utils/dateFormat';
import type { HistoryEntry } from '../shipments/shipmentsSlice';
import { joinDetails, REFERENCE_TYPE_LABELS } from '../shipments/shipmentText';
import { SwipeToDelete } from './SwipeToDelete';

interface HistoryRowProps {
  entry: HistoryEntry;
  onPress: () => void;
  onDelete: () => void;
}

export function HistoryRow({ entry, onPress, onDelete }: HistoryRowProps): ReactElement {
  const { formatShortDate } = useDateFormatter();
  const { reference, refType, route, lookedUpAt } = entry;
  const lookupDate = formatShortDate(toDeviceDate(new Date(lookedUpAt)));
  return (
    <SwipeToDelete onDelete={onDelete}>
      <DeletableRow
        icon={refType === 'CONTAINER' ? 'cube-outline' : 'document-text-outline'}
        title={reference}
        subtitle={joinDetails(REFERENCE_TYPE_LABELS[refType], route, lookupDate)}
        onPress={onPress}
        onDelete={onDelete}
      />
    </SwipeToDelete>
  );
}
