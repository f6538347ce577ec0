import { clsx } from 'clsx';
import { View } from 'react-native';

import type { SyncState } from '../../stores/recordViews';
import { CARD_CLASSES, Divider } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';
import { IconCircle } from '../common/IconCircle';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { SyncMark } from '../sync/SyncMark';

export interface RecordCardProps {
  icon: IconName;
  title: string;
  subtitle: string;
  /** The start and the end of the card's last line. */
  details: [string, string];
  syncState: SyncState;
  onPress: () => void;
}

/** The list card of a property or a template. */
export function RecordCard({
  icon,
  title,
  subtitle,
  details,
  syncState,
  onPress,
}: RecordCardProps) {
  return (
    <Touchable onPress={onPress} className={clsx(CARD_CLASSES, 'gap-3 p-4')}>
      <View className="flex-row items-center gap-3">
        <IconCircle icon={icon} />
        <View className="flex-1">
          <Text variant="subheading">{title}</Text>
          <Text color="muted">{subtitle}</Text>
        </View>
        <Icon name="chevron-forward" size={18} />
      </View>
      <Divider />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" color="muted">
          {details[0]}
        </Text>
        {syncState === 'synced' ? (
          <Text variant="caption" color="muted">
            {details[1]}
          </Text>
        ) : (
          <SyncMark syncState={syncState} />
        )}
      </View>
    </Touchable>
  );
}
