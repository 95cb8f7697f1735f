import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';

export interface NetworkMonitor {
  isOnline(): Promise<boolean>;
  isCellular(): Promise<boolean>;
  /** Returns the function that unsubscribes. */
  onReconnect(handleReconnect: () => void): () => void;
}

export function createNetworkMonitor(): NetworkMonitor {
  const reconnectHandlers = new Set<() => void>();
  let wasOffline = false;

  // The platforms also report changes of signal and carrier, which are not reconnections.
  addNetworkStateListener(({ isConnected }) => {
    if (isConnected && wasOffline) {
      reconnectHandlers.forEach((handleReconnect) => handleReconnect());
    }
    wasOffline = !isConnected;
  });

  return {
    async isOnline() {
      const { isConnected = true } = await getNetworkStateAsync();
      if (!isConnected) wasOffline = true;
      return isConnected;
    },
    isCellular: async () => (await getNetworkStateAsync()).type === NetworkStateType.CELLULAR,
    onReconnect(handleReconnect) {
      reconnectHandlers.add(handleReconnect);
      return () => reconnectHandlers.delete(handleReconnect);
    },
  };
}
