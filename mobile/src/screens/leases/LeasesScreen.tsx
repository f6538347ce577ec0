import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/common/Button';
import { StateMessage } from '../../components/common/StateMessage';
import { BalanceBadge } from '../../components/credits/BalanceBadge';
import { RecordList } from '../../components/layout/RecordList';
import { TabHeader } from '../../components/layout/TabHeader';
import { LeaseCard } from '../../components/leases/LeaseCard';
import { LeaseSearchBar, LeaseStatusFilter } from '../../components/leases/LeaseListControls';
import { useRuntime } from '../../contexts/runtimeContexts';
import { useHasFreeCredit } from '../../hooks/useCredits';
import { useHasDialler } from '../../hooks/useHasDialler';
import { useLeaseList } from '../../hooks/useLeaseList';
import { DEFAULT_CRITERIA } from '../../services/leases/leaseList';

export function LeasesScreen() {
  const navigation = useNavigation();
  const { random } = useRuntime().services;
  const [criteria, setCriteria] = useState(DEFAULT_CRITERIA);
  const { items, hasLeases } = useLeaseList(criteria);
  const hasDialler = useHasDialler();
  const hasFreeCredit = useHasFreeCredit();

  const openNewLease = () => navigation.navigate('LeaseEditor', { leaseId: random.createUuid() });

  const emptyState = hasLeases ? (
    <StateMessage
      icon="search"
      tone="neutral"
      title="No matching leases"
      detail="Try another name or status.">
      <Button
        label="Show all leases"
        variant="secondary"
        onPress={() => setCriteria(DEFAULT_CRITERIA)}
      />
    </StateMessage>
  ) : (
    <StateMessage
      icon="document-text-outline"
      title="No leases yet"
      detail={
        hasFreeCredit
          ? 'Drafts are always free, and your first finalised lease is on us.'
          : 'Drafts are always free. Finalising a lease uses 1 credit.'
      }>
      <Button icon="add" label="Create lease" onPress={openNewLease} />
    </StateMessage>
  );

  return (
    <View className="flex-1">
      <TabHeader title="Leases" trailing={<BalanceBadge />}>
        {hasLeases && <LeaseSearchBar criteria={criteria} onChange={setCriteria} />}
      </TabHeader>
      {hasLeases && <LeaseStatusFilter criteria={criteria} onChange={setCriteria} />}
      <RecordList
        // A new filter or order starts at the top of the list.
        key={`${criteria.status} ${criteria.sortOrder} ${criteria.query === ''}`}
        items={items}
        renderCard={(item) => <LeaseCard item={item} hasDialler={hasDialler} />}
        emptyState={emptyState}
        createLabel="New lease"
        onCreate={openNewLease}
      />
    </View>
  );
}
