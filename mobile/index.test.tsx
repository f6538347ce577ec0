import './index';

import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-constants', () => ({
  expoConfig: { extra: { apiUrl: 'https://api.example.com' } },
}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-splash-screen');
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

// Real timers would run the navigator's animations outside act().
jest.useFakeTimers();

describe('the production entry', () => {
  it('keeps the splash screen visible', () => {
    expect(preventAutoHideAsync).toHaveBeenCalled();
  });

  it('registers a root component that opens on Sign in', async () => {
    const [RootComponent] = registerRootComponent.mock.lastCall;

    render(<RootComponent />);

    expect(await screen.findByText('Sign in or sign up')).toBeOnTheScreen();
  });
});
