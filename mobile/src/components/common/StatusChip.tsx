import type { Tone } from '@doorsill/domain';
import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface StatusChipProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function StatusChip({ label, tone, icon }: StatusChipProps) {
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-[3px]',
        `bg-${tone}-soft`
      )}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="caption" weight="medium" color={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
