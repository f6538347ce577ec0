import type { ErrorCode, ProductId, Receipt } from '@doorsill/domain';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { postReceipt } from '../api/creditsApi';
import { getErrorCode } from '../errors';
import { createRetryTimer } from '../retryTimer';
import type { SessionContext } from '../session/sessionContext';
import type { SyncService } from '../sync/syncService';
import type { Billing, CheckoutResult } from './billing';

/** The result of the latest attempt to redeem a receipt. */
export type ReceiptStatus =
  'credited' | 'refunded' | 'otherAccount' | 'pending' | 'unverified' | 'uncredited';

export type PurchaseOutcome = ReceiptStatus | Exclude<CheckoutResult['status'], 'paid'>;

// Any other error gives `uncredited`.
const STATUSES_BY_ERROR_CODE: Partial<Record<ErrorCode, ReceiptStatus>> = {
  purchase_refunded: 'refunded',
  receipt_account_mismatch: 'otherAccount',
  purchase_pending: 'pending',
  receipt_invalid: 'unverified',
  test_purchase_not_allowed: 'unverified',
};

function isFinal(status: ReceiptStatus): boolean {
  return status === 'credited' || status === 'refunded' || status === 'otherAccount';
}

/** Returns the status of a receipt that is still being retried, if there is one. */
export function findOutstandingStatus(statusesByToken: Record<string, ReceiptStatus>) {
  return Object.values(statusesByToken).find((status) => !isFinal(status));
}

/**
 * The store keeps a receipt until `finishPurchase`, which runs only after the server has credited
 * or refunded it. The app therefore persists no receipt, and a crash at any point loses none.
 */
export function createPurchaseService(
  context: SessionContext,
  sync: SyncService,
  billing: Billing
) {
  const { http, userStore, signal } = context;
  /** Keyed by `purchaseToken`. */
  const receiptStore = createStore<Record<string, ReceiptStatus>>(() => ({}));
  const retryTimer = createRetryTimer(redeemInBackground, signal);
  const runInSequence = pLimit(1);
  // A pending payment has no receipt yet, so the store is polled until its receipt appears.
  let pendingPaymentCount = 0;

  async function sendReceipt(receipt: Receipt): Promise<ReceiptStatus> {
    try {
      await sync.runExclusively(async () => userStore.setState(await postReceipt(http, receipt)));
      sync.syncInBackground();
      return 'credited';
    } catch (error) {
      const code = getErrorCode(error);
      return (code && STATUSES_BY_ERROR_CODE[code]) ?? 'uncredited';
    }
  }

  function redeemReceipt(receipt: Receipt): Promise<ReceiptStatus> {
    return runInSequence(async () => {
      const knownStatus = receiptStore.getState()[receipt.purchaseToken];
      const status = knownStatus && isFinal(knownStatus) ? knownStatus : await sendReceipt(receipt);
      receiptStore.setState({ [receipt.purchaseToken]: status });
      if (status === 'credited' || status === 'refunded') {
        await billing.finishPurchase(receipt).catch(retryTimer.scheduleRetry);
      }
      if (!isFinal(status)) retryTimer.scheduleRetry();
      return status;
    });
  }

  async function redeemUnfinishedReceipts(): Promise<ReceiptStatus[]> {
    const receipts = await billing.listUnfinishedReceipts();
    const newReceipts = receipts.filter(
      ({ purchaseToken }) => !receiptStore.getState()[purchaseToken]
    );
    pendingPaymentCount = Math.max(0, pendingPaymentCount - newReceipts.length);
    if (pendingPaymentCount > 0) retryTimer.scheduleRetry();
    return Promise.all(receipts.map(redeemReceipt));
  }

  function redeemInBackground(): void {
    redeemUnfinishedReceipts().catch(retryTimer.scheduleRetry);
  }

  /** Opens the checkout only if the server is reachable and no earlier payment is outstanding. */
  async function buyProduct(productId: ProductId): Promise<PurchaseOutcome> {
    const initialCredits = userStore.getState().credits;
    await sync.syncNow();
    const earlierStatuses = await redeemUnfinishedReceipts();
    if (earlierStatuses.includes('uncredited')) return 'uncredited';
    const hasGainedCredits = userStore.getState().credits > initialCredits;
    if (earlierStatuses.includes('credited') && hasGainedCredits) return 'credited';

    retryTimer.resetBackoff();
    try {
      const checkout = await billing.purchase(productId);
      if (checkout.status === 'pending') {
        pendingPaymentCount += 1;
        retryTimer.scheduleRetry();
      }
      return checkout.status === 'paid' ? await redeemReceipt(checkout.receipt) : checkout.status;
    } catch (error) {
      // The store may have taken the payment before it failed.
      retryTimer.scheduleRetry();
      throw error;
    }
  }

  function hasPendingPayment(): boolean {
    return pendingPaymentCount > 0 || Object.values(receiptStore.getState()).includes('pending');
  }

  const listProducts = () => billing.listProducts();

  return { receiptStore, listProducts, hasPendingPayment, buyProduct, redeemInBackground };
}

export type PurchaseService = ReturnType<typeof createPurchaseService>;
