import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { createStylesHook, type ForegroundColor } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'tinted' | 'neutral' | 'danger' | 'link';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isBusy?: boolean;
  disabled?: boolean;
  /** Takes half of a wrapping `Row`, or a whole line when a label needs more than half. */
  fill?: boolean;
  'aria-label'?: string;
}

const LABEL_COLORS: Record<ButtonVariant, ForegroundColor> = {
  primary: 'onAccent',
  tinted: 'accent',
  neutral: 'text',
  danger: 'bad',
  link: 'accent',
};

export function Button({
  label,
  variant = 'primary',
  icon,
  isBusy,
  disabled,
  fill,
  ...touchableProps
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  const button = (
    <Touchable
      aria-label={label}
      {...touchableProps}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, styles[variant], fill && styles.compact]}
    >
      {isBusy ? <Spinner color={color} /> : icon && <Icon name={icon} size={18} color={color} />}
      <Text weight="semibold" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
  return fill ? <View style={styles.halfRow}>{button}</View> : button;
}

const useStyles = createStylesHook((theme) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  // Yoga has no calc(), so the negative margins subtract the row's gap from the two halves.
  // At exactly 50%, a rounding error could wrap the row.
  halfRow: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '49.99%',
    marginHorizontal: -SPACING.sm / 4,
    paddingHorizontal: SPACING.sm / 4,
  },
  compact: { paddingHorizontal: SPACING.sm },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: theme.accent },
  tinted: { backgroundColor: theme.tones.accent.tint },
  neutral: { backgroundColor: theme.field },
  danger: { backgroundColor: theme.tones.bad.tint },
  link: { paddingHorizontal: SPACING.xs, minWidth: TOUCH_TARGET_SIZE },
}));
