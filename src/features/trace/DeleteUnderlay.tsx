import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';

/** The horizontal distance, in points, beyond which releasing a swipe deletes the row. */
export const DELETE_THRESHOLD = 96;

export interface SwipeToDeleteProps {
  onDelete: () => void;
  children: ReactNode;
}

/** The background that a swipe reveals. */
export function DeleteUnderlay(): ReactElement {
  return (
    <View style={useStyles().underlay}>
      <Icon name="trash-outline" color="bad" />
    </View>
  );
}

const useStyles = createStylesHook((theme) => ({
  underlay: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    // Keeps the tint from showing through the anti-aliased corners of the row.
    margin: 1,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADIUS.card,
    backgroundColor: theme.tones.bad.tint,
  },
}));
