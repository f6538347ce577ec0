import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { createReceiptVerifiers } from './createReceiptVerifiers';
import { startTestStores } from './testing/testStores';

const USER_ID = randomUUID();

let stores;
let verifier;

beforeEach(async () => {
  stores = await startTestStores();
  verifier = createReceiptVerifiers(stores.config, stores.options).android;
  return stores.close;
});

function verifyNewPurchase(overrides = {}) {
  return verifier.getPurchase(stores.googlePlay.addPurchase(USER_ID, overrides));
}

function buildLineItems(productOfferDetails) {
  return [{ productId: 'credits_1', productOfferDetails }];
}

describe('the Google Play verifier', () => {
  it('reads a purchase that has no orderId', async () => {
    const purchaseToken = stores.googlePlay.addPurchase(USER_ID);

    expect(await verifier.getPurchase(purchaseToken)).toEqual({
      externalRef: purchaseToken,
      productId: 'credits_10',
      accountId: USER_ID,
      state: 'purchased',
      isTestPurchase: false,
    });
  });

  it.each([
    ['PURCHASED', 0, 'refunded'],
    ['PURCHASED', undefined, 'purchased'],
    ['PENDING', 0, 'pending'],
    ['CANCELLED', 1, 'refunded'],
  ])(
    'reports %s with refundableQuantity %s as %s',
    async (purchaseState, refundableQuantity, expectedState) => {
      const purchase = await verifyNewPurchase({
        purchaseStateContext: { purchaseState },
        productLineItem: buildLineItems({ refundableQuantity }),
      });

      expect(purchase.state).toBe(expectedState);
    }
  );

  it('rejects a quantity other than 1', async () => {
    const productLineItem = buildLineItems({ quantity: 2 });

    await expect(verifyNewPurchase({ productLineItem })).rejects.toThrow('quantity 2');
  });

  it.each([
    ['a query', (token) => `${token}?a`],
    ['a fragment', (token) => `${token}#a`],
    ['a dot segment', (token) => `./${token}`],
    ['percent-encoding', (token) => token.replace('.', '%2E')],
  ])('rejects a second spelling of a valid token with %s', async (_description, alterToken) => {
    const purchaseToken = alterToken(stores.googlePlay.addPurchase(USER_ID));

    await expect(verifier.getPurchase(purchaseToken)).rejects.toMatchObject({
      code: 'receipt_invalid',
    });
  });

  it.each([
    [400, 'purchaseTokenDoesNotMatchPackageName', 'receipt_invalid'],
    [404, 'purchaseTokenNotFound', 'receipt_invalid'],
    [410, 'purchaseTokenNoLongerValid', 'receipt_invalid'],
    [401, 'permissionDenied', 'store_unavailable'],
    [403, 'accessNotConfigured', 'store_unavailable'],
    [429, 'rateLimitExceeded', 'store_unavailable'],
    [503, 'backendError', 'store_unavailable'],
  ])('reports status %i (%s) as %s', async (status, reason, expectedCode) => {
    const body = { error: { code: status, errors: [{ reason }] } };
    stores.faults.set('androidpublisher', { status, body });

    await expect(verifyNewPurchase()).rejects.toMatchObject({ code: expectedCode });
  });

  it('reports store_unavailable for an unknown purchaseState', async () => {
    const purchaseStateContext = { purchaseState: 'PURCHASE_STATE_UNSPECIFIED' };

    await expect(verifyNewPurchase({ purchaseStateContext })).rejects.toMatchObject({
      code: 'store_unavailable',
    });
  });

  it('reports store_unavailable when token_uri rejects the service account', async () => {
    stores.faults.set('token', { status: 400, body: { error: 'invalid_grant' } });

    await expect(verifyNewPurchase()).rejects.toMatchObject({ code: 'store_unavailable' });
  });

  it('reuses an access token', async () => {
    await verifyNewPurchase();

    await verifyNewPurchase();

    expect(stores.googlePlay.accessTokens.size).toBe(1);
  });

  it('replaces an access token 10 seconds before it expires', async () => {
    await verifyNewPurchase();
    vi.setSystemTime(Date.now() + 3590 * 1000);
    onTestFinished(() => vi.useRealTimers());

    await verifyNewPurchase();

    expect(stores.googlePlay.accessTokens.size).toBe(2);
  });

  it('replaces a revoked access token on the next call', async () => {
    await verifyNewPurchase();
    stores.googlePlay.accessTokens.clear();
    await expect(verifyNewPurchase()).rejects.toThrow('Google Play request failed');

    expect(await verifyNewPurchase()).toMatchObject({ state: 'purchased' });
  });
});
