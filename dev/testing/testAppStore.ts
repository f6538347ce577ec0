import type { ProductId } from '@doorsill/domain';
import type { Billing } from '@doorsill/mobile/src/services/credits/billing';
import type { RandomSource } from '@doorsill/mobile/src/services/device/types';

import { type CheckoutChoice, createFakeAppStore } from '../fakes/fakeAppStore';
import { createMemoryStorage } from './memoryStorage';

/** The fake store with a scripted checkout. Its storage is separate from the app's. */
export function createTestAppStore(random: RandomSource) {
  const queuedChoices: (CheckoutChoice | Promise<CheckoutChoice>)[] = [];
  const openedCheckouts: ProductId[] = [];
  const billingsByUserId: Record<string, Billing> = {};
  const { createBilling, approvePendingPayments } = createFakeAppStore({
    storage: createMemoryStorage(),
    random,
    async openCheckout({ id }) {
      openedCheckouts.push(id);
      return queuedChoices.shift() ?? 'Pay';
    },
  });

  return {
    /** The user's choices in the next checkouts. Without one, the user pays. */
    queuedChoices,
    openedCheckouts,
    approvePendingPayments,
    /** Returns the instance that the app receives, so a test can spy on its methods. */
    getBilling: (userId: string) => (billingsByUserId[userId] ??= createBilling(userId)),
  };
}
