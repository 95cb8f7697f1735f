import { useEffect, useEffectEvent } from 'react';
import { subscribeToForeground } from '../utils/appState';
import { useServices } from './hooks';

/** Calls `refresh` on mount, when `key` changes, on return to the foreground and on reconnection. */
export function useAutoRefresh(key: string, refresh: () => Promise<unknown>): void {
  const { network } = useServices();
  const handleRefresh = useEffectEvent(() => void refresh());

  useEffect(() => {
    handleRefresh();
    const unsubscribeFromForeground = subscribeToForeground(() => handleRefresh());
    const unsubscribeFromNetwork = network.onReconnect(() => handleRefresh());
    return () => {
      unsubscribeFromForeground();
      unsubscribeFromNetwork();
    };
  }, [key, network]);
}
