import { fakeReceiptVerifier } from '@doorsill/dev/fakes/fakeReceiptVerifier';
import { it, server } from '@doorsill/dev/testing/appFixtures';
import { waitUntil } from '@doorsill/dev/testing/waitUntil';
import { ApiError } from '@doorsill/server/src/http/apiError';
import { getBalance } from '@doorsill/server/src/testing/requests';
import { createTestUser } from '@doorsill/server/src/testing/testUser';
import { afterEach, describe, expect, vi } from 'vitest';

import { NetworkError } from '../errors';

const RECEIPT_REQUEST = 'POST /credits/purchase';
const FIRST_RETRY_DELAY_MS = 2_000;

afterEach(() => vi.restoreAllMocks());

const buyPack = (app) => app.session.purchases.buyProduct('credits_10');
const getBilling = (app, user) => app.phone.appStore.getBilling(user.id);

/** Makes the store report `state` for the next receipt that the server verifies. */
function reportPurchaseState(state) {
  const { getPurchase } = fakeReceiptVerifier;
  vi.spyOn(fakeReceiptVerifier, 'getPurchase').mockImplementationOnce(async (purchaseToken) => ({
    ...(await getPurchase(purchaseToken)),
    state,
  }));
}

/** Waits until the purchase is finished, then expects the free credit and one pack. */
async function expectCreditedOnce(app, user) {
  await waitUntil(async () => (await getBilling(app, user).listUnfinishedReceipts()).length === 0);
  expect(await getBalance(user)).toBe(11);
  expect(app.session.userStore.getState().credits).toBe(11);
}

describe('checkout', () => {
  it('credits a paid purchase', async ({ app, user }) => {
    expect(await buyPack(app)).toBe('credited');

    await expectCreditedOnce(app, user);
  });

  it.for([
    ['declined', 'Fail'],
    ['cancelled', 'Cancel'],
    ['pending', 'Leave pending'],
  ])('credits nothing for a %s payment', async ([expectedOutcome, choice], { app, user }) => {
    app.phone.appStore.queuedChoices.push(choice);

    expect(await buyPack(app)).toBe(expectedOutcome);
    expect(await getBalance(user)).toBe(1);
  });

  it('credits a pending payment that is approved after a later purchase', async ({ app, user }) => {
    app.phone.appStore.queuedChoices.push('Leave pending');
    await buyPack(app);
    await buyPack(app);
    await vi.advanceTimersByTimeAsync(2 * FIRST_RETRY_DELAY_MS);

    await app.phone.appStore.approvePendingPayments();
    vi.advanceTimersByTime(2 * FIRST_RETRY_DELAY_MS);
    await waitUntil(() => app.session.userStore.getState().credits > 11);

    expect(await getBalance(user)).toBe(21);
  });

  it('finishes a refunded purchase without crediting it', async ({ app, user }) => {
    reportPurchaseState('refunded');

    expect(await buyPack(app)).toBe('refunded');
    expect(await getBilling(app, user).listUnfinishedReceipts()).toEqual([]);
    expect(await getBalance(user)).toBe(1);
  });

  it('does not open while the server is unreachable', async ({ app }) => {
    app.phone.network.isReachable = false;

    await expect(buyPack(app)).rejects.toThrow(NetworkError);

    expect(app.phone.appStore.openedCheckouts).toEqual([]);
  });

  it('does not open again while a payment is uncredited', async ({ app }) => {
    app.phone.network.failRequest(RECEIPT_REQUEST, { count: 2 });
    await buyPack(app);

    expect(await buyPack(app)).toBe('uncredited');
    expect(app.phone.appStore.openedCheckouts).toHaveLength(1);
  });

  it('credits the earlier payment instead of charging again', async ({ app, user }) => {
    app.phone.network.dropResponse(RECEIPT_REQUEST);
    await buyPack(app);

    expect(await buyPack(app)).toBe('credited');

    await expectCreditedOnce(app, user);
  });
});

