import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '../theme/tokens';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the space that its siblings leave. */
  fill?: boolean;
}

interface RowProps extends LayoutProps {
  wrap?: boolean;
  /** Pushes the first and last child to opposite ends. */
  spread?: boolean;
}

export function Column({ gap, fill, style, ...viewProps }: LayoutProps): ReactElement {
  return <View {...viewProps} style={[gap && { gap: SPACING[gap] }, fill && styles.fill, style]} />;
}

export function Row({ gap = 'sm', wrap, spread, style, ...layoutProps }: RowProps): ReactElement {
  const rowStyle = [styles.row, wrap && styles.wrap, spread && styles.spread, style];
  return <Column {...layoutProps} gap={gap} style={rowStyle} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
