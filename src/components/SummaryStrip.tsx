import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../theme/tokens';
import { useIsLargeText } from '../theme/useFontScale';
import { createStylesHook, type ForegroundColor } from '../theme/useTheme';
import { Card } from './Card';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SummaryItem {
  label: string;
  count: number;
  color?: ForegroundColor;
  isSelected: boolean;
  onPress: () => void;
}

/** Counts that also filter the list below them. */
export function SummaryStrip({ items }: { items: SummaryItem[] }): ReactElement {
  const styles = useStyles();
  const isStacked = useIsLargeText();
  return (
    <Card style={[styles.strip, isStacked && styles.stackedStrip]}>
      {items.map(({ label, count, color, isSelected, onPress }, index) => (
        <Fragment key={label}>
          {index > 0 && !isStacked && <View style={styles.separator} />}
          <Touchable
            role="checkbox"
            aria-label={`${count} ${label}`}
            aria-checked={isSelected}
            onPress={onPress}
            style={[
              styles.item,
              isStacked ? styles.stackedItem : styles.columnItem,
              isSelected && styles.selectedItem,
            ]}
          >
            <Text variant="display" color={color}>
              {count}
            </Text>
            <Text variant="caption" color={isSelected ? 'accent' : 'muted'} style={styles.label}>
              {label}
            </Text>
          </Touchable>
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook((theme) => ({
  strip: { flexDirection: 'row', gap: 2, padding: SPACING.xs },
  stackedStrip: { flexDirection: 'column' },
  item: {
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  columnItem: { flex: 1 },
  stackedItem: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.md },
  selectedItem: { backgroundColor: theme.tones.accent.tint },
  separator: { width: 1, marginVertical: SPACING.sm, backgroundColor: theme.border },
  label: { flexShrink: 1, maxWidth: '100%', textAlign: 'center' },
}));
