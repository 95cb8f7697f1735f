import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useForegroundColor, type ForegroundColor } from '../theme/useTheme';

export function Spinner({ color = 'accent' }: { color?: ForegroundColor }): ReactElement {
  return <ActivityIndicator aria-label="Loading" color={useForegroundColor(color)} />;
}
