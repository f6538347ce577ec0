import type { Tone } from '@doorsill/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Action } from '../../hooks/useAction';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RowContent {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
}

interface RowProps extends RowContent {
  trailing?: ReactNode;
  isBusy?: boolean;
}

export function Row({ title, subtitle, icon, tone, trailing, isBusy }: RowProps) {
  return (
    <View className="min-h-11 flex-row items-center gap-3">
      {icon && <IconCircle icon={icon} tone={tone} isBusy={isBusy} />}
      <View className="flex-1">
        <Text weight="semibold" color={tone === 'danger' ? 'danger' : 'foreground'}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

export function ActionRow({ onPress, trailing, ...rowProps }: RowProps & { onPress: Action }) {
  return (
    <Touchable onPress={onPress} className="py-3">
      {(showsSpinner) => (
        <Row
          {...rowProps}
          isBusy={showsSpinner}
          trailing={trailing === undefined ? <Icon name="chevron-forward" size={18} /> : trailing}
        />
      )}
    </Touchable>
  );
}
