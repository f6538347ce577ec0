import type { ProductId } from '@doorsill/domain';
import { View } from 'react-native';

import type { ProductsState } from '../../hooks/useProducts';
import { Banner } from '../common/Banner';
import { Icon } from '../common/Icon';
import { SkeletonCards } from '../common/SkeletonCards';
import { Text } from '../common/Text';
import { ProductOption } from './ProductOption';

const BENEFITS = [
  'One credit finalises one lease',
  'Inspections and reminders included',
  'Credits never expire. No subscription',
];

interface ProductListProps {
  products: ProductsState;
  selectedId: ProductId | undefined;
  onSelect: (productId: ProductId) => void;
  onRetry: () => void;
}

export function ProductList({ products, selectedId, onSelect, onRetry }: ProductListProps) {
  if (products === 'loading') return <SkeletonCards count={2} label="Loading prices" />;
  if (products === 'failed') {
    return (
      <Banner
        tone="warning"
        title="Couldn't load the prices"
        detail="The store didn't answer."
        action={{ label: 'Try again', onPress: onRetry }}
      />
    );
  }
  const singlePrice = products.find(({ id }) => id === 'credits_1')?.price;
  return (
    <>
      <View role="radiogroup" aria-label="Credit packs" className="gap-3">
        {products.map((product) => (
          <ProductOption
            key={product.id}
            product={product}
            singlePrice={singlePrice}
            isSelected={product.id === selectedId}
            onSelect={() => onSelect(product.id)}
          />
        ))}
      </View>
      <View className="mt-2 gap-2">
        {BENEFITS.map((benefit) => (
          <View key={benefit} className="flex-row gap-2">
            <Icon name="checkmark" color="success" />
            <Text className="flex-1">{benefit}</Text>
          </View>
        ))}
      </View>
    </>
  );
}
