import './theme/global.css';

import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/common/ErrorBoundary';
import { FailureScreen } from './components/layout/FailureScreen';
import { RuntimeProvider } from './contexts/runtimeContexts';
import { ToastProvider } from './contexts/ToastProvider';
import { useStartup } from './hooks/useStartup';
import { AppNavigator } from './navigation/AppNavigator';
import type { Services } from './services/services';
import { FONT_ASSETS } from './theme/fontAssets';

export function App({ services }: { services: Services }) {
  const [hasFonts, fontError] = useFonts(FONT_ASSETS);
  const { runtime, retryStartup } = useStartup(services);
  const isLoading = runtime === 'loading' || (!hasFonts && !fontError);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="auto" />
          <ToastProvider>
            {runtime === 'failed' ? (
              <FailureScreen
                title="Doorsill couldn't open its data"
                detail="Nothing was deleted. Check that your phone has free space and that the app is up to date."
                actionLabel="Try again"
                onAction={retryStartup}
              />
            ) : (
              <RuntimeProvider value={runtime}>
                <ErrorBoundary>
                  <AppNavigator />
                </ErrorBoundary>
              </RuntimeProvider>
            )}
          </ToastProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