describe('the buyer is credited exactly once', () => {
  it.for([
    ['the server call fails', (network) => network.failRequest(RECEIPT_REQUEST)],
    ['the response is lost', (network) => network.dropResponse(RECEIPT_REQUEST)],
    ['a captive portal answers', (network) => network.respondWithStatus(RECEIPT_REQUEST, 200)],
  ])('when the payment succeeds and %s', async ([, addFault], { app, user }) => {
    addFault(app.phone.network);
    expect(await buyPack(app)).toBe('uncredited');

    vi.advanceTimersByTime(FIRST_RETRY_DELAY_MS);

    await expectCreditedOnce(app, user);
  });

  it.for([
    ['has an outage', 'store_unavailable', 'uncredited'],
    ['does not know the receipt yet', 'receipt_invalid', 'unverified'],
  ])('when the store %s', async ([, code, expectedOutcome], { app, user }) => {
    const error = new ApiError(code, `Injected ${code}`);
    vi.spyOn(fakeReceiptVerifier, 'getPurchase').mockRejectedValueOnce(error);
    expect(await buyPack(app)).toBe(expectedOutcome);

    vi.advanceTimersByTime(FIRST_RETRY_DELAY_MS);

    await expectCreditedOnce(app, user);
  });

  it('when the app is killed after the payment', async ({ app, user }) => {
    await getBilling(app, user).purchase('credits_10');

    await app.restartRuntime();

    await expectCreditedOnce(app, user);
  });

  it('when the app is killed between the credit and finishPurchase', async ({ app, user }) => {
    const response = app.phone.network.holdResponse(RECEIPT_REQUEST);
    void buyPack(app);
    await response.waitUntilHeld();

    await app.restartRuntime();

    await expectCreditedOnce(app, user);
  });

  it('when one transaction is delivered several times', async ({ app, user }) => {
    const billing = getBilling(app, user);
    const { receipt } = await billing.purchase('credits_10');
    vi.spyOn(billing, 'listUnfinishedReceipts').mockResolvedValueOnce([receipt, receipt, receipt]);

    app.phone.moveToForeground();

    await expectCreditedOnce(app, user);
  });

  it('when the purchase is first delivered to another signed-in user', async ({ app, user }) => {
    const buyer = await createTestUser(server);
    const { receipt } = await getBilling(app, buyer).purchase('credits_10');
    app.phone.moveToForeground();
    const { receiptStore } = app.session.purchases;
    await waitUntil(() => receiptStore.getState()[receipt.purchaseToken] === 'otherAccount');

    await app.runtime.auth.signOut(app.session);
    await app.phone.signInAs(buyer);
    await app.restartRuntime();

    await expectCreditedOnce(app, buyer);
    expect(await getBalance(user)).toBe(1);
  });

  it('when the phone reconnects after going offline during the payment', async ({ app, user }) => {
    app.phone.setConnected(false);
    await getBilling(app, user).purchase('credits_10');

    app.phone.setConnected(true);

    await expectCreditedOnce(app, user);
  });

  it('when the checkout throws after taking the payment', async ({ app, user }) => {
    const billing = getBilling(app, user);
    const { purchase } = billing;
    vi.spyOn(billing, 'purchase').mockImplementationOnce(async (productId) => {
      await purchase(productId);
      throw new Error('The billing service disconnected');
    });
    await expect(buyPack(app)).rejects.toThrow('disconnected');

    vi.advanceTimersByTime(FIRST_RETRY_DELAY_MS);

    await expectCreditedOnce(app, user);
  });

  it('when finishPurchase fails', async ({ app, user }) => {
    const error = new Error('The billing service disconnected');
    vi.spyOn(getBilling(app, user), 'finishPurchase').mockRejectedValueOnce(error);
    await buyPack(app);

    vi.advanceTimersByTime(FIRST_RETRY_DELAY_MS);

    await expectCreditedOnce(app, user);
  });

  it('when a pending payment is approved', async ({ app, user }) => {
    app.phone.appStore.queuedChoices.push('Leave pending');
    await buyPack(app);

    await app.phone.appStore.approvePendingPayments();
    vi.advanceTimersByTime(FIRST_RETRY_DELAY_MS);

    await expectCreditedOnce(app, user);
  });

  it('when the server first finds the purchase pending', async ({ app, user }) => {
    reportPurchaseState('pending');
    expect(await buyPack(app)).toBe('pending');

    vi.advanceTimersByTime(FIRST_RETRY_DELAY_MS);

    await expectCreditedOnce(app, user);
  });
});
