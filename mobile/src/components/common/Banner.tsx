import type { Tone } from '@doorsill/domain';
import { clsx } from 'clsx';
import { View } from 'react-native';

import type { Action } from '../../hooks/useAction';
import type { Message } from '../../services/errorMessages';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface BannerProps extends Message {
  tone: Tone;
  icon?: IconName;
  action?: { label: string; onPress: Action };
}

export function Banner({ title, detail, tone, icon = 'alert-circle', action }: BannerProps) {
  const className = clsx(
    'min-h-11 flex-row flex-wrap items-center justify-end gap-x-3 rounded-card px-4 py-3',
    `bg-${tone}-soft`
  );
  const content = (
    <>
      <Icon name={icon} size={22} color={tone} />
      <View className="min-w-[50%] flex-1">
        <Text weight={detail ? 'semibold' : 'regular'} color={tone}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="caption" color={tone}>
            {detail}
          </Text>
        )}
      </View>
    </>
  );

  if (!action) {
    return (
      <View accessible role="alert" aria-live="polite" className={className}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={action.onPress} className={className}>
      {content}
      <Text weight="semibold" color={tone}>
        {action.label}
      </Text>
    </Touchable>
  );
}
