import { z } from 'zod';

import type { Config } from '../../config';
import { ApiError } from '../../http/apiError';
import type { StorePurchase } from '../receiptVerifier';
import { createAccessTokenCache } from './googleAccessToken';
import { type FetchPurchase, sendStoreRequest, type StoreResponse } from './storeRequest';

// The token is the externalRef, so no character that URL parsing decodes or removes is allowed:
// a second spelling of one token would be credited again.
const PURCHASE_TOKEN = /^[\w-]+(\.[\w-]+)*$/;
// The token is malformed or of another app (400), unknown (404) or no longer valid (410).
const REJECTION_STATUSES = [400, 404, 410];
const PURCHASE_STATES = {
  PURCHASED: 'purchased',
  PENDING: 'pending',
  CANCELLED: 'refunded',
} as const;

const lineItemSchema = z.object({
  productId: z.string(),
  productOfferDetails: z
    .object({ quantity: z.number().default(1), refundableQuantity: z.number().optional() })
    .prefault({}),
});

const purchaseSchema = z.object({
  purchaseStateContext: z.object({ purchaseState: z.enum(['PURCHASED', 'PENDING', 'CANCELLED']) }),
  productLineItem: z.tuple([lineItemSchema], lineItemSchema),
  obfuscatedExternalAccountId: z.string().optional(),
  testPurchaseContext: z.object({}).optional(),
});

function parsePurchase({ status, body }: StoreResponse, purchaseToken: string): StorePurchase {
  if (REJECTION_STATUSES.includes(status)) {
    throw new ApiError(
      'receipt_invalid',
      `Google Play rejected purchaseToken with status ${status}`
    );
  }
  if (status !== 200) throw new Error(`Google Play returned status ${status}`);

  const purchase = purchaseSchema.parse(body);
  const quantity = purchase.productLineItem.reduce(
    (sum, lineItem) => sum + lineItem.productOfferDetails.quantity,
    0
  );
  if (quantity !== 1) {
    throw new ApiError('receipt_invalid', `Purchase has quantity ${quantity}, expected 1`);
  }
  const [{ productId, productOfferDetails }] = purchase.productLineItem;
  const state = PURCHASE_STATES[purchase.purchaseStateContext.purchaseState];
  // `refundableQuantity` is the quantity that has not been refunded.
  const isRefunded = state === 'purchased' && productOfferDetails.refundableQuantity === 0;
  return {
    externalRef: purchaseToken,
    productId,
    accountId: purchase.obfuscatedExternalAccountId ?? null,
    state: isRefunded ? 'refunded' : state,
    isTestPurchase: purchase.testPurchaseContext !== undefined,
  };
}

/** Reads one-time purchases from the Google Play Developer API. */
export function createGooglePlayClient(
  { packageName, serviceAccount }: NonNullable<Config['googlePlay']>,
  baseUrl: string
): FetchPurchase {
  const tokenCache = createAccessTokenCache(serviceAccount);
  const purchasesUrl = `${baseUrl}/androidpublisher/v3/applications/${packageName}/purchases`;

  return async (purchaseToken, signal) => {
    if (!PURCHASE_TOKEN.test(purchaseToken)) {
      throw new ApiError('receipt_invalid', 'purchaseToken is not a Google Play purchase token');
    }
    const response = await sendStoreRequest(`${purchasesUrl}/productsv2/tokens/${purchaseToken}`, {
      headers: { Authorization: `Bearer ${await tokenCache.getAccessToken(signal)}` },
      signal,
    });
    if (response.status === 401) tokenCache.discardAccessToken();
    return parsePurchase(response, purchaseToken);
  };
}
