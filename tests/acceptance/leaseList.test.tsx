import { buildContact } from '@doorsill/domain/src/testing/factories';
import { createFinalisedLease, createLease } from '@doorsill/server/src/testing/requests';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { pressButton, typeText, waitForCall } from '../support/actions';
import { createPhone, launchApp, openApp, renderApp } from '../support/app';
import { createAccount } from '../support/backend';
import { buildLeaseDates } from '../support/leases';

const TENANT_NAME = "Zoë O'Brien & 李 <Jr>";

async function openList(tenants, unhandledSchemes = []) {
  const account = await createAccount();
  await createLease(account, { tenants });
  const phone = await createPhone(account);
  phone.linkOpener.unhandledSchemes = unhandledSchemes;
  await openApp(phone);
  await screen.findByText('Elm House');
  return phone;
}

async function openListWithTwoLeases() {
  const account = await createAccount();
  await createFinalisedLease(account, buildLeaseDates(20));
  await createLease(account, { tenants: [buildContact({ name: TENANT_NAME })] });
  await renderApp(account);
  await screen.findByText(TENANT_NAME);
}

describe('the Leases list', () => {
  it('shows the days left of an expiring lease', async () => {
    await openListWithTwoLeases();

    expect(screen.getByRole('button', { name: 'Maya Chen' })).toHaveTextContent(
      /Expiring.*20 days left/
    );
  });

  it('finds a tenant without accents and with a curly apostrophe', async () => {
    await openListWithTwoLeases();

    await typeText('Search property or tenant', 'zoe o’brien');

    expect(await screen.findByText(TENANT_NAME)).toBeOnTheScreen();
    expect(screen.queryByText('Maya Chen')).toBeNull();
  });

  it('filters by status', async () => {
    await openListWithTwoLeases();

    await fireEventAsync.press(screen.getByRole('radio', { name: 'Expiring' }));

    expect(await screen.findByText('Maya Chen')).toBeOnTheScreen();
    expect(screen.queryByText(TENANT_NAME)).toBeNull();
  });

  it('offers every lease again when nothing matches', async () => {
    await openListWithTwoLeases();
    await typeText('Search property or tenant', 'harbour');

    await pressButton('Show all leases');

    expect(await screen.findByText('Maya Chen')).toBeOnTheScreen();
  });

  it("shows another phone's lease after pull to refresh", async () => {
    const account = await createAccount();
    await renderApp(account);
    await createLease(account);

    await fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await screen.findByText('Maya Chen')).toBeOnTheScreen();
  });

  it('shows a skeleton instead of the empty state during the first sync', async () => {
    const phone = await createPhone(await createAccount());
    phone.network.holdRequest('GET /sync');

    await launchApp(phone);

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(screen.queryByText('No leases yet')).toBeNull();
  });
});

describe("a card's contact buttons", () => {
  it('omit Call for a tenant without a phone number', async () => {
    await openList([buildContact({ phone: '' })]);

    expect(screen.queryByRole('button', { name: 'Call tenant' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Call landlord' })).toBeOnTheScreen();
  });

  it('omit Email for a tenant without an address', async () => {
    await openList([buildContact({ email: '' })]);

    expect(screen.queryByRole('button', { name: 'Email tenant' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Email landlord' })).toBeOnTheScreen();
  });

  it('omit Call on a device without a dialler', async () => {
    await openList([buildContact()], ['tel']);

    expect(screen.queryAllByRole('button', { name: /^Call/ })).toEqual([]);
  });

  it('ask whom to call when several tenants have a number', async () => {
    const secondTenant = buildContact({ name: 'Tom Chen', phone: '(555) 010-0143' });
    const phone = await openList([buildContact(), secondTenant]);

    await pressButton('Call tenant');
    await pressButton('Tom Chen');

    expect(await waitForCall(phone.linkOpener.openedUrls)).toBe('tel:5550100143');
  });

  it('encode the address in the mailto URL', async () => {
    const phone = await openList([buildContact({ email: 'maya&bcc=tom@example.com' })]);

    await pressButton('Email tenant');

    expect(phone.linkOpener.openedUrls).toEqual(['mailto:maya%26bcc%3Dtom@example.com']);
  });

  it('show the address if no app opens it', async () => {
    await openList([buildContact()], ['mailto']);

    await pressButton('Email tenant');

    expect(await screen.findByText('maya@example.com')).toBeOnTheScreen();
  });
});
