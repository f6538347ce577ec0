import NetInfo from '@react-native-community/netinfo';
import { AppState, BackHandler } from 'react-native';

import type { DeviceEvents } from './types';

function addForegroundListener(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

function addConnectivityListener(listener: (isConnected: boolean) => void): () => void {
  let wasConnected: boolean | undefined;
  const removeNetInfoListener = NetInfo.addEventListener((state) => {
    // Null means unknown, which must not stop the app from trying a request.
    const isConnected = state.isConnected !== false;
    if (isConnected === wasConnected) return;
    wasConnected = isConnected;
    listener(isConnected);
  });
  // iOS reports no change that happened while the app was in the background.
  const removeForegroundListener = addForegroundListener(() => void NetInfo.refresh());
  return () => {
    removeNetInfoListener();
    removeForegroundListener();
  };
}

function addBackButtonListener(listener: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    // True stops the event before it reaches the navigator's earlier subscription.
    return true;
  });
  return () => subscription.remove();
}

export function createDeviceEvents(apiUrl: string): DeviceEvents {
  // By default NetInfo's reachability probe calls a third party.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: (response) => Promise.resolve(response.ok),
  });
  return { addConnectivityListener, addForegroundListener, addBackButtonListener };
}
