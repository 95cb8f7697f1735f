import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../theme/tokens';
import { createStylesHook } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  message: string;
  /** What to do next: usually one `Button`. */
  children?: ReactNode;
}

export function EmptyState({ icon, message, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.badge}>
        <Icon name={icon} size={32} color="accent" />
      </View>
      <Text role="status" variant="input" weight="medium" style={styles.message}>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

export function LoadingState(): ReactElement {
  return (
    <View style={useStyles().container}>
      <Spinner />
      <Text aria-hidden color="muted">
        Loading…
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((theme) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  badge: {
    padding: SPACING.lg,
    borderRadius: RADIUS.full,
    backgroundColor: theme.tones.accent.tint,
  },
  message: { maxWidth: 300, textAlign: 'center' },
  actions: { gap: SPACING.sm, minWidth: 160, maxWidth: '100%' },
}));
