import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { MAX_CONTENT_WIDTH, SPACING } from '../theme/tokens';
import { createStylesHook } from '../theme/useTheme';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

/** Below the header, so that its buttons stay in reach. */
const TOP_OFFSET = 60;

function ToastMessage({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactElement | null {
  const styles = useStyles();
  if (!isVisible) return null;
  const isError = type === 'error';
  return (
    <Card role="alert" style={styles.toast}>
      <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} color={isError ? 'bad' : 'good'} />
      <Text weight="medium" style={styles.message}>
        {text1}
      </Text>
    </Card>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: (toast) => <ToastMessage {...toast} />,
  error: (toast) => <ToastMessage {...toast} />,
};

export function ToastHost(): ReactElement {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + TOP_OFFSET} />;
}

const useStyles = createStylesHook((theme) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: MAX_CONTENT_WIDTH,
    marginHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    boxShadow: `0 8px 24px -8px ${theme.backdrop}`,
  },
  message: { flexShrink: 1 },
}));
