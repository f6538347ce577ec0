import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Message } from '../../services/errorMessages';
import { Icon } from './Icon';
import { Text } from './Text';

export interface ToastContent extends Message {
  tone?: 'success' | 'danger';
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 20,
    right: 20,
    alignItems: 'center',
    pointerEvents: 'none',
  },
});

/** Shown at the top, where the keyboard cannot cover it. Taps pass through it. */
export function Toast({ title, detail, tone = 'success' }: ToastContent) {
  const top = useSafeAreaInsets().top + 8;
  return (
    <Animated.View entering={FadeInUp} exiting={FadeOutUp} style={[styles.container, { top }]}>
      <View className="max-w-full flex-row items-center gap-3 rounded-card bg-foreground px-4 py-3">
        <Icon
          name={tone === 'success' ? 'checkmark-circle' : 'alert-circle'}
          size={22}
          color={`${tone}-soft`}
        />
        <View className="shrink">
          <Text weight="semibold" color="background">
            {title}
          </Text>
          {!!detail && (
            <Text variant="caption" color="background">
              {detail}
            </Text>
          )}
        </View>
      </View>
    </Animated.View>
  );
}
