import { buildContact, buildTerm } from '@doorsill/domain/src/testing/factories';
import {
  createFinalisedLease,
  createLease,
  createTemplate,
  getBalance,
  updateRecord,
} from '@doorsill/server/src/testing/requests';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { pressButton, typeText, waitForCall } from '../support/actions';
import { renderApp, syncApp } from '../support/app';
import { createAccount } from '../support/backend';
import { buildLeaseDates, openDraft, openLease } from '../support/leases';

async function openFinaliseSheet(overrides = {}) {
  const context = await openDraft(overrides);
  await pressButton('Finalise');
  await screen.findByText('Finalise this lease?');
  return context;
}

it('leads from the empty list to the composer in six taps', async () => {
  const phone = await renderApp(await createAccount());

  await pressButton('Create lease');
  await pressButton('Property: Add property');
  await typeText('Name', 'Elm House');
  await typeText('Address', '14 Elm Road');
  await pressButton('Save');
  await typeText('Rent', '1250');
  await typeText('Deposit', '1440');
  await typeText('Tenant name', 'Maya Chen');
  await typeText('Tenant email', 'maya@example.com');
  await typeText('Landlord name', 'Sam Okafor');
  await pressButton('Finalise');
  await pressButton('Finalise lease');
  await pressButton('Email to tenant');

  expect(await waitForCall(phone.mailComposer.composedMails)).toMatchObject({
    recipients: ['maya@example.com'],
    subject: 'Lease agreement for Elm House',
  });
});

describe('finalising', () => {
  it('activates the lease with the free credit, leaving 0', async () => {
    await openFinaliseSheet();

    await pressButton('Finalise lease');
    await pressButton('Done');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: '0 credits' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Elm House' })).toHaveTextContent(/Active/);
  });

  it('sends one request for a double tap', async () => {
    const { phone } = await openFinaliseSheet();
    const button = screen.getByRole('button', { name: 'Finalise lease' });
    const request = phone.network.holdRequest('POST /leases');

    // In one act, both taps arrive before the button renders as busy.
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    request.release();
    await screen.findByText('Lease finalised');
    await syncApp();

    expect(phone.network.countRequests('POST /leases')).toBe(1);
  });

  it('shows the success state after a lost response', async () => {
    const { phone } = await openFinaliseSheet();
    phone.network.dropResponse('POST /leases');

    await pressButton('Finalise lease');

    expect(await screen.findByText('Lease finalised')).toBeOnTheScreen();
  });

  it('shows the new values and takes no credit if another phone edited the lease', async () => {
    const { account, lease } = await openFinaliseSheet();
    await updateRecord(account, 'leases', lease, { rentAmount: '990.00' }).expect(200);

    await pressButton('Finalise lease');
    await screen.findByText('This lease has just changed');

    expect(screen.getByText('$990 a month')).toBeOnTheScreen();
    expect(await getBalance(account)).toBe(1);
  });

  it('opens Purchase if another phone spent the credit', async () => {
    const { account } = await openFinaliseSheet();
    await createFinalisedLease(account);

    await pressButton('Finalise lease');

    expect(await screen.findByText('No credits left')).toBeOnTheScreen();
  });

  it('saves the draft and shows "You\'re offline" without a connection', async () => {
    const { phone } = await openDraft();
    phone.setConnected(false);
    await pressButton('Edit');
    await typeText('Rent', '990');

    await pressButton('Finalise');

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByText('$990')).toBeOnTheScreen();
  });
});

describe('the confirmation sheet', () => {
  it('shows the values that become locked, the cost and the balance afterwards', async () => {
    await openFinaliseSheet({
      tenants: [buildContact(), buildContact({ name: 'Tom Chen' })],
      startDate: '2127-03-01',
      endDate: '2128-02-29',
    });

    const expectedTexts = [
      'Elm House',
      'Standard residential lease',
      'Sam Okafor',
      'Maya Chen',
      'Tom Chen',
      '1 Mar 2127 – 29 Feb 2128',
      '$1,250 a month',
      '$2,500',
      'Uses your free credit',
      'Balance afterwards: 0 credits',
    ];

    expect(expectedTexts.filter((text) => !screen.queryByText(text))).toEqual([]);
  });

  it('warns of an end date that has passed', async () => {
    await openFinaliseSheet(buildLeaseDates(-1));

    expect(screen.getByText('The end date has already passed')).toBeOnTheScreen();
  });

  it('leads to the field of a missing value', async () => {
    await openFinaliseSheet({ rentAmount: null });
    const { contexts: focusedInputs } = TextInput.prototype.focus.mockClear().mock;

    await pressButton('Add rent amount');

    expect((await waitForCall(focusedInputs)).props['aria-label']).toBe('Rent');
  });

  it('finalises a lease with a missing value on "Finalise anyway"', async () => {
    await openFinaliseSheet({ rentAmount: null });

    await pressButton('Finalise anyway');

    expect(await screen.findByText('Lease finalised')).toBeOnTheScreen();
  });

  it('leads to the term of an unknown placeholder', async () => {
    const account = await createAccount();
    const template = await createTemplate(account, { terms: [buildTerm({ body: '{petName}' })] });
    await createLease(account, { templateId: template.id });
    await openLease(account);
    await pressButton('Finalise');

    await pressButton('Edit the template');

    expect(await screen.findByLabelText('Text')).toHaveDisplayValue('{petName}');
  });

  it("closes on Android's back button without taking a credit", async () => {
    const { account, phone } = await openFinaliseSheet();

    phone.pressBackButton();

    expect(await screen.findByText('Draft')).toBeOnTheScreen();
    expect(await getBalance(account)).toBe(1);
  });
});
