import type { Route } from '@fairlead/domain/routes/routeEndpoints';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useIsLargeText } from '../../theme/useFontScale';
import { createStylesHook } from '../../theme/useTheme';

interface RouteHeadingProps {
  route: Route;
  trailing?: ReactNode;
}

export function RouteHeading({ route, trailing }: RouteHeadingProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Row gap="md" wrap={isLargeText}>
      <View style={styles.badge}>
        <Text weight="semibold" color="accent">
          {route.id}
        </Text>
      </View>
      <Column fill style={isLargeText && styles.fullWidth}>
        <Text variant="heading">{route.name}</Text>
        <Text variant="detail" color="muted">
          {route.tradeArea}
        </Text>
      </Column>
      {!isLargeText && trailing}
    </Row>
  );
}

const useStyles = createStylesHook((theme) => ({
  fullWidth: { minWidth: '100%' },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 48,
    maxWidth: '100%',
    minHeight: 40,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: theme.tones.accent.tint,
  },
}));
