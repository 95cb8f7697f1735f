import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { SPACING } from '../../theme/tokens';
import { useDateFormatter } from '../../utils/dateFormat';
import type { HistoryEntry } from '../shipments/shipmentsSlice';
import { joinDetails, REFERENCE_TYPE_LABELS } from '../shipments/shipmentText';
import { SwipeToDelete } from './SwipeToDelete';

interface HistoryRowProps {
  entry: HistoryEntry;
  onPress: () => void;
  onDelete: () => void;
}

export function HistoryRow({ entry, onPress, onDelete }: HistoryRowProps): ReactElement {
  const { formatDeviceTime } = useDateFormatter();
  const { reference, refType, lookedUpAt } = entry;
  return (
    <SwipeToDelete onDelete={onDelete}>
      <Card style={styles.row}>
        <Column fill>
          <ListRow
            icon={refType === 'CONTAINER' ? 'cube-outline' : 'document-text-outline'}
            title={reference}
            subtitle={joinDetails(REFERENCE_TYPE_LABELS[refType], formatDeviceTime(lookedUpAt))}
            onPress={onPress}
          />
        </Column>
        <IconButton icon="close" color="muted" label={`Delete ${reference}`} onPress={onDelete} />
      </Card>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    paddingRight: SPACING.xs,
  },
});
