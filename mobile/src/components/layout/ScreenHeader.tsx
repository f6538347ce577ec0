import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';

export interface ScreenHeaderProps {
  title?: string;
  /** Shows Close instead of Back. */
  isModal?: boolean;
  trailing?: ReactNode;
}

/** `children` follow the title, and wrap below it when the line is full. */
export function ScreenHeader(props: PropsWithChildren<ScreenHeaderProps>) {
  const { title, isModal, trailing, children } = props;
  const navigation = useNavigation();
  const paddingTop = useSafeAreaInsets().top + 8;
  return (
    <View className="flex-row items-center gap-1 pb-2 pl-2 pr-5" style={{ paddingTop }}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-back'}
        label={isModal ? 'Close' : 'Back'}
        color="foreground"
        size={24}
        onPress={() => navigation.goBack()}
      />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        {title !== undefined && (
          <Text variant="heading" role="heading" numberOfLines={2} className="shrink">
            {title}
          </Text>
        )}
        {children}
      </View>
      {trailing}
    </View>
  );
}
