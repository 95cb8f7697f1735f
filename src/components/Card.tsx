import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS, SPACING } from '../theme/tokens';
import { createStylesHook } from '../theme/useTheme';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** Makes the whole card one button, so it must then hold no other control. */
  onPress?: () => void;
}

export function Card({ onPress, style, ...viewProps }: CardProps): ReactElement {
  const cardStyle = [useStyles().card, style];
  if (!onPress) return <View {...viewProps} style={cardStyle} />;
  return <Touchable {...viewProps} onPress={onPress} style={cardStyle} />;
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createStylesHook((theme) => ({
  card: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderWidth: 1,
    borderColor: theme.border,
    borderRadius: RADIUS.card,
    backgroundColor: theme.card,
  },
  divider: { height: 1, backgroundColor: theme.border },
}));
