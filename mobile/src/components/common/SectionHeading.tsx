import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

/** `children` are shown at the end of the heading's line. */
export function SectionHeading({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View className="-mb-1.5 mt-1.5 min-h-8 flex-row flex-wrap items-center justify-between gap-x-3">
      <Text variant="subheading" role="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}
