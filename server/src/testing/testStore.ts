import { randomUUID } from 'node:crypto';

import type { Receipt } from '@doorsill/domain';

import type { StorePurchase } from '../credits/receiptVerifier';
import { ApiError } from '../http/apiError';

/** Returns a `ReceiptVerifier` whose purchases the test defines. */
export function createTestStore() {
  const purchasesByToken = new Map<string, StorePurchase>();
  return {
    async getPurchase(purchaseToken: string): Promise<StorePurchase> {
      const purchase = purchasesByToken.get(purchaseToken);
      if (!purchase) throw new ApiError('receipt_invalid', 'purchaseToken is unknown');
      return purchase;
    },

    /** The purchase token equals `externalRef`. An existing one replaces its purchase. */
    setPurchase(buyer: { id: string }, overrides: Partial<StorePurchase> = {}): Receipt {
      const purchase: StorePurchase = {
        externalRef: randomUUID(),
        productId: 'credits_10',
        accountId: buyer.id,
        state: 'purchased',
        isTestPurchase: false,
        ...overrides,
      };
      purchasesByToken.set(purchase.externalRef, purchase);
      return { platform: 'ios', productId: 'credits_10', purchaseToken: purchase.externalRef };
    },
  };
}
