import { getPortMarkers } from '@fairlead/domain/routes/rotation';
import type { Route } from '@fairlead/domain/routes/routeEndpoints';
import type { ReactElement } from 'react';
import { InteractiveMap } from '../../components/InteractiveMap';
import { SectionTitle } from '../../components/SectionTitle';
import { RotationCard } from './RotationCard';
import { RouteOverview } from './RouteOverview';
import { TransitCard } from './TransitCard';
import { usePortPair, type PortCodes } from './usePortPair';

interface RouteDetailsProps {
  route: Route;
  onOpenSchedule: (codes: PortCodes) => void;
}

export function RouteDetails({ route, onOpenSchedule }: RouteDetailsProps): ReactElement {
  const { name, ports, path } = route;
  const portPair = usePortPair(ports);
  return (
    <>
      <RouteOverview route={route} />
      <SectionTitle title="Transit time" />
      <TransitCard ports={ports} portPair={portPair} onOpenSchedule={onOpenSchedule} />
      <SectionTitle title="Port rotation" />
      <RotationCard ports={ports} transit={portPair.transit} />
      <InteractiveMap
        label={`Interactive map of ${name}`}
        markers={getPortMarkers(ports)}
        path={path}
      />
    </>
  );
}
