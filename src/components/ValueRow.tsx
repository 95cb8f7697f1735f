import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import type { ForegroundColor } from '../theme/useTheme';
import { Text } from './Text';

interface ValueRowProps {
  label: string;
  value: string;
  color?: ForegroundColor;
}

/** A value that does not fit beside its label moves to the next line. */
export function ValueRow({ label, value, color }: ValueRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="detail" color="muted" style={styles.label}>
        {label}
      </Text>
      <Text variant="detail" weight="medium" color={color} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
