import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const SWIPE_DISTANCE = 60;
// expo-image decodes a photo at the size of its view, so a larger view keeps detail for zooming.
// `allowDownscaling={false}` would exceed Android's bitmap size limit for a 50-megapixel photo.
const LAYOUT_SCALE = 2;

const styles = StyleSheet.create({
  photo: {
    position: 'absolute',
    width: `${100 * LAYOUT_SCALE}%`,
    height: `${100 * LAYOUT_SCALE}%`,
  },
});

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
      { scale: scale.get() / LAYOUT_SCALE },
    ],
  }));

  function centreIfUnzoomed(): void {
    'worklet';
    if (scale.get() > 1) return;
    offsetX.set(withTiming(0));
    offsetY.set(withTiming(0));
  }

  // The callbacks run on the UI thread. On the JS thread, `get` can miss the preceding `set`.
  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(centreIfUnzoomed);
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(offsetX.get() + changeX);
      if (scale.get() > 1) offsetY.set(offsetY.get() + changeY);
    })
    .onEnd(({ translationX }) => {
      centreIfUnzoomed();
      if (scale.get() === 1 && Math.abs(translationX) > SWIPE_DISTANCE)
        scheduleOnRN(onSwipe, -Math.sign(translationX));
    });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
      <View collapsable={false} className="flex-1 items-center justify-center overflow-hidden">
        <Animated.View style={[styles.photo, zoomStyle]}>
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
