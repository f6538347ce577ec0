import { EventEmitter } from 'node:events';

import type { DeviceEvents } from '@doorsill/mobile/src/services/device/types';

export function createTestDeviceEvents() {
  const emitter = new EventEmitter();
  let isConnected = true;

  function addListener(eventName: string, listener: (isConnected: boolean) => void): () => void {
    emitter.on(eventName, listener);
    return () => void emitter.off(eventName, listener);
  }

  const deviceEvents: DeviceEvents = {
    addConnectivityListener(listener) {
      listener(isConnected);
      return addListener('connectivity', listener);
    },
    addForegroundListener: (listener) => addListener('foreground', listener),
    addBackButtonListener: (listener) => addListener('backButton', listener),
  };

  function setConnected(value: boolean): void {
    isConnected = value;
    emitter.emit('connectivity', value);
  }

  return {
    deviceEvents,
    setConnected,
    moveToForeground: () => void emitter.emit('foreground'),
    /** Returns whether the app had a listener for the press. */
    pressBackButton: () => emitter.emit('backButton'),
  };
}
