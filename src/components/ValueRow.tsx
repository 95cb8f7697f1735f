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
  row: { flexDirection: 'row', gap: SPACING.md },
  label: { maxWidth: '55%' },
  value: { flex: 1, textAlign: 'right' },
});
