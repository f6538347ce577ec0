import { clsx } from 'clsx';
import {
  createContext,
  type PropsWithChildren,
  useCallback,
  useContext,
  useEffect,
  useRef,
} from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

// Leaves room for a field's error message below it.
const FIELD_MARGIN = 48;

const ScrollToViewContext = createContext<(view: View) => void>(() => undefined);

/** Returns a function that scrolls the enclosing `ScrollArea`, if there is one, to a view. */
export function useScrollToView() {
  return useContext(ScrollToViewContext);
}

/** Returns a ref whose view scrolls into view when it mounts and when `trigger` changes. */
export function useScrollIntoViewRef(trigger: string | number) {
  const viewRef = useRef<View>(null);
  const scrollToView = useScrollToView();
  useEffect(() => {
    if (viewRef.current) scrollToView(viewRef.current);
  }, [trigger, scrollToView]);
  return viewRef;
}

interface ScrollAreaProps {
  /** The height of whatever must stay visible between the focused field and the keyboard. */
  keyboardOffset: number;
  className?: string;
}

export function ScrollArea(props: PropsWithChildren<ScrollAreaProps>) {
  const { keyboardOffset, className, children } = props;
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  const scrollToView = useCallback((view: View) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - FIELD_MARGIN) })
    );
  }, []);

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={keyboardOffset + FIELD_MARGIN}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}>
      <View ref={contentRef} collapsable={false} className={clsx('grow', className)}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </KeyboardAwareScrollView>
  );
}
