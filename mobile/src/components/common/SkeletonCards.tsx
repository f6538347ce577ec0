import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Card } from './Card';

const PULSE_DURATION_MS = 800;

export function SkeletonCards({ count, label }: { count: number; label: string }) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View style={pulseStyle}>
      <View accessible role="progressbar" aria-label={label} className="gap-3">
        {Array.from({ length: count }, (_, index) => (
          <Card key={index}>
            <View className="h-4 w-1/2 rounded-full bg-neutral-soft" />
            <View className="h-3 w-3/4 rounded-full bg-neutral-soft" />
          </Card>
        ))}
      </View>
    </Animated.View>
  );
}
