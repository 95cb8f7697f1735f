import { AppState } from 'react-native';

/** Returns the function that unsubscribes. */
export function subscribeToForeground(handleForeground: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') handleForeground();
  });
  return () => subscription.remove();
}
