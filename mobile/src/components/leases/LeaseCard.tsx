import { formatCount, type Lease, listTenantNames } from '@doorsill/domain';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { LeaseListItem } from '../../services/leases/leaseList';
import { CARD_CLASSES } from '../common/Card';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { SyncMark } from '../sync/SyncMark';
import { hasContactMethod, ContactButtons } from './ContactButtons';
import { LeaseDates } from './LeaseDates';
import { LeaseStatusChip } from './LeaseStatusChip';

/** Formats "Maya Okafor" or "Maya Okafor and 2 others". */
function summariseTenants(lease: Lease): string {
  const [firstName = ''] = listTenantNames(lease);
  const otherCount = lease.tenants.length - 1;
  return otherCount === 0 ? firstName : `${firstName} and ${formatCount(otherCount, 'other')}`;
}

export function LeaseCard({ item, hasDialler }: { item: LeaseListItem; hasDialler: boolean }) {
  const { lease, propertyName, status, daysLeft } = item;
  const navigation = useNavigation();
  const hasContacts = [lease.landlord, ...lease.tenants].some((contact) =>
    hasContactMethod(contact, hasDialler)
  );
  return (
    <View className={CARD_CLASSES}>
      <Touchable
        className="gap-0.5 p-4"
        onPress={() => navigation.navigate('LeaseDetail', { leaseId: lease.id })}>
        <View className="flex-row items-start gap-2">
          <Text variant="subheading" className="min-w-0 flex-1">
            {propertyName}
          </Text>
          <LeaseStatusChip status={status} />
        </View>
        <Text color="muted">{summariseTenants(lease)}</Text>
        <LeaseDates lease={lease} status={status} daysLeft={daysLeft} />
        <SyncMark syncState={lease.syncState} />
      </Touchable>
      {hasContacts && (
        <View className="mx-4 flex-row flex-wrap justify-between gap-1 border-t border-border py-3">
          <ContactButtons party="Tenant" contacts={lease.tenants} hasDialler={hasDialler} />
          <ContactButtons party="Landlord" contacts={[lease.landlord]} hasDialler={hasDialler} />
        </View>
      )}
    </View>
  );
}
