import { clsx } from 'clsx';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../common/Text';
import { OfflineChip } from '../sync/OfflineChip';
import { BrandHeader } from './BrandHeader';

interface TabHeaderProps {
  title: string;
  trailing?: ReactNode;
}

export function TabHeader({ title, trailing, children }: PropsWithChildren<TabHeaderProps>) {
  return (
    <BrandHeader
      rooflineHeight={children ? 84 : 62}
      className={clsx('pt-3', children ? 'pb-5' : 'pb-16')}>
      <View className="flex-row items-start gap-2">
        <View className="min-h-11 flex-1 flex-row flex-wrap content-center items-center justify-between gap-x-2">
          <Text variant="title" color="on-header" role="heading">
            {title}
          </Text>
          <OfflineChip />
        </View>
        {trailing}
      </View>
      {children}
    </BrandHeader>
  );
}
