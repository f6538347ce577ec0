import { LEASE_STATUS_LABELS, LEASE_STATUSES } from '@doorsill/domain';
import { ScrollView, View } from 'react-native';

import { useDialogs } from '../../hooks/useDialogs';
import type { LeaseListCriteria } from '../../services/leases/leaseList';
import { IconButton } from '../common/IconButton';
import { OptionChip } from '../common/OptionChip';
import { SearchField } from '../forms/SearchField';

const SORT_CHOICES = [
  { value: 'soonestFirst', title: 'Soonest first', icon: 'arrow-up' },
  { value: 'latestFirst', title: 'Latest first', icon: 'arrow-down' },
] as const;

interface ControlProps {
  criteria: LeaseListCriteria;
  onChange: (criteria: LeaseListCriteria) => void;
}

export function LeaseSearchBar({ criteria, onChange }: ControlProps) {
  const { askChoice } = useDialogs();

  async function chooseSortOrder(): Promise<void> {
    const sortOrder = await askChoice({
      title: 'Sort by end date',
      choices: SORT_CHOICES.map((choice) => ({
        ...choice,
        isSelected: choice.value === criteria.sortOrder,
      })),
    });
    if (sortOrder) onChange({ ...criteria, sortOrder });
  }

  return (
    <View className="mt-3 flex-row items-center gap-2">
      <SearchField
        label="Search property or tenant"
        value={criteria.query}
        onChange={(query) => onChange({ ...criteria, query })}
        className="flex-1"
      />
      <IconButton
        icon="swap-vertical"
        label="Sort by end date"
        background="surface"
        onPress={chooseSortOrder}
      />
    </View>
  );
}

export function LeaseStatusFilter({ criteria, onChange }: ControlProps) {
  return (
    <View role="radiogroup" aria-label="Status filter">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-5 pb-1 pt-3">
        {(['all', ...LEASE_STATUSES] as const).map((status) => (
          <OptionChip
            key={status}
            label={status === 'all' ? 'All' : LEASE_STATUS_LABELS[status]}
            isSelected={status === criteria.status}
            onPress={() => onChange({ ...criteria, status })}
          />
        ))}
      </ScrollView>
    </View>
  );
}
