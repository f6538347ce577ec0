import { View } from 'react-native';

import type { SyncState } from '../../stores/recordViews';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

export const SYNC_MARKS = {
  queued: { label: 'Saved on this phone', icon: 'time-outline', color: 'muted' },
  rejected: { label: "Couldn't sync", icon: 'alert-circle', color: 'danger' },
} as const;

export function SyncMark({ syncState }: { syncState: SyncState }) {
  if (syncState === 'synced') return null;
  const { label, icon, color } = SYNC_MARKS[syncState];
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name={icon} size={15} color={color} />
      <Text variant="caption" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
