import {
  createInspection,
  createProperty,
  getSyncPage,
  updateRecord,
} from '@doorsill/server/src/testing/requests';
import { screen } from '@testing-library/react-native';

import { pressButton, typeText, waitForCall } from '../support/actions';
import { createPhone, launchApp, renderApp, syncApp } from '../support/app';
import { createAccount, getSignInCode } from '../support/backend';
import { openDraft } from '../support/leases';

async function openPropertyList() {
  const account = await createAccount();
  const property = await createProperty(account);
  const phone = await renderApp(account);
  await pressButton('Properties');
  return { account, property, phone };
}

async function renameProperty() {
  await pressButton('Elm House');
  await typeText('Name', 'Oak House');
  await pressButton('Save');
}

async function renamePropertyOffline() {
  const context = await openPropertyList();
  context.phone.setConnected(false);
  await renameProperty();
  await screen.findByText('Property saved');
  return context;
}

async function getServerPropertyName(account) {
  return (await getSyncPage(account)).properties[0].name;
}

describe('an offline edit', () => {
  it('is counted in the offline chip', async () => {
    await renamePropertyOffline();

    expect(screen.getByText('Offline · 1 to sync')).toBeOnTheScreen();
  });

  it('is marked on its card', async () => {
    await renamePropertyOffline();

    expect(screen.getByRole('button', { name: 'Oak House' })).toHaveTextContent(
      /Saved on this phone/
    );
  });

  it('is named in the warning before signing out', async () => {
    await renamePropertyOffline();

    await pressButton('Account');
    await pressButton('Sign out');

    expect(screen.getByText('1 change waiting to sync')).toBeOnTheScreen();
  });

  it('survives an expired token, and syncs after the next sign-in', async () => {
    const { account, phone } = await renamePropertyOffline();
    await phone.revokeToken();
    phone.setConnected(true);

    await pressButton('Send code');
    await screen.findByText('Check your email');
    await typeText('Code', await getSignInCode(account.email));
    await pressButton('Sign in');
    await screen.findByText('No leases yet');
    await syncApp();

    expect(await getServerPropertyName(account)).toBe('Oak House');
  });
});

describe('"Couldn\'t sync"', () => {
  async function reviewConflict() {
    const { account, property, phone } = await renamePropertyOffline();
    await updateRecord(account, 'properties', property, { name: 'Ash House' }).expect(200);
    phone.setConnected(true);
    await pressButton('Review');
    await screen.findByText('It was also changed on another phone.');
    return account;
  }

  it('sends this phone\'s copy on "Keep mine"', async () => {
    const account = await reviewConflict();

    await pressButton('Keep mine');
    await pressButton('Keep mine');
    await screen.findByText('Nothing left to review');
    await syncApp();

    expect(await getServerPropertyName(account)).toBe('Oak House');
  });

  it('shows the other phone\'s copy on "Discard"', async () => {
    await reviewConflict();

    await pressButton('Discard');
    await pressButton('Discard');
    await pressButton('Done');

    expect(await screen.findByText('Ash House')).toBeOnTheScreen();
  });

  it('still prints a rejected inspection', async () => {
    const { account, lease, phone } = await openDraft();
    phone.setConnected(false);
    await pressButton('Move-in');
    await typeText('Comment', 'Cracked tile.');
    await createInspection(account, { leaseId: lease.id });
    phone.setConnected(true);

    await pressButton('Review');
    await pressButton('View and print');
    await pressButton('Print');

    expect((await waitForCall(phone.printer.printedDocuments)).html).toContain('Cracked tile.');
  });
});

describe("the phone's storage", () => {
  it('when full gives a message and leaves the editor open with its text', async () => {
    const { phone } = await openPropertyList();
    phone.storage.isFull = true;

    await renameProperty();

    expect(await screen.findByText("Your phone's storage is full")).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Oak House');
  });

  it('when unreadable at launch is opened by "Try again"', async () => {
    const phone = await createPhone(await createAccount());
    phone.storage.isUnreadable = true;
    await launchApp(phone);
    await screen.findByText("Doorsill couldn't open its data");
    phone.storage.isUnreadable = false;

    await pressButton('Try again');

    expect(await screen.findByText('No leases yet')).toBeOnTheScreen();
  });
});
