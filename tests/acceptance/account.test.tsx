import { createFinalisedLease, getSyncPage } from '@doorsill/server/src/testing/requests';
import { screen } from '@testing-library/react-native';

import { pressButton, typeText } from '../support/actions';
import { renderApp } from '../support/app';
import {
  createAccount,
  createEmail,
  grantCredits,
  listMails,
  runReminderJob,
} from '../support/backend';
import { buildLeaseDates } from '../support/leases';

async function openAccount(account) {
  const phone = await renderApp(account);
  await pressButton('Account');
  return phone;
}

describe('the credit history', () => {
  it('lists each transaction, newest first', async () => {
    const account = await createAccount();
    await createFinalisedLease(account);
    await grantCredits(account, 10);
    await grantCredits(account, 1);
    await openAccount(account);

    await pressButton('See all');

    const deltas = screen.getAllByText(/^[+−]\d+$/).map(({ props }) => props.children);
    expect(deltas).toEqual(['+1', '+10', '−1', '+1']);
  });

  it('names the property of a deleted lease', async () => {
    const account = await createAccount();
    const lease = await createFinalisedLease(account);
    await account.api.delete(`/leases/${lease.id}`).expect(204);

    await openAccount(account);

    expect(screen.getByText(/^Elm House · /)).toBeOnTheScreen();
  });
});

describe('the expiry reminder', () => {
  it('is sent once for a lease that ends in 20 days, which is then expiring', async () => {
    const account = await createAccount();
    await createFinalisedLease(account, { ...buildLeaseDates(20), reminderDays: 30 });

    await runReminderJob();
    await runReminderJob();

    expect(await listMails(account.email)).toHaveLength(1);
    expect((await getSyncPage(account)).leases).toMatchObject([{ status: 'expiring' }]);
  });

  it('goes to the address that is set on Account', async () => {
    const account = await createAccount();
    const notifyEmail = createEmail();
    await openAccount(account);
    await pressButton('Send reminders to');
    await typeText('Email', notifyEmail);
    await pressButton('Save');
    await screen.findByText('Address saved');
    await createFinalisedLease(account, buildLeaseDates(20));

    await runReminderJob();

    expect(await listMails(notifyEmail)).toHaveLength(1);
  });
});

it('returns to Sign in after Sign out is confirmed', async () => {
  await openAccount(await createAccount());
  await pressButton('Sign out');

  await pressButton('Sign out');

  expect(await screen.findByText('Sign in or sign up')).toBeOnTheScreen();
});

describe('deleting the account', () => {
  it('names the unused credits first', async () => {
    await openAccount(await createAccount());

    await pressButton('Delete account');

    expect(await screen.findByText(/You lose 1 unused credit/)).toBeOnTheScreen();
  });

  it('ends the sessions of every phone', async () => {
    const account = await createAccount();
    await openAccount(account);
    await pressButton('Delete account');
    await screen.findByText('Delete your account?');

    await pressButton('Delete account');

    expect(await screen.findByText('Sign in or sign up')).toBeOnTheScreen();
    expect((await account.api.get('/me')).status).toBe(401);
  });
});
