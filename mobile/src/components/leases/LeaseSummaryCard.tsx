import {
  countDaysBetween,
  formatList,
  formatShortAmount,
  formatShortDate,
  getLeaseStatus,
  listTenantNames,
  RENT_PERIOD_LABELS,
} from '@doorsill/domain';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { Action } from '../../hooks/useAction';
import { useSending } from '../../hooks/useSending';
import { useToday } from '../../hooks/useToday';
import type { RecordView } from '../../stores/recordViews';
import { Card, Divider } from '../common/Card';
import type { IconName } from '../common/Icon';
import { IconCircle } from '../common/IconCircle';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { SyncMark } from '../sync/SyncMark';
import { LeaseDates } from './LeaseDates';
import { LeaseStatusChip } from './LeaseStatusChip';

function LabelledAction({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress: Action;
}) {
  return (
    <Touchable aria-label={label} onPress={onPress} className="flex-1 items-center gap-1">
      {(showsSpinner) => (
        <>
          <IconCircle icon={icon} isBusy={showsSpinner} />
          <Text variant="caption" weight="medium">
            {label}
          </Text>
        </>
      )}
    </Touchable>
  );
}

export function LeaseSummaryCard({ lease }: { lease: RecordView<'leases'> }) {
  const { id: leaseId, rentAmount, terminationDate } = lease;
  const navigation = useNavigation();
  const { printLease, emailLease } = useSending();
  const today = useToday();
  const status = getLeaseStatus(lease, today);
  return (
    <Card>
      <View className="gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          {rentAmount === null ? (
            <Text variant="heading" color="muted">
              No rent set
            </Text>
          ) : (
            <View className="shrink flex-row flex-wrap items-baseline gap-x-1.5">
              <Text variant="title">{formatShortAmount(rentAmount, lease.currency)}</Text>
              <Text color="muted">{RENT_PERIOD_LABELS[lease.rentFrequency]}</Text>
            </View>
          )}
          <LeaseStatusChip status={status} />
        </View>
        <Text color="muted">{formatList(listTenantNames(lease))}</Text>
        <LeaseDates
          lease={lease}
          status={status}
          daysLeft={countDaysBetween(today, lease.endDate)}
        />
        {terminationDate !== null && (
          <Text variant="caption" weight="medium" color="danger">
            Terminated on {formatShortDate(terminationDate)}
          </Text>
        )}
        {lease.syncState === 'queued' && <SyncMark syncState="queued" />}
      </View>
      <Divider />
      <View className="flex-row">
        <LabelledAction
          icon="create-outline"
          label="Edit"
          onPress={() => navigation.navigate('LeaseEditor', { leaseId })}
        />
        <LabelledAction icon="print-outline" label="Print" onPress={() => printLease(leaseId)} />
        <LabelledAction icon="mail-outline" label="Email" onPress={() => emailLease(leaseId)} />
      </View>
    </Card>
  );
}
