import { MINUTE_MS } from '@fairlead/domain/common/calendar';
import { useEffect, useState } from 'react';
import { subscribeToForeground } from './appState';

/** The time in epoch milliseconds, updated each minute and on return to the foreground. */
export function useNow(): number {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const updateNow = (): void => setNowMs(Date.now());
    const timer = setInterval(updateNow, MINUTE_MS);
    const unsubscribeFromForeground = subscribeToForeground(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribeFromForeground();
    };
  }, []);

  return nowMs;
}
