import {
  type Amount,
  formatAddress,
  formatDateRange,
  formatShortAmount,
  RENT_PERIOD_LABELS,
} from '@doorsill/domain';
import { View } from 'react-native';

import type { FinalisePreview } from '../../services/credits/finaliseService';
import { Text } from '../common/Text';

/** Returns each label with its value, which is empty if it is missing. */
function listLockedValues({ lease, agreement, templateName }: FinalisePreview): string[][] {
  const formatOptionalAmount = (amount: Amount | null, suffix = '') =>
    amount === null ? '' : formatShortAmount(amount, lease.currency) + suffix;
  return [
    ['Property', agreement.property.name],
    ['Address', formatAddress(agreement.property.addressLines)],
    ['Template', templateName],
    ['Landlord', lease.landlord.name],
    ...lease.tenants.map(({ name }) => ['Tenant', name]),
    ['Dates', formatDateRange(lease.startDate, lease.endDate)],
    ['Rent', formatOptionalAmount(lease.rentAmount, ` ${RENT_PERIOD_LABELS[lease.rentFrequency]}`)],
    ['Deposit', formatOptionalAmount(lease.depositAmount)],
  ];
}

export function LockedValues({ preview }: { preview: FinalisePreview }) {
  return (
    <View className="gap-1.5 rounded-card border border-border bg-background px-4 py-3">
      {listLockedValues(preview).map(([label, value], index) => (
        <View key={index} accessible className="flex-row gap-4">
          <Text color="muted">{label}</Text>
          <Text
            weight="semibold"
            color={value ? 'foreground' : 'warning'}
            className="flex-1 text-right">
            {value || 'Missing'}
          </Text>
        </View>
      ))}
    </View>
  );
}
