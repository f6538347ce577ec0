import { createStore } from 'zustand/vanilla';

interface ConnectivityState {
  /** What the operating system reports. */
  isConnected: boolean;
  /** Whether the latest request received no response from the API. */
  hasNetworkError: boolean;
}

export function createConnectivityStore() {
  return createStore<ConnectivityState>(() => ({ isConnected: true, hasNetworkError: false }));
}

export type ConnectivityStore = ReturnType<typeof createConnectivityStore>;

export function selectIsOffline({ isConnected, hasNetworkError }: ConnectivityState): boolean {
  return !isConnected || hasNetworkError;
}
