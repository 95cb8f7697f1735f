import type { Route } from '@fairlead/domain/routes/routeEndpoints';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';

interface RouteHeadingProps {
  route: Route;
  trailing?: ReactNode;
}

export function RouteHeading({ route, trailing }: RouteHeadingProps): ReactElement {
  return (
    <Row gap="md">
      <View style={useStyles().badge}>
        <Text weight="semibold" color="accent">
          {route.id}
        </Text>
      </View>
      <Column fill>
        <Text variant="heading">{route.name}</Text>
        <Text variant="detail" color="muted">
          {route.tradeArea}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
}

const useStyles = createStylesHook((theme) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 48,
    maxWidth: '35%',
    minHeight: 40,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: theme.tones.accent.tint,
  },
}));
