import { localDateSchema } from '@fairlead/domain/common/primitives';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { getApiErrorMessage } from '../../services/apiErrorMessage';
import { usePlaceByCode } from '../places/usePlaceByCode';
import type { PrefillValues } from './useQuoteEditor';

/** Location codes and a date. They can come from a link. */
export interface PrefillParams {
  from?: string;
  to?: string;
  readyDate?: string;
}

interface PrefillLoaderProps {
  params: PrefillParams;
  onLoad: (values: PrefillValues) => void;
}

/** Resolves `params` to form values. It renders only when the locations could not be fetched. */
export function PrefillLoader({ params, onLoad }: PrefillLoaderProps): ReactElement | null {
  const { from, to, readyDate } = params;
  const origin = usePlaceByCode(from);
  const destination = usePlaceByCode(to);
  const pendingQueries = [...(from ? [origin] : []), ...(to ? [destination] : [])].filter(
    ({ data, error }) => !data && error?.kind !== 'notFound',
  );
  const isResolved = pendingQueries.length === 0;

  // An unknown code empties its field, so the form cannot keep half of the previous route.
  const handleResolved = useEffectEvent(() =>
    onLoad({
      origin: from ? (origin.data ?? null) : undefined,
      destination: to ? (destination.data ?? null) : undefined,
      readyDate: localDateSchema.safeParse(readyDate).data,
    }),
  );
  useEffect(() => {
    if (isResolved && (from || to || readyDate)) handleResolved();
  }, [isResolved, from, to, readyDate]);

  const error = pendingQueries.find((query) => query.error)?.error;
  if (!error) return null;
  return (
    <Notice
      role="alert"
      tone="warning"
      icon="cloud-offline-outline"
      message={`The route could not be filled in. ${getApiErrorMessage(error)}`}
      action={{
        label: 'Retry',
        onPress: () => pendingQueries.forEach((query) => void query.refresh()),
      }}
    />
  );
}
