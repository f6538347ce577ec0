import {
  formatCount,
  PRODUCT_CREDITS,
  PRODUCT_IDS,
  type PurchaseResponse,
  type Receipt,
  type User,
} from '@doorsill/domain';
import { and, eq } from 'drizzle-orm';

import { getUser } from '../account/users';
import { creditTxns } from '../db/schema';
import { runWriteTransaction, type WriteContext } from '../db/writeTransaction';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { recordCreditTxn } from './ledger';
import type { StorePurchase } from './receiptVerifier';

function assertRedeemable(purchase: StorePurchase, user: User, storeTesterEmails: string[]) {
  // Checked first: the app finishes a refunded purchase, which only its buyer may do.
  if (purchase.accountId?.toLowerCase() !== user.id) {
    throw new ApiError(
      'receipt_account_mismatch',
      `The purchase was not made by userId ${user.id}`
    );
  }
  if (purchase.state === 'pending') {
    throw new ApiError('purchase_pending', 'The store reports the purchase as pending');
  }
  if (purchase.state === 'refunded') {
    throw new ApiError('purchase_refunded', 'The store reports the purchase as refunded');
  }
  if (purchase.isTestPurchase && !storeTesterEmails.includes(user.email)) {
    throw new ApiError(
      'test_purchase_not_allowed',
      `email ${user.email} is not in STORE_TESTER_EMAILS`
    );
  }
}

function getCreditCount(purchase: StorePurchase): number {
  const productId = PRODUCT_IDS.find((id) => id === purchase.productId);
  if (!productId) {
    throw new ApiError('receipt_invalid', `productId ${purchase.productId} is unknown`);
  }
  return PRODUCT_CREDITS[productId];
}

async function creditPurchase(
  context: WriteContext,
  purchase: StorePurchase
): Promise<PurchaseResponse> {
  const { transaction, ownerId } = context;
  const { externalRef } = purchase;
  const purchaseFilter = and(
    eq(creditTxns.reason, 'purchase'),
    eq(creditTxns.externalRef, externalRef)
  );
  if ((await transaction.$count(creditTxns, purchaseFilter)) === 0) {
    const delta = getCreditCount(purchase);
    const description = `Bought ${formatCount(delta, 'credit')}`;
    await recordCreditTxn(context, { delta, reason: 'purchase', externalRef, description });
  }
  const { credits } = await getUser(transaction, ownerId);
  return { credits };
}

/** Credits a purchase once. The product is the one that the store reports, not the request's. */
export async function redeemReceipt(
  { config, database, receiptVerifiers }: Dependencies,
  userId: string,
  { platform, purchaseToken }: Receipt
): Promise<PurchaseResponse> {
  const verifier = receiptVerifiers[platform];
  if (!verifier) {
    throw new ApiError('store_not_configured', `platform ${platform} has no store credentials`);
  }
  const purchase = await verifier.getPurchase(purchaseToken);
  assertRedeemable(purchase, await getUser(database, userId), config.storeTesterEmails);
  return runWriteTransaction(database, userId, (context) => creditPurchase(context, purchase));
}
