import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';

const PROGRESS_HEIGHT = 3;

interface PortalHeaderProps {
  pageUrl: string;
  progress?: number;
  canGoBack: boolean;
  onBack: () => void;
  onClose: () => void;
}

export function PortalHeader({
  pageUrl,
  progress,
  canGoBack,
  onBack,
  onClose,
}: PortalHeaderProps): ReactElement {
  const styles = useStyles();
  const { host, protocol } = new URL(pageUrl);
  return (
    <View style={styles.header}>
      <Row style={styles.controls}>
        <IconButton
          icon="chevron-back"
          label="Previous page"
          disabled={!canGoBack}
          onPress={onBack}
        />
        <Row fill gap="xs" style={styles.address}>
          {protocol === 'https:' && <Icon name="lock-closed" size={14} color="muted" />}
          {/* The end of a host name identifies its owner, so the start is what gets cut. */}
          <Text weight="semibold" numberOfLines={1} ellipsizeMode="head" style={styles.host}>
            {host}
          </Text>
        </Row>
        <IconButton icon="close" label="Close portal" onPress={onClose} />
      </Row>
      {progress !== undefined && (
        <View
          accessible
          role="progressbar"
          aria-label="Loading the portal"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(progress * 100)}
          style={[styles.progress, { width: `${progress * 100}%` }]}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((theme) => ({
  header: { borderBottomWidth: 1, borderBottomColor: theme.border },
  controls: { padding: SPACING.xs },
  address: { justifyContent: 'center' },
  host: { flexShrink: 1 },
  progress: {
    position: 'absolute',
    bottom: 0,
    minWidth: SPACING.xl,
    height: PROGRESS_HEIGHT,
    backgroundColor: theme.progress,
  },
}));
