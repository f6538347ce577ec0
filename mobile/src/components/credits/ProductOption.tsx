import { formatCount, formatNumber, PRODUCT_CREDITS } from '@doorsill/domain';
import { clsx } from 'clsx';
import { View } from 'react-native';

import type { Product } from '../../services/credits/billing';
import { Icon } from '../common/Icon';
import { StatusChip } from '../common/StatusChip';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface ProductOptionProps {
  product: Product;
  /** The price of a single credit, if the store offers one. */
  singlePrice: number | undefined;
  isSelected: boolean;
  onSelect: () => void;
}

export function ProductOption({ product, singlePrice, isSelected, onSelect }: ProductOptionProps) {
  const creditCount = PRODUCT_CREDITS[product.id];
  const unitPrice = product.price / creditCount;
  const unitPriceText = formatNumber(String(unitPrice), {
    style: 'currency',
    currency: product.currencyCode,
  });
  // Rounded down, so that the saving is never overstated. toFixed removes floating-point error.
  const savingPercent = singlePrice
    ? Math.floor(Number((100 * (1 - unitPrice / singlePrice)).toFixed(6)))
    : 0;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      className={clsx(
        'flex-row items-center gap-3 rounded-card bg-surface',
        isSelected ? 'border-2 border-primary p-[15px]' : 'border border-border p-4'
      )}>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'primary' : 'input-border'}
      />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="subheading">{formatCount(creditCount, 'credit')}</Text>
          {savingPercent > 0 && <StatusChip label={`Save ${savingPercent}%`} tone="success" />}
        </View>
        <Text variant="caption" color="muted">
          {creditCount === 1 ? 'One lease' : `${unitPriceText} a lease`}
        </Text>
      </View>
      <Text variant="subheading">{product.displayPrice}</Text>
    </Touchable>
  );
}
