import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { THEMES } from '../theme/colors';
import { MAX_CONTENT_WIDTH, SPACING } from '../theme/tokens';
import { createStylesHook, ThemeContext, useTheme } from '../theme/useTheme';
import type { ToastAction } from '../utils/toast';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

/** Clear of the header and the tab bar, so that their buttons stay in reach. */
const EDGE_OFFSET = 80;

type ToastMessageProps = ToastConfigParams<{ action?: ToastAction }>;

function ToastMessage({
  type,
  text1,
  isVisible,
  hide,
  props: { action },
}: ToastMessageProps): ReactElement | null {
  const styles = useStyles();
  if (!isVisible) return null;
  const isError = type === 'error';
  return (
    <Card role="alert" style={styles.toast}>
      <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} color={isError ? 'bad' : 'good'} />
      <Text weight="medium" style={styles.message}>
        {text1}
      </Text>
      {action && (
        <Button
          variant="link"
          label={action.label}
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </Card>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: (toast) => <ToastMessage {...toast} />,
  error: (toast) => <ToastMessage {...toast} />,
};

/** Toasts use the opposite theme, so that they stand out from the cards under them. */
export function ToastHost({ position }: { position: 'top' | 'bottom' }): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const inverseTheme = useTheme().scheme === 'dark' ? THEMES.light : THEMES.dark;
  return (
    <ThemeContext value={inverseTheme}>
      <Toast
        config={TOAST_CONFIG}
        position={position}
        topOffset={top + EDGE_OFFSET}
        bottomOffset={bottom + EDGE_OFFSET}
      />
    </ThemeContext>
  );
}

const useStyles = createStylesHook((theme) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: MAX_CONTENT_WIDTH,
    marginHorizontal: SPACING.lg,
    paddingVertical: 0,
    boxShadow: `0 8px 24px -8px ${theme.backdrop}`,
  },
  message: { flexShrink: 1, paddingVertical: SPACING.md },
}));
