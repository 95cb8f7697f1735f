import type { ReactElement } from 'react';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { IconButton } from '../components/IconButton';
import { ScrollPage } from '../components/Page';
import { LastUpdated, QueryFallback, StaleDataNotice } from '../components/QueryStates';
import { OfficeDetails } from '../features/offices/OfficeDetails';
import { formatOfficeSummary } from '../features/offices/officeText';
import { useOffices } from '../features/offices/useOffices';
import { useSharing } from '../store/useSharing';
import { Screen } from './navigation/Screen';
import type { ScreenProps } from './navigation/screenParams';
import { useOpenScreen } from './navigation/useOpenScreen';

export default function OfficeDetailScreen({ route }: ScreenProps<'OfficeDetail'>): ReactElement {
  const { officeId, reference } = route.params;
  const openScreen = useOpenScreen();
  const { shareText } = useSharing();
  const query = useOffices();
  const office = query.data?.find(({ id }) => id === officeId);

  if (!office) {
    const isUnlisted = query.data !== undefined && !query.isFetching && !query.error;
    return (
      <Screen title="Office">
        {isUnlisted ? (
          <EmptyState icon="business-outline" message="This office is no longer listed.">
            <Button
              variant="tinted"
              label="See all offices"
              onPress={() => openScreen('Offices')}
            />
          </EmptyState>
        ) : (
          <QueryFallback query={query} />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      title="Office"
      actions={
        <IconButton
          icon="share-outline"
          label="Share"
          onPress={() => shareText(formatOfficeSummary(office), `/offices/${office.id}`)}
        />
      }
    >
      <ScrollPage onRefresh={query.refresh}>
        <StaleDataNotice query={query} />
        <OfficeDetails office={office} reference={reference} />
        <LastUpdated query={query} />
      </ScrollPage>
    </Screen>
  );
}
