import type { Route } from '@fairlead/domain/routes/routeEndpoints';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Column } from '../../components/Layout';
import { SPACING } from '../../theme/tokens';
import { RouteFacts } from './RouteFacts';
import { RouteHeading } from './RouteHeading';
import { RouteImage } from './RouteImage';

export function RouteOverview({ route }: { route: Route }): ReactElement {
  return (
    <Card style={styles.card}>
      {route.imageUrls && <RouteImage label={`Map of ${route.name}`} imageUrls={route.imageUrls} />}
      <Column gap="md" style={styles.summary}>
        <RouteHeading route={route} />
        <RouteFacts route={route} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  summary: { padding: SPACING.lg },
});
