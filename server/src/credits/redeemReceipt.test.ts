import { afterAll, beforeEach, expect, it, vi } from 'vitest';

import { ApiError } from '../http/apiError';
import { countStatuses, runInParallel } from '../testing/concurrency';
import { getBalance, getSyncPage } from '../testing/requests';
import { startTestServer } from '../testing/testServer';
import { createTestStore } from '../testing/testStore';
import { createApiClient, createTestUser } from '../testing/testUser';

const TESTER_EMAIL = 'reviewer@example.com';

const store = createTestStore();
const server = await startTestServer({
  receiptVerifiers: { ios: store },
  config: { storeTesterEmails: [TESTER_EMAIL] },
});
afterAll(server.close);

let user;
beforeEach(async () => {
  user = await createTestUser(server);
});

const postReceipt = (receipt, api = user.api) => api.post('/credits/purchase').send({ receipt });

it('adds 10 credits for a 10-pack', async () => {
  const response = await postReceipt(store.setPurchase(user)).expect(200);

  expect(response.body).toEqual({ credits: 11 });
});

it('adds 1 credit for a 1-credit receipt that is posted as a 10-pack', async () => {
  const receipt = store.setPurchase(user, { productId: 'credits_1' });

  const response = await postReceipt({ ...receipt, productId: 'credits_10' });

  expect(response.body).toEqual({ credits: 2 });
});

it('syncs the credit transaction', async () => {
  const { cursor } = await getSyncPage(user);
  const receipt = store.setPurchase(user);

  await postReceipt(receipt).expect(200);

  expect((await getSyncPage(user, cursor)).creditTxns).toMatchObject([
    { userId: user.id, delta: 10, reason: 'purchase', externalRef: receipt.purchaseToken },
  ]);
});

it('credits a receipt once when it is posted 50 times in parallel to two instances', async () => {
  const apis = [user.api, createApiClient((await server.addInstance()).url, user.token)];
  const receipt = store.setPurchase(user);

  await runInParallel(50, (index) => postReceipt(receipt, apis[index % 2]).expect(200));

  expect(await getBalance(user)).toBe(11);
});

it('accepts an accountId in upper case', async () => {
  const receipt = store.setPurchase(user, { accountId: user.id.toUpperCase() });

  expect((await postReceipt(receipt)).body).toEqual({ credits: 11 });
});

it.each([
  [{ accountId: '00000000-0000-4000-8000-000000000000' }, 'receipt_account_mismatch'],
  [{ accountId: null }, 'receipt_account_mismatch'],
  [{ productId: 'credits_100' }, 'receipt_invalid'],
  [{ state: 'pending' }, 'purchase_pending'],
  [{ state: 'refunded' }, 'purchase_refunded'],
  [{ isTestPurchase: true }, 'test_purchase_not_allowed'],
])('credits nothing for a purchase with %j and returns %s', async (overrides, expectedCode) => {
  const response = await postReceipt(store.setPurchase(user, overrides));

  expect(response.body.code).toBe(expectedCode);
  expect(await getBalance(user)).toBe(1);
});

it('credits a test purchase of an account in storeTesterEmails', async () => {
  const tester = await createTestUser(server, TESTER_EMAIL);
  const receipt = store.setPurchase(tester, { isTestPurchase: true });

  expect((await postReceipt(receipt, tester.api)).body).toEqual({ credits: 11 });
});

it('returns 503 for a platform without a verifier', async () => {
  const receipt = { ...store.setPurchase(user), platform: 'android' };

  const response = await postReceipt(receipt).expect(503);

  expect(response.body.code).toBe('store_not_configured');
});

it('credits a retry after a store outage', async () => {
  const receipt = store.setPurchase(user);
  vi.spyOn(store, 'getPurchase').mockRejectedValueOnce(
    new ApiError('store_unavailable', 'Timeout')
  );
  await postReceipt(receipt).expect(503);

  expect((await postReceipt(receipt)).body).toEqual({ credits: 11 });
});

it('credits a pending purchase once it is paid', async () => {
  const receipt = store.setPurchase(user, { state: 'pending' });
  await postReceipt(receipt).expect(409);
  store.setPurchase(user, { externalRef: receipt.purchaseToken, state: 'purchased' });

  expect((await postReceipt(receipt)).body).toEqual({ credits: 11 });
});

it('credits the buyer after another account has posted the receipt', async () => {
  const receipt = store.setPurchase(user);
  await postReceipt(receipt, (await createTestUser(server)).api).expect(403);

  expect((await postReceipt(receipt)).body).toEqual({ credits: 11 });
});

it('allows 60 receipts an hour for an account', async () => {
  const receipt = { platform: 'ios', productId: 'credits_1', purchaseToken: 'unknown' };

  const responses = await runInParallel(61, () => postReceipt(receipt));

  expect(countStatuses(responses)).toEqual({ 400: 60, 429: 1 });
});
