import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../theme/tokens';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { Column } from './Layout';
import { ListRow } from './ListRow';

interface DeletableRowProps extends ComponentProps<typeof ListRow> {
  onDelete: () => void;
}

/** A `ListRow` on a card of its own, with a delete button beside it. */
export function DeletableRow({ onDelete, ...rowProps }: DeletableRowProps): ReactElement {
  return (
    <Card style={styles.card}>
      <Column fill>
        <ListRow {...rowProps} />
      </Column>
      <IconButton
        icon="close"
        color="muted"
        label={`Delete ${rowProps.title}`}
        onPress={onDelete}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    paddingRight: SPACING.xs,
  },
});
