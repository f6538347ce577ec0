import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import { useEffect, useEffectEvent } from 'react';

import type { StackRoutes } from '../navigation/routes';

/**
 * Calls `callback` once, when the screen's opening transition ends. A field that is focused
 * earlier is measured off screen, and the keyboard can then cover it.
 */
export function useAfterOpening(callback: () => void): void {
  const navigation = useNavigation<StackNavigationProp<StackRoutes>>();
  const onOpened = useEffectEvent(callback);

  useEffect(() => {
    const removeListener = navigation.addListener('transitionEnd', ({ data }) => {
      removeListener();
      if (!data.closing) onOpened();
    });
    return removeListener;
  }, [navigation]);
}
