import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  FadeIn,
  FadeOut,
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRuntime } from '../../contexts/runtimeContexts';
import { useIsFooterSticky } from '../../hooks/useScreenSize';
import { Text } from '../common/Text';

const DISMISS_DRAG_DISTANCE = 80;

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  panel: { flexShrink: 1 },
});

interface SheetProps {
  title: string;
  /** Called without arguments for the backdrop, a downward drag and Android's back button. */
  onClose: () => void;
  footer?: ReactNode;
  /** False for content that scrolls by itself. */
  isScrollable?: boolean;
}

/** The frame of a bottom sheet. Show it with `useOpenSheet`. */
export function Sheet(props: PropsWithChildren<SheetProps>) {
  const { title, onClose, footer, isScrollable = true, children } = props;
  const { deviceEvents } = useRuntime().services;
  const insets = useSafeAreaInsets();
  const isFooterSticky = useIsFooterSticky() || !isScrollable;

  useEffect(() => deviceEvents.addBackButtonListener(() => onClose()), [deviceEvents, onClose]);

  // Screen readers announce a native modal, but not a view.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      // The offset is always reset, because a busy sheet ignores onClose.
      dragOffset.set(withTiming(0));
      if (translationY > DISMISS_DRAG_DISTANCE) onClose();
    });

  return (
    <View
      role="dialog"
      aria-modal
      onAccessibilityEscape={() => onClose()}
      style={StyleSheet.absoluteFill}>
      <Animated.View entering={FadeIn} exiting={FadeOut} style={StyleSheet.absoluteFill}>
        <View className="flex-1 bg-backdrop" />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + 16 }]}>
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={() => onClose()}
          className="absolute inset-0"
        />
        <Animated.View entering={SlideInDown} exiting={SlideOutDown} style={styles.panel}>
          <Animated.View style={[styles.panel, dragStyle]}>
            <View
              className="shrink rounded-t-sheet bg-surface"
              style={{ paddingBottom: insets.bottom + 12 }}>
              <GestureDetector gesture={dragGesture}>
                <View collapsable={false} className="gap-3 px-5 py-3">
                  <View className="h-1 w-11 self-center rounded-full bg-border" />
                  <Text variant="heading" role="heading">
                    {title}
                  </Text>
                </View>
              </GestureDetector>
              {isScrollable ? (
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  alwaysBounceVertical={false}
                  contentContainerClassName="gap-3 px-5 pb-1">
                  {children}
                  {!isFooterSticky && footer}
                </ScrollView>
              ) : (
                children
              )}
              {isFooterSticky && !!footer && <View className="gap-3 px-5 pt-3">{footer}</View>}
            </View>
          </Animated.View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}
