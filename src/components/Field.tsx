import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { createStylesHook } from '../theme/useTheme';
import { Column } from './Layout';
import { Text } from './Text';

interface FieldProps {
  label?: string;
  error?: string;
  children: ReactNode;
}

/** A control with its label above and its error below. */
export function Field({ label, error, children }: FieldProps): ReactElement {
  // iOS has no live regions.
  useEffect(() => {
    if (error !== undefined && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(error);
    }
  }, [error]);

  return (
    <Column gap="xs">
      {label !== undefined && (
        <Text aria-hidden variant="detail" color="muted">
          {label}
        </Text>
      )}
      {children}
      {error !== undefined && (
        <Text role="alert" aria-live="polite" variant="detail" color="bad">
          {error}
        </Text>
      )}
    </Column>
  );
}

export function useFieldBoxStyle(
  error: string | undefined,
  isFocused = false,
): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [styles.box, isFocused && styles.focused, error !== undefined && styles.invalid];
}

const useStyles = createStylesHook((theme) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET_SIZE + 2,
    borderWidth: 1,
    borderColor: theme.border,
    borderRadius: RADIUS.control,
    backgroundColor: theme.field,
    paddingHorizontal: SPACING.md,
    gap: SPACING.sm,
  },
  focused: {
    borderColor: theme.progress,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: theme.progress,
  },
  invalid: { borderColor: theme.tones.bad.text, outlineColor: theme.tones.bad.text },
}));
