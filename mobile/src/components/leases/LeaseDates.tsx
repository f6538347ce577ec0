import { formatCount, formatDateRange, type Lease, type LeaseStatus } from '@doorsill/domain';
import { View } from 'react-native';

import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

interface LeaseDatesProps {
  lease: Lease;
  status: LeaseStatus;
  daysLeft: number;
}

export function LeaseDates({ lease, status, daysLeft }: LeaseDatesProps) {
  return (
    <View className="mt-1 flex-row flex-wrap items-center justify-between gap-x-2">
      <View className="shrink flex-row items-center gap-1.5">
        <Icon name="calendar-outline" size={15} />
        <Text variant="caption" color="muted" className="shrink">
          {formatDateRange(lease.startDate, lease.endDate)}
        </Text>
      </View>
      {status === 'expiring' && (
        <Text variant="caption" weight="semibold" color="warning">
          {daysLeft === 0 ? 'Ends today' : `${formatCount(daysLeft, 'day')} left`}
        </Text>
      )}
    </View>
  );
}
