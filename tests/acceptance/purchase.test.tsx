import { buildContact } from '@doorsill/domain/src/testing/factories';
import {
  createFinalisedLease,
  createLease,
  getBalance,
} from '@doorsill/server/src/testing/requests';
import { screen } from '@testing-library/react-native';

import { pressButton, waitForCall } from '../support/actions';
import { createPhone, openApp, renderApp } from '../support/app';
import { createAccount, grantCredits } from '../support/backend';
import { openLease } from '../support/leases';

/** Taps Finalise on a draft of an account that has spent its free credit. */
async function finaliseWithoutCredits() {
  const account = await createAccount();
  await createFinalisedLease(account, { tenants: [buildContact({ name: 'Tom Chen' })] });
  await createLease(account);
  await openLease(account);
  await pressButton('Finalise');
  await screen.findByText('No credits left');
  return account;
}

/** `configurePhone` runs before the app starts. */
async function openPurchase(configurePhone = () => {}) {
  const account = await createAccount();
  const phone = await createPhone(account);
  configurePhone(phone, phone.appStore.getBilling(account.id));
  await openApp(phone);
  await pressButton('1 credit');
  return phone;
}

async function buyPack() {
  await pressButton('10 credits');
  await pressButton('Buy 10 credits · $34.99');
}

describe('Finalise at balance 0', () => {
  it('opens Purchase, which names the draft and preselects 1 credit', async () => {
    await finaliseWithoutCredits();

    expect(screen.getByText(/^Elm House is saved as a draft/)).toBeOnTheScreen();
    expect(await screen.findByRole('radio', { name: '1 credit' })).toBeChecked();
  });

  it('gives a balance of 10 after a 10-pack checkout, and finalises nothing', async () => {
    const account = await finaliseWithoutCredits();

    await buyPack();

    expect(await screen.findByText(/^You now have 10 credits/)).toBeOnTheScreen();
    expect(await getBalance(account)).toBe(10);
  });

  it('leads back to the waiting draft, which is finalised leaving 9', async () => {
    await finaliseWithoutCredits();
    await buyPack();

    await pressButton('Continue to finalise');
    await pressButton('Finalise lease');

    expect(await screen.findByRole('button', { name: '9 credits' })).toBeOnTheScreen();
  });
});

describe('Purchase', () => {
  it('computes the price per lease and the saving from the prices', async () => {
    await openPurchase();

    const pack = await screen.findByRole('radio', { name: '10 credits' });

    expect(pack).toHaveTextContent(/Save 29%\$3\.50 a lease/);
  });

  it('refreshes the balance as it opens', async () => {
    const account = await createAccount();
    await renderApp(account);
    await grantCredits(account, 10);

    await pressButton('1 credit');

    expect(await screen.findByText(/have 11 credits/)).toBeOnTheScreen();
  });

  it('shows a skeleton while the products load', async () => {
    await openPurchase((_phone, billing) =>
      jest.spyOn(billing, 'listProducts').mockReturnValue(new Promise(() => {}))
    );

    expect(screen.getByRole('progressbar', { name: 'Loading prices' })).toBeOnTheScreen();
  });

  it('loads the products again on "Try again"', async () => {
    await openPurchase((_phone, billing) =>
      jest.spyOn(billing, 'listProducts').mockRejectedValueOnce(new Error('Store timeout'))
    );

    await pressButton('Try again');

    expect(await screen.findByText('$34.99')).toBeOnTheScreen();
  });

  it('opens no checkout offline', async () => {
    const phone = await openPurchase();
    await screen.findByText('$34.99');
    phone.setConnected(false);

    await buyPack();

    expect(await screen.findByRole('alert', { name: "You're offline" })).toBeOnTheScreen();
    expect(phone.appStore.openedCheckouts).toEqual([]);
  });

  it('says that buying is unavailable in a build without Billing', async () => {
    await openPurchase((phone) => (phone.services.createBilling = null));

    expect(screen.getByText('Buying is unavailable')).toBeOnTheScreen();
  });

  it('updates the badge and Account at once', async () => {
    const phone = await openPurchase();
    await buyPack();
    await screen.findByText('Credits added');
    phone.setConnected(false);

    await pressButton('Done');
    await screen.findByRole('button', { name: '11 credits' });
    await pressButton('Account');

    expect(screen.getByLabelText('Balance: 11 credits')).toBeOnTheScreen();
  });
});

describe('the checkout', () => {
  it('returns silently when it is cancelled', async () => {
    const phone = await openPurchase();
    phone.appStore.queuedChoices.push('Cancel');

    await buyPack();
    await waitForCall(phone.appStore.openedCheckouts);
    await screen.findByRole('button', { name: /^Buy 10/, busy: false });

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('does not open again during a pending payment unless the user agrees', async () => {
    const phone = await openPurchase();
    phone.appStore.queuedChoices.push('Leave pending');
    await buyPack();

    await buyPack();

    expect(await screen.findByText('A payment is still pending')).toBeOnTheScreen();
    expect(phone.appStore.openedCheckouts).toHaveLength(1);
  });

  it.each([
    ['Fail', 'Payment declined'],
    ['Leave pending', 'Payment pending'],
  ])('with the result "%s" shows "%s"', async (choice, expectedTitle) => {
    const phone = await openPurchase();
    phone.appStore.queuedChoices.push(choice);

    await buyPack();

    expect(await screen.findByRole('alert', { name: expectedTitle })).toBeOnTheScreen();
  });
});

describe('a payment that is not yet credited', () => {
  async function payDuringStoreOutage() {
    const phone = await openPurchase();
    phone.network.respondWithError('POST /credits', 'store_unavailable', { count: Infinity });
    await buyPack();
    await screen.findByText('Paid, not yet credited');
    return phone;
  }

  it('disables a second payment', async () => {
    await payDuringStoreOutage();

    expect(screen.getByRole('button', { name: /^Buy 10/ })).toBeDisabled();
  });

  it('is credited without another tap', async () => {
    const phone = await payDuringStoreOutage();

    phone.network.clearFaults();

    expect(await screen.findByText(/^You now have 11 credits/)).toBeOnTheScreen();
  });
});
