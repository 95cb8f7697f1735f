import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { useIsLargeText } from '../theme/useFontScale';
import type { ForegroundColor } from '../theme/useTheme';
import { Text } from './Text';

/** Enough for a date and time in any format. */
const MAX_SINGLE_LINE_LENGTH = 24;

interface ValueRowProps {
  label: string;
  value: string;
  color?: ForegroundColor;
}

/** A long value wraps beside its label. Any other that does not fit moves to the next line. */
export function ValueRow({ label, value, color }: ValueRowProps): ReactElement {
  const wrapsBesideLabel = !useIsLargeText() && value.length > MAX_SINGLE_LINE_LENGTH;
  return (
    <View style={styles.row}>
      <Text variant="detail" color="muted" style={styles.label}>
        {label}
      </Text>
      <Text
        variant="detail"
        weight="medium"
        color={color}
        style={[styles.value, wrapsBesideLabel && styles.wrappingValue]}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
  wrappingValue: { flexBasis: '60%' },
});
