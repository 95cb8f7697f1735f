import { getDistinctPorts } from '@fairlead/domain/routes/rotation';
import type { Route } from '@fairlead/domain/routes/routeEndpoints';
import type { ReactElement } from 'react';
import { Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { formatCount } from '../../utils/numberFormat';
import { formatDuration } from './routeText';

export function RouteFacts({ route }: { route: Route }): ReactElement {
  return (
    <Row wrap>
      <Pill tone="neutral" label={formatDuration(route)} />
      <Pill tone="neutral" label={formatCount(getDistinctPorts(route.ports).length, 'port')} />
    </Row>
  );
}
