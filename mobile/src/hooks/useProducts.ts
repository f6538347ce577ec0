import { PRODUCT_CREDITS } from '@doorsill/domain';
import { useEffect, useState } from 'react';

import type { Product } from '../services/credits/billing';
import type { PurchaseService } from '../services/credits/purchaseService';
import { useIsOffline } from './useSyncStatus';

export type ProductsState = Product[] | 'loading' | 'failed';

async function loadProducts(purchases: PurchaseService): Promise<ProductsState> {
  const products = await purchases.listProducts().catch(() => []);
  if (products.length === 0) return 'failed';
  return [...products].sort(
    (first, second) => PRODUCT_CREDITS[first.id] - PRODUCT_CREDITS[second.id]
  );
}

/** Loads the store's products, smallest first, and loads them again on reconnect. */
export function useProducts(purchases: PurchaseService) {
  const isOffline = useIsOffline();
  const [products, setProducts] = useState<ProductsState>('loading');

  useEffect(() => {
    if (!isOffline) void loadProducts(purchases).then(setProducts);
  }, [purchases, isOffline]);

  function reloadProducts(): void {
    setProducts('loading');
    void loadProducts(purchases).then(setProducts);
  }

  return { products, reloadProducts };
}
