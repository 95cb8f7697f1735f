import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/colors';
import { RADIUS, SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Text } from './Text';

export function Pill({ label, tone = 'accent' }: { label: string; tone?: Tone }): ReactElement {
  return (
    <View style={[styles.pill, { backgroundColor: useTheme().tones[tone].tint }]}>
      <Text variant="caption" weight="semibold" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sheet,
  },
});
