import type { ColorToken } from '@doorsill/domain';
import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import { ActivityIndicator } from 'react-native';

import { usePalette } from '../../theme/usePalette';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({ name, size = 20, color = 'muted' }: IconProps) {
  return <Ionicons name={name} size={size} color={usePalette()[color]} aria-hidden />;
}

export function Spinner({ color = 'primary' }: { color?: ColorToken }) {
  return <ActivityIndicator color={usePalette()[color]} />;
}
