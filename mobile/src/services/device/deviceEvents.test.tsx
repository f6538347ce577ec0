import { EventEmitter } from 'node:events';

import NetInfo from '@react-native-community/netinfo';
import { AppState, BackHandler } from 'react-native';

import { createDeviceEvents } from './deviceEvents';

let emitter, deviceEvents, listener;

beforeEach(() => {
  jest.clearAllMocks();
  emitter = new EventEmitter();
  NetInfo.addEventListener.mockImplementation((handler) => {
    emitter.on('network', handler);
    return () => emitter.off('network', handler);
  });
  AppState.addEventListener.mockImplementation((_eventName, handler) => {
    emitter.on('appState', handler);
    return { remove: () => emitter.off('appState', handler) };
  });
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((eventName, handler) => {
    emitter.on(eventName, handler);
    return { remove: () => emitter.off(eventName, handler) };
  });
  deviceEvents = createDeviceEvents('https://api.example.com');
  listener = jest.fn();
});

it('points the reachability probe at the API', () => {
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://api.example.com/health' })
  );
});

it.each(['addConnectivityListener', 'addForegroundListener', 'addBackButtonListener'])(
  'removes every subscription of %s',
  (methodName) => {
    const removeListener = deviceEvents[methodName](listener);

    removeListener();

    expect(emitter.eventNames()).toEqual([]);
  }
);

describe('addConnectivityListener', () => {
  it.each([
    [{ isConnected: true, isInternetReachable: null }, true],
    [{ isConnected: null, isInternetReachable: null }, true],
    [{ isConnected: false, isInternetReachable: false }, false],
  ])('reports %j as %s', (state, expectedIsConnected) => {
    deviceEvents.addConnectivityListener(listener);

    emitter.emit('network', state);

    expect(listener).toHaveBeenCalledWith(expectedIsConnected);
  });

  it('reports only changes', () => {
    deviceEvents.addConnectivityListener(listener);

    [true, true, false, false, true].forEach((isConnected) =>
      emitter.emit('network', { isConnected })
    );

    expect(listener.mock.calls).toEqual([[true], [false], [true]]);
  });

  it('refreshes the state when the app returns to the foreground', () => {
    deviceEvents.addConnectivityListener(listener);

    emitter.emit('appState', 'active');

    expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
  });
});

describe('addForegroundListener', () => {
  it('calls the listener only when the app becomes active', () => {
    deviceEvents.addForegroundListener(listener);

    ['inactive', 'background', 'active'].forEach((state) => emitter.emit('appState', state));

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('addBackButtonListener', () => {
  it('calls the listener instead of the default action', () => {
    deviceEvents.addBackButtonListener(listener);
    const [handleBackPress] = emitter.listeners('hardwareBackPress');

    const isHandled = handleBackPress();

    expect(listener).toHaveBeenCalledTimes(1);
    expect(isHandled).toBe(true);
  });
});
