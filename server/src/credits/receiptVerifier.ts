import type { Receipt } from '@doorsill/domain';

/** A purchase as its store reports it. */
export interface StorePurchase {
  externalRef: string;
  productId: string;
  /** The user id that the app passed to the store at checkout. */
  accountId: string | null;
  state: 'purchased' | 'pending' | 'refunded';
  isTestPurchase: boolean;
}

export interface ReceiptVerifier {
  /** Throws an `ApiError` with the code `receipt_invalid` or `store_unavailable`. */
  getPurchase(purchaseToken: string): Promise<StorePurchase>;
}

/** A platform without a verifier is not configured, and its receipts are never credited. */
export type ReceiptVerifiers = Partial<Record<Receipt['platform'], ReceiptVerifier>>;
