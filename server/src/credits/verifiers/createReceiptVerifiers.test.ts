import { createFakeReceipt } from '@doorsill/dev/fakes/fakeReceipt';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { getBalance } from '../../testing/requests';
import { startTestServer } from '../../testing/testServer';
import { createTestUser } from '../../testing/testUser';
import { createReceiptVerifiers } from './createReceiptVerifiers';
import { startTestStores } from './testing/testStores';

let stores;
let server;
let user;

beforeAll(async () => {
  stores = await startTestStores();
  server = await startTestServer({
    receiptVerifiers: createReceiptVerifiers(stores.config, stores.options),
    config: { storeTesterEmails: ['ios-tester@example.com', 'android-tester@example.com'] },
  });
  return () => Promise.all([server.close(), stores.close()]);
});

beforeEach(async () => {
  stores.faults.clear();
  user = await createTestUser(server);
});

describe('createReceiptVerifiers', () => {
  it.each([
    ['appStore', 'ios'],
    ['googlePlay', 'android'],
  ])('with only %s configured returns a verifier only for %s', (storeName, platform) => {
    const verifiers = createReceiptVerifiers(
      { [storeName]: stores.config[storeName] },
      stores.options
    );

    expect(Object.keys(verifiers)).toEqual([platform]);
  });

  it('names the variable of a private key that cannot be parsed', () => {
    const appStore = { ...stores.config.appStore, privateKey: '-----BEGIN PRIVATE KEY-----' };

    expect(() => createReceiptVerifiers({ appStore }, stores.options)).toThrow(
      'APP_STORE_PRIVATE_KEY'
    );
  });
});

describe.each([
  {
    platform: 'ios',
    endpoint: 'production',
    addPurchase: (overrides) => stores.appStore.addPurchase(user.id, overrides),
    addTestPurchase: () => stores.appStoreSandbox.addPurchase(user.id),
    rejections: [
      [{ appAccountToken: undefined }, 'receipt_account_mismatch'],
      [{ bundleId: 'com.example.other' }, 'receipt_invalid'],
      [{ productId: 'other' }, 'receipt_invalid'],
      [{ revocationDate: 1_800_000_000_000 }, 'purchase_refunded'],
    ],
  },
  {
    platform: 'android',
    endpoint: 'androidpublisher',
    addPurchase: (overrides) => stores.googlePlay.addPurchase(user.id, overrides),
    addTestPurchase: () =>
      stores.googlePlay.addPurchase(user.id, { testPurchaseContext: { fopType: 'TEST' } }),
    rejections: [
      [{ obfuscatedExternalAccountId: undefined }, 'receipt_account_mismatch'],
      [{ productLineItem: [{ productId: 'other' }] }, 'receipt_invalid'],
      [{ purchaseStateContext: { purchaseState: 'PENDING' } }, 'purchase_pending'],
      [{ purchaseStateContext: { purchaseState: 'CANCELLED' } }, 'purchase_refunded'],
    ],
  },
])('POST /credits/purchase for $platform', (store) => {
  const { platform, endpoint, addPurchase, addTestPurchase, rejections } = store;

  function postReceipt(purchaseToken) {
    return user.api
      .post('/credits/purchase')
      .send({ receipt: { platform, productId: 'credits_10', purchaseToken } });
  }

  it('adds a 10-pack to the free credit', async () => {
    const response = await postReceipt(addPurchase());

    expect(response.body).toEqual({ credits: 11 });
  });

  it('credits concurrent posts of one receipt once', async () => {
    const purchaseToken = addPurchase();

    await Promise.all(Array.from({ length: 10 }, () => postReceipt(purchaseToken).expect(200)));

    expect(await getBalance(user)).toBe(11);
  });

  it('credits a receipt that is retried after a store outage', async () => {
    const purchaseToken = addPurchase();
    stores.faults.set(endpoint, { status: 500 });
    await postReceipt(purchaseToken).expect(503);
    stores.faults.clear();

    const response = await postReceipt(purchaseToken);

    expect(response.body).toEqual({ credits: 11 });
  });

  it('logs the cause of a store outage without the purchaseToken', async () => {
    const purchaseToken = addPurchase();
    stores.faults.set(endpoint, { status: 502 });

    await postReceipt(purchaseToken);

    await expect.poll(() => server.logLines.at(-1)).toContain('returned status 502');
    expect(server.logLines.join()).not.toContain(purchaseToken);
  });

  it('reports store_unavailable after timeoutMs', async () => {
    const verifiers = createReceiptVerifiers(stores.config, { ...stores.options, timeoutMs: 50 });
    stores.faults.set(endpoint, 'timeout');

    await expect(verifiers[platform].getPurchase(addPurchase())).rejects.toMatchObject({
      code: 'store_unavailable',
    });
  });

  it.each(rejections)('rejects a purchase that has %j with %s', async (overrides, expectedCode) => {
    const response = await postReceipt(addPurchase(overrides));

    expect(response.body.code).toBe(expectedCode);
    expect(await getBalance(user)).toBe(1);
  });

  it('rejects the purchase of another account', async () => {
    const purchaseToken = addPurchase();
    user = await createTestUser(server);

    const response = await postReceipt(purchaseToken);

    expect(response.body.code).toBe('receipt_account_mismatch');
  });

  it('rejects a test purchase by an account outside STORE_TESTER_EMAILS', async () => {
    const response = await postReceipt(addTestPurchase());

    expect(response.body.code).toBe('test_purchase_not_allowed');
  });

  it('credits a test purchase by an account in STORE_TESTER_EMAILS', async () => {
    user = await createTestUser(server, `${platform}-tester@example.com`);

    const response = await postReceipt(addTestPurchase());

    expect(response.body).toEqual({ credits: 11 });
  });

  it('rejects a receipt of the fake billing', async () => {
    const receipt = createFakeReceipt({
      purchaseId: '1',
      userId: user.id,
      productId: 'credits_10',
    });

    const response = await postReceipt(receipt.purchaseToken);

    expect(response.body.code).toBe('receipt_invalid');
  });
});
