import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MAX_SCALE = 5;
const SWIPE_DISTANCE = 60;

interface ZoomablePhotoProps {
  label: string;
  uri: string | undefined;
  /** Shown until `uri` loads, which offline it does not. */
  thumbnailUri: string | undefined;
  /** Called with 1 for a swipe to the next photo and -1 for one to the previous photo. */
  onSwipe: (step: number) => void;
}

export function ZoomablePhoto({ label, uri, thumbnailUri, onSwipe }: ZoomablePhotoProps) {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  function centreIfUnzoomed(): void {
    if (scale.get() > 1) return;
    offsetX.set(withTiming(0));
    offsetY.set(withTiming(0));
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(centreIfUnzoomed);
  const pan = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(offsetX.get() + changeX);
      if (scale.get() > 1) offsetY.set(offsetY.get() + changeY);
    })
    .onEnd(({ translationX }) => {
      centreIfUnzoomed();
      if (scale.get() === 1 && Math.abs(translationX) > SWIPE_DISTANCE)
        onSwipe(-Math.sign(translationX));
    });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
      <View collapsable={false} className="flex-1 overflow-hidden">
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <Image
            accessible
            accessibilityLabel={label}
            source={uri}
            placeholder={thumbnailUri && { uri: thumbnailUri }}
            contentFit="contain"
            placeholderContentFit="contain"
            // A disk cache would outlive signing out.
            cachePolicy="memory"
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
