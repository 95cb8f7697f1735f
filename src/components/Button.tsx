import type { ReactElement } from 'react';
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
  /** Shares a wrapping `Row` equally with the other buttons in it. */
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
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, styles[variant], fill && styles.fill]}
    >
      {isBusy ? <Spinner color={color} /> : icon && <Icon name={icon} size={18} color={color} />}
      <Text weight="semibold" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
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
  fill: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: theme.accent },
  tinted: { backgroundColor: theme.tones.accent.tint },
  neutral: { backgroundColor: theme.field },
  danger: { backgroundColor: theme.tones.bad.tint },
  link: { paddingHorizontal: SPACING.xs, minWidth: TOUCH_TARGET_SIZE },
}));
