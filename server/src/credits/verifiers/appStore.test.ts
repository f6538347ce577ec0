import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { createReceiptVerifiers } from './createReceiptVerifiers';
import { startTestStores } from './testing/testStores';

const USER_ID = randomUUID();

let stores;
let verifier;

beforeEach(async () => {
  stores = await startTestStores();
  verifier = createReceiptVerifiers(stores.config, stores.options).ios;
  return stores.close;
});

describe('the App Store verifier', () => {
  it('reads a production transaction', async () => {
    const transactionId = stores.appStore.addPurchase(USER_ID);

    expect(await verifier.getPurchase(transactionId)).toEqual({
      externalRef: transactionId,
      productId: 'credits_10',
      accountId: USER_ID,
      state: 'purchased',
      isTestPurchase: false,
    });
  });

  it('takes externalRef from the response', async () => {
    const requestedId = stores.appStore.addPurchase(USER_ID, { transactionId: '1000' });

    expect(await verifier.getPurchase(requestedId)).toMatchObject({ externalRef: '1000' });
  });

  it('reads the sandbox when production does not find the transaction', async () => {
    const transactionId = stores.appStoreSandbox.addPurchase(USER_ID);

    expect(await verifier.getPurchase(transactionId)).toMatchObject({ isTestPurchase: true });
  });

  it('reads the sandbox when production returns 401', async () => {
    const transactionId = stores.appStoreSandbox.addPurchase(USER_ID);
    stores.faults.set('production', { status: 401 });

    expect(await verifier.getPurchase(transactionId)).toMatchObject({ isTestPurchase: true });
  });

  it.each([
    ['bundleId', 'com.example.other'],
    ['type', 'Auto-Renewable Subscription'],
    ['environment', 'Sandbox'],
    ['quantity', 2],
  ])('rejects a production transaction with %s %s', async (fieldName, value) => {
    const transactionId = stores.appStore.addPurchase(USER_ID, { [fieldName]: value });

    await expect(verifier.getPurchase(transactionId)).rejects.toMatchObject({
      code: 'receipt_invalid',
      message: expect.stringContaining(`${fieldName} ${value}`),
    });
  });

  it('rejects a transaction id that neither environment has', async () => {
    await expect(verifier.getPurchase('1000')).rejects.toMatchObject({ code: 'receipt_invalid' });
  });

  it('rejects a transaction id that gets errorCode 4000006', async () => {
    stores.faults.set('production', { status: 400, body: { errorCode: 4000006 } });

    await expect(verifier.getPurchase('0')).rejects.toMatchObject({ code: 'receipt_invalid' });
  });

  it.each(['..', '1000/history', 'header.payload.signature'])(
    'rejects the non-numeric purchaseToken %s',
    async (purchaseToken) => {
      await expect(verifier.getPurchase(purchaseToken)).rejects.toThrow(
        'not an App Store transaction id'
      );
    }
  );

  it.each([
    { status: 401 },
    { status: 429, body: { errorCode: 4290000 } },
    { status: 500, body: { errorCode: 5000001 } },
    { status: 502, body: 'Bad Gateway' },
    { status: 200, body: { signedTransactionInfo: 'malformed' } },
    'disconnect',
  ])('reports store_unavailable for the production fault %j', async (fault) => {
    const transactionId = stores.appStore.addPurchase(USER_ID);
    stores.faults.set('production', fault);

    await expect(verifier.getPurchase(transactionId)).rejects.toMatchObject({
      code: 'store_unavailable',
    });
  });

  it.each(['keyId', 'issuerId', 'bundleId'])(
    'reports store_unavailable when the configured %s is wrong',
    async (fieldName) => {
      const appStore = { ...stores.config.appStore, [fieldName]: 'wrong' };
      const { ios } = createReceiptVerifiers({ appStore }, stores.options);

      await expect(ios.getPurchase(stores.appStore.addPurchase(USER_ID))).rejects.toMatchObject({
        code: 'store_unavailable',
      });
    }
  );
});
