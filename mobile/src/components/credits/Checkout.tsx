import { formatCount, PRODUCT_CREDITS, type ProductId } from '@doorsill/domain';
import { useState } from 'react';
import { useStore } from 'zustand';

import { useDialogs } from '../../hooks/useDialogs';
import { useProducts } from '../../hooks/useProducts';
import { useIsOffline } from '../../hooks/useSyncStatus';
import {
  findOutstandingStatus,
  type PurchaseOutcome,
  type PurchaseService,
} from '../../services/credits/purchaseService';
import { OFFLINE_MESSAGE } from '../../services/errorMessages';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Screen } from '../layout/Screen';
import { BalanceSummary } from './BalanceSummary';
import { ProductList } from './ProductList';
import { PurchaseNotice } from './PurchaseNotice';

interface CheckoutProps {
  purchases: PurchaseService;
  draftName: string | undefined;
}

export function Checkout({ purchases, draftName }: CheckoutProps) {
  const { products, reloadProducts } = useProducts(purchases);
  const { askConfirmation } = useDialogs();
  const isOffline = useIsOffline();
  const [selectedId, setSelectedId] = useState<ProductId>('credits_1');
  const [latestOutcome, setLatestOutcome] = useState<PurchaseOutcome>();
  const outstandingStatus = useStore(purchases.receiptStore, findOutstandingStatus);
  const outcome = latestOutcome ?? outstandingStatus;

  const loadedProducts = Array.isArray(products) ? products : [];
  const product = loadedProducts.find(({ id }) => id === selectedId) ?? loadedProducts[0];

  async function buyProduct(productId: ProductId): Promise<void> {
    const isConfirmed =
      !purchases.hasPendingPayment() ||
      (await askConfirmation({
        title: 'A payment is still pending',
        message:
          'If the store confirms it, you pay for both purchases and get the credits of both.',
        confirmLabel: 'Buy anyway',
        cancelLabel: 'Wait',
      }));
    if (!isConfirmed) return;
    setLatestOutcome(undefined);
    setLatestOutcome(await purchases.buyProduct(productId));
  }

  // The notice is in the footer, so that it is visible without scrolling on a small phone.
  const footer = (product || outcome) && (
    <>
      {outcome && <PurchaseNotice outcome={outcome} />}
      {product && (
        <Button
          label={`Buy ${formatCount(PRODUCT_CREDITS[product.id], 'credit')} · ${product.displayPrice}`}
          disabled={outstandingStatus === 'uncredited'}
          onPress={() => buyProduct(product.id)}
        />
      )}
    </>
  );

  return (
    <Screen isModal title="Buy credits" footer={footer}>
      <BalanceSummary draftName={draftName} />
      {isOffline && <Banner tone="neutral" icon="cloud-offline-outline" {...OFFLINE_MESSAGE} />}
      {(product || !isOffline) && (
        <ProductList
          products={products}
          selectedId={product?.id}
          onSelect={setSelectedId}
          onRetry={reloadProducts}
        />
      )}
    </Screen>
  );
}
