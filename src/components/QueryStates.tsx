import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ApiError } from '../services/apiClient';
import { getApiErrorMessage } from '../services/apiErrorMessage';
import type { QueryResult } from '../store/useQuery';
import { useDateFormatter } from '../utils/dateFormat';
import { Button } from './Button';
import { EmptyState, LoadingState } from './EmptyState';
import type { IconName } from './Icon';
import { Notice } from './Notice';
import { Text } from './Text';

interface QueryStateProps {
  query: QueryResult;
  notFoundMessage?: string;
}

const ERROR_ICONS: Partial<Record<ApiError['kind'], IconName>> = {
  offline: 'cloud-offline-outline',
  unreachable: 'cloud-offline-outline',
  timeout: 'time-outline',
  notFound: 'search-outline',
};

function describeError(
  error: ApiError,
  notFoundMessage?: string,
): { icon: IconName; message: string } {
  return {
    icon: ERROR_ICONS[error.kind] ?? 'alert-circle-outline',
    message: (error.kind === 'notFound' && notFoundMessage) || getApiErrorMessage(error),
  };
}

/** Stands in for data that has not arrived: loading, or the failure with Retry. */
export function QueryFallback({ query, notFoundMessage }: QueryStateProps): ReactElement {
  const { error, isFetching, refresh } = query;
  if (!error || isFetching) return <LoadingState />;
  const canRetry = error.kind !== 'notFound' && error.kind !== 'rejected';
  return (
    <EmptyState {...describeError(error, notFoundMessage)}>
      {canRetry && <Button variant="tinted" icon="refresh" label="Retry" onPress={refresh} />}
    </EmptyState>
  );
}

/** Goes above stored data. After a failed refresh it says why, and how old the data is. */
export function StaleDataNotice({ query, notFoundMessage }: QueryStateProps): ReactElement | null {
  const { formatDeviceTime } = useDateFormatter();
  const { error, fetchedAt, isFetching, refresh } = query;
  if (!error || !fetchedAt) return null;
  const { icon, message } = describeError(error, notFoundMessage);
  return (
    <Notice
      role="status"
      tone="warning"
      icon={icon}
      message={`${message} Last updated ${formatDeviceTime(fetchedAt)}`}
      action={{ label: isFetching ? 'Retrying…' : 'Retry', onPress: () => void refresh() }}
    />
  );
}

/** Goes below stored data. It gives way to `StaleDataNotice`, which carries the same time. */
export function LastUpdated({ query }: QueryStateProps): ReactElement | null {
  const { formatDeviceTime } = useDateFormatter();
  if (query.error || !query.fetchedAt) return null;
  return (
    <Text variant="caption" color="muted" style={styles.lastUpdated}>
      Last updated {formatDeviceTime(query.fetchedAt)}
    </Text>
  );
}

const styles = StyleSheet.create({ lastUpdated: { textAlign: 'center' } });
