import type { ColorToken, Tone } from '@doorsill/domain';
import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon, type IconName, Spinner } from './Icon';

const SIZES = {
  small: { circleClass: 'h-11 w-11', iconSize: 20 },
  medium: { circleClass: 'h-16 w-16', iconSize: 30 },
  large: { circleClass: 'h-24 w-24', iconSize: 46 },
};

export interface IconCircleProps {
  icon: IconName;
  tone?: Tone | 'credit';
  size?: keyof typeof SIZES;
  isBusy?: boolean;
}

export function IconCircle({ icon, tone = 'primary', size = 'small', isBusy }: IconCircleProps) {
  const { circleClass, iconSize } = SIZES[size];
  const [background, color]: [ColorToken, ColorToken] =
    tone === 'credit' ? ['credit', 'on-credit'] : [`${tone}-soft`, tone];
  return (
    <View
      className={clsx('items-center justify-center rounded-full', circleClass, `bg-${background}`)}>
      {isBusy ? <Spinner color={color} /> : <Icon name={icon} size={iconSize} color={color} />}
    </View>
  );
}
