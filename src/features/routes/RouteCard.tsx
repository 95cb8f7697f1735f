import { getDistinctPorts } from '@fairlead/domain/routes/rotation';
import type { Route } from '@fairlead/domain/routes/routeEndpoints';
import { Fragment, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { RouteFacts } from './RouteFacts';
import { RouteHeading } from './RouteHeading';
import { matchesPort } from './routeSearch';

interface RouteCardProps {
  route: Route;
  /** The ports that match it are highlighted. */
  searchText: string;
  onPress: () => void;
}

function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}

export function RouteCard({ route, searchText, onPress }: RouteCardProps): ReactElement {
  const isSearching = searchText.trim() !== '';
  return (
    <Card onPress={onPress}>
      <RouteHeading
        route={route}
        trailing={<Icon name="chevron-forward" size={18} color="muted" />}
      />
      <Text variant="detail" color="muted">
        {getDistinctPorts(route.ports).map((port, index) => (
          <Fragment key={port.locode}>
            {index > 0 && '\u00a0· '}
            {isSearching && matchesPort(port, searchText) ? (
              <Text variant="detail" weight="semibold" color="accent">
                {preventLineBreaks(port.name)}
              </Text>
            ) : (
              preventLineBreaks(port.name)
            )}
          </Fragment>
        ))}
      </Text>
      <RouteFacts route={route} />
    </Card>
  );
}
