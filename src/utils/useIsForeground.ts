import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(handleChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', handleChange);
  return () => subscription.remove();
}

/** Stays true in the iOS state "inactive", in which the app is visible behind a system prompt. */
export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== 'background');
}
