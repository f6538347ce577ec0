import type { ProductId, Receipt } from '@doorsill/domain';

export interface Product {
  id: ProductId;
  /** The price as the store formats it: "$4.99". */
  displayPrice: string;
  /** The price in units of `currencyCode`: 4.99. */
  price: number;
  currencyCode: string;
}

export type CheckoutResult =
  { status: 'paid'; receipt: Receipt } | { status: 'pending' | 'cancelled' | 'declined' };

/** The app store's billing for one user id, which the store records in each purchase. */
export interface Billing {
  listProducts(): Promise<Product[]>;
  /** Opens the store's payment sheet. */
  purchase(productId: ProductId): Promise<CheckoutResult>;
  /** Returns the receipts on this phone, of any user, for which `finishPurchase` has not run. */
  listUnfinishedReceipts(): Promise<Receipt[]>;
  finishPurchase(receipt: Receipt): Promise<void>;
}
