import { clsx } from 'clsx';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useIsShortScreen } from '../../hooks/useScreenSize';
import type { Message } from '../../services/errorMessages';
import { IconCircle, type IconCircleProps } from './IconCircle';
import { Text } from './Text';

interface StateMessageProps extends Message, Pick<IconCircleProps, 'icon' | 'tone'> {
  /** An inline message takes its own height; any other is centred in the free space. */
  isInline?: boolean;
}

/** The icon, title and explanation of an empty, error or success state. `children` are its actions. */
export function StateMessage(props: PropsWithChildren<StateMessageProps>) {
  const { icon, tone, title, detail, isInline, children } = props;
  const isShortScreen = useIsShortScreen();
  return (
    <View className={clsx('items-center justify-center gap-2', isInline ? 'pb-3' : 'grow py-3')}>
      <IconCircle icon={icon} tone={tone} size={isShortScreen ? 'medium' : 'large'} />
      <Text variant="heading" role="heading" className="mt-2 text-center">
        {title}
      </Text>
      {!!detail && (
        <Text color="muted" className="w-full max-w-[290px] text-center">
          {detail}
        </Text>
      )}
      {!!children && <View className="mt-3">{children}</View>}
    </View>
  );
}
