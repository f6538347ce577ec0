import { NavigationContainer } from '@react-navigation/native';
import { useStore } from 'zustand';

import { SessionProvider, useRuntime } from '../contexts/runtimeContexts';
import { SheetProvider } from '../contexts/SheetProvider';
import { useNavigationTheme } from '../theme/useNavigationTheme';
import { SignedInStack, SignedOutStack } from './StackNavigator';

export function AppNavigator() {
  const session = useStore(useRuntime().auth.authStore, (state) => state.session);
  const theme = useNavigationTheme();
  return (
    // The key unmounts every screen and sheet of a session when the session ends.
    <SessionProvider key={session ? 'signedIn' : 'signedOut'} value={session}>
      <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
        <SheetProvider>{session ? <SignedInStack /> : <SignedOutStack />}</SheetProvider>
      </NavigationContainer>
    </SessionProvider>
  );
}
