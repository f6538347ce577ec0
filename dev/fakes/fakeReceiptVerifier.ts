import type { ReceiptVerifier } from '@doorsill/server/src/credits/receiptVerifier';
import { ApiError } from '@doorsill/server/src/http/apiError';

import { parseFakePurchaseToken } from './fakeReceipt';

/** Reports every receipt from `createFakeReceipt` as paid. */
export const fakeReceiptVerifier: ReceiptVerifier = {
  async getPurchase(purchaseToken) {
    const purchase = parseFakePurchaseToken(purchaseToken);
    if (!purchase)
      throw new ApiError('receipt_invalid', 'purchaseToken is not a fake purchase token');
    return {
      externalRef: purchaseToken,
      productId: purchase.productId,
      accountId: purchase.userId,
      state: 'purchased',
      isTestPurchase: false,
    };
  },
};
