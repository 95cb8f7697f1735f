import type { ReactElement } from 'react';
import { IconButton } from '../components/IconButton';
import { ScrollPage } from '../components/Page';
import { LastUpdated, QueryFallback, StaleDataNotice } from '../components/QueryStates';
import { RouteDetails } from '../features/routes/RouteDetails';
import { formatRouteSummary } from '../features/routes/routeText';
import { useRouteById } from '../features/routes/useRoutes';
import { useSharing } from '../store/useSharing';
import { Screen } from './navigation/Screen';
import type { ScreenProps } from './navigation/screenParams';
import { useOpenScreen } from './navigation/useOpenScreen';

const NOT_FOUND_MESSAGE = 'This service was not found. Go back to see all services.';

export default function RouteDetailScreen({
  route: { params },
}: ScreenProps<'RouteDetail'>): ReactElement {
  const openScreen = useOpenScreen();
  const { shareText } = useSharing();
  const query = useRouteById(params.routeId);
  const route = query.data;
  if (!route) {
    return (
      <Screen title="Service">
        <QueryFallback query={query} notFoundMessage={NOT_FOUND_MESSAGE} />
      </Screen>
    );
  }

  const shareRoute = (): Promise<void> =>
    shareText(formatRouteSummary(route), `/services/${encodeURIComponent(route.id)}`);
  return (
    <Screen
      title={`Service ${route.id}`}
      actions={<IconButton icon="share-outline" label="Share" onPress={shareRoute} />}
    >
      <ScrollPage key={route.id} onRefresh={query.refresh}>
        <StaleDataNotice query={query} />
        <RouteDetails
          route={route}
          onOpenSchedule={(codes) => openScreen('ScheduleResults', codes)}
        />
        <LastUpdated query={query} />
      </ScrollPage>
    </Screen>
  );
}
