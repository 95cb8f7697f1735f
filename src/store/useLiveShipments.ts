import { useEffect, useEffectEvent } from 'react';
import { useServices } from './hooks';

/** Calls `refresh` with those of `shipmentIds` that changed, or may have while disconnected. */
export function useLiveShipments(
  shipmentIds: string[],
  refresh: (changedIds: string[]) => Promise<unknown>,
): void {
  const { eventStream } = useServices();
  const handleChange = useEffectEvent((changedIds: string[]) => void refresh(changedIds));
  const joinedIds = [...shipmentIds].sort().join(',');

  useEffect(() => {
    if (!joinedIds) return undefined;
    return eventStream.subscribeToShipments({
      shipmentIds: joinedIds.split(','),
      handleChange: (changedIds) => handleChange(changedIds),
    });
  }, [eventStream, joinedIds]);
}
