import { PRODUCT_IDS, type ProductId, type Receipt } from '@doorsill/domain';

interface FakePurchase {
  purchaseId: string;
  userId: string;
  productId: ProductId;
}

// Captures productId, userId and purchaseId.
const FAKE_PURCHASE_TOKEN = /^fake:([^:]+):([^:]+):(.+)$/;

/** The token encodes the purchase, so the fake billing and the fake verifier share no state. */
export function createFakeReceipt({ purchaseId, userId, productId }: FakePurchase): Receipt {
  return { platform: 'ios', productId, purchaseToken: `fake:${productId}:${userId}:${purchaseId}` };
}

/** Returns null if `purchaseToken` does not come from `createFakeReceipt`. */
export function parseFakePurchaseToken(purchaseToken: string): FakePurchase | null {
  const [, encodedProductId, userId, purchaseId] = FAKE_PURCHASE_TOKEN.exec(purchaseToken) ?? [];
  const productId = PRODUCT_IDS.find((id) => id === encodedProductId);
  return productId && userId && purchaseId ? { purchaseId, userId, productId } : null;
}
