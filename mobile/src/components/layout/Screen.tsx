import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsFooterSticky } from '../../hooks/useScreenSize';
import { OfflineChip } from '../sync/OfflineChip';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScrollArea } from './ScrollArea';

interface ScreenProps extends ScreenHeaderProps {
  /** Holds the main action. It stays above the keyboard, or with very large text it scrolls. */
  footer?: ReactNode;
  /** Stays between the header and the scrolling content. */
  toolbar?: ReactNode;
  /** False for content that scrolls by itself and has its own padding. */
  isScrollable?: boolean;
}

/** The frame of every signed-in screen that is not a tab. */
export function Screen(props: PropsWithChildren<ScreenProps>) {
  const { footer, toolbar, isScrollable = true, children, ...headerProps } = props;
  const bottomInset = useSafeAreaInsets().bottom;
  const [footerHeight, setFooterHeight] = useState(0);
  const isFooterSticky = (useIsFooterSticky() || !isScrollable) && !!footer;

  return (
    <View className="flex-1 bg-background">
      <ScreenHeader {...headerProps}>
        <OfflineChip />
      </ScreenHeader>
      {toolbar}
      {isScrollable ? (
        <ScrollArea keyboardOffset={footerHeight} className="gap-3 px-5 pb-5 pt-1">
          {children}
          {!isFooterSticky && (
            <View className="gap-2" style={{ paddingBottom: bottomInset }}>
              {footer}
            </View>
          )}
        </ScrollArea>
      ) : (
        children
      )}
      {isFooterSticky && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            className="border-t border-border bg-surface"
            style={{ paddingBottom: bottomInset }}>
            <View
              className="gap-2 px-5 py-3"
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
              {footer}
            </View>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}
