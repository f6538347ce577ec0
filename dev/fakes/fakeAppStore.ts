import type { ProductId, Receipt } from '@doorsill/domain';
import type {
  Billing,
  CheckoutResult,
  Product,
} from '@doorsill/mobile/src/services/credits/billing';
import type { Services } from '@doorsill/mobile/src/services/services';
import { createJsonStorage } from '@doorsill/mobile/src/services/storage/jsonStorage';

import { createFakeReceipt } from './fakeReceipt';

const PAYMENTS_KEY = 'unfinishedPayments';

const PRODUCTS: Record<ProductId, Product> = {
  credits_1: { id: 'credits_1', displayPrice: '$4.99', price: 4.99, currencyCode: 'USD' },
  credits_10: { id: 'credits_10', displayPrice: '$34.99', price: 34.99, currencyCode: 'USD' },
};

export type CheckoutChoice = 'Pay' | 'Fail' | 'Leave pending' | 'Cancel';

interface Payment {
  receipt: Receipt;
  isPending: boolean;
}

interface FakeAppStoreOptions extends Pick<Services, 'storage' | 'random'> {
  openCheckout: (product: Product) => Promise<CheckoutChoice>;
}

/** Like a real store, it keeps the unfinished payments of every user across restarts. */
export function createFakeAppStore({ storage, random, openCheckout }: FakeAppStoreOptions) {
  const paymentStorage = createJsonStorage(storage, 'fakeAppStore/');

  async function readPayments(): Promise<Payment[]> {
    return (await paymentStorage.readValue<Payment[]>(PAYMENTS_KEY)) ?? [];
  }

  async function updatePayments(getPayments: (payments: Payment[]) => Payment[]): Promise<void> {
    await paymentStorage.writeValue(PAYMENTS_KEY, getPayments(await readPayments()));
  }

  async function purchaseProduct(userId: string, productId: ProductId): Promise<CheckoutResult> {
    const choice = await openCheckout(PRODUCTS[productId]);
    if (choice === 'Cancel') return { status: 'cancelled' };
    if (choice === 'Fail') return { status: 'declined' };
    const receipt = createFakeReceipt({ purchaseId: random.createUuid(), userId, productId });
    const isPending = choice === 'Leave pending';
    await updatePayments((payments) => [...payments, { receipt, isPending }]);
    return isPending ? { status: 'pending' } : { status: 'paid', receipt };
  }

  function createBilling(userId: string): Billing {
    return {
      listProducts: () => Promise.resolve(Object.values(PRODUCTS)),
      purchase: (productId) => purchaseProduct(userId, productId),
      async listUnfinishedReceipts() {
        const payments = await readPayments();
        return payments.filter(({ isPending }) => !isPending).map(({ receipt }) => receipt);
      },
      finishPurchase: ({ purchaseToken }) =>
        updatePayments((payments) =>
          payments.filter(({ receipt }) => receipt.purchaseToken !== purchaseToken)
        ),
    };
  }

  function approvePendingPayments(): Promise<void> {
    return updatePayments((payments) =>
      payments.map(({ receipt }) => ({ receipt, isPending: false }))
    );
  }

  return { createBilling, approvePendingPayments };
}
