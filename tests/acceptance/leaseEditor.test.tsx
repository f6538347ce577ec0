import { buildContact } from '@doorsill/domain/src/testing/factories';
import { createInspection, getSyncPage } from '@doorsill/server/src/testing/requests';
import { screen } from '@testing-library/react-native';

import { pressButton, typeText, waitForCall } from '../support/actions';
import { renderApp, syncApp } from '../support/app';
import { createAccount, readPdfPages } from '../support/backend';
import { openDraft, openFinalisedLease, openLease } from '../support/leases';

async function editDraft(overrides = {}) {
  const context = await openDraft(overrides);
  await pressButton('Edit');
  return context;
}

describe('validation', () => {
  it('blocks Save when the end date is before the start date', async () => {
    const { phone } = await editDraft({ startDate: '2025-05-01', endDate: '2026-02-15' });
    await pressButton(/^Start:/);
    await pressButton('Next month');
    await pressButton('1 June 2025');
    await pressButton(/^End:/);
    await pressButton('Previous year');
    await pressButton('Previous month');
    await pressButton('1 January 2025');

    await pressButton('Save draft');
    await syncApp();

    expect(screen.getByRole('alert')).toHaveTextContent(/End date must be after the start date/);
    expect(phone.network.countRequests('PUT')).toBe(0);
  });

  it('shows each error under its field', async () => {
    await renderApp(await createAccount());
    await pressButton('Create lease');
    await typeText('Rent', '-5');
    await typeText('Tenant email', 'maya@example');

    await pressButton('Save draft');

    const [property, rent, name, email] = screen.getAllByRole('alert');
    expect(property).toHaveTextContent(/Choose a property/);
    expect(rent).toHaveTextContent(/be negative/);
    expect(name).toHaveTextContent(/Enter the tenant's name/);
    expect(email).toHaveTextContent(/Enter an email address/);
  });

  it('keeps invalid text as it was typed', async () => {
    await editDraft();
    await typeText('Rent', '1.2k');

    await pressButton('Save draft');

    expect(screen.getByLabelText('Rent')).toHaveDisplayValue('1.2k');
  });
});

describe('amounts', () => {
  it.each([
    ['1.250,50', 'euro', 'EUR', '€1,250.50'],
    ['85000', 'yen', 'JPY', '¥85,000'],
  ])('shows %s in %s on the screen and in the PDF', async (text, query, code, expectedAmount) => {
    const { phone } = await editDraft();
    await typeText('Rent', text);
    await pressButton(/^Currency:/);
    await typeText('Search', query);
    await pressButton(code);

    await pressButton('Save draft');
    await pressButton('Print');

    const [firstPage] = await readPdfPages(await waitForCall(phone.printer.printedDocuments));
    expect(screen.getAllByText(expectedAmount)).toHaveLength(2);
    expect(firstPage.text).toContain(`${expectedAmount} a month`);
  });

  it('shows the parsed value on blur', async () => {
    await editDraft();

    await typeText('Deposit', '1 440,5');

    expect(screen.getByLabelText('Deposit')).toHaveDisplayValue('1,440.50');
  });
});

describe('a draft', () => {
  it('ends on 29 February 2028 with the 6-month preset from 31 August 2027', async () => {
    await editDraft({ startDate: '2027-08-31', endDate: '2027-12-31' });

    await pressButton('6 months');

    expect(screen.getByRole('button', { name: 'End: 29 Feb 2028' })).toBeOnTheScreen();
  });

  it('returns from "Add property" with it selected and the form intact', async () => {
    await editDraft();
    await typeText('Tenant name', 'Priya Nair');

    await pressButton(/^Property:/);
    await pressButton('Add property');
    await typeText('Name', 'Harbour Studio');
    await pressButton('Save');

    expect(await screen.findByLabelText('Property: Harbour Studio')).toBeOnTheScreen();
    expect(screen.getByLabelText('Tenant name')).toHaveDisplayValue('Priya Nair');
  });

  it('locks the property once the lease has an inspection', async () => {
    const account = await createAccount();
    await createInspection(account);
    await openLease(account);

    await pressButton('Edit');

    expect(screen.getByLabelText('Property: Elm House')).toBeDisabled();
  });

  it('offers no seventh tenant', async () => {
    await editDraft({ tenants: Array.from({ length: 5 }, () => buildContact()) });

    await pressButton('Add another tenant');

    expect(screen.getByLabelText('Tenant 6 name')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Add another tenant')).toBeNull();
  });

  it('asks before it removes a tenant with details', async () => {
    await editDraft({ tenants: [buildContact(), buildContact({ name: 'Tom Chen' })] });

    await pressButton('Remove tenant 2');

    expect(screen.getByText('Remove Tom Chen?')).toBeOnTheScreen();
  });

  it('asks before it discards unsaved edits', async () => {
    await editDraft();
    await typeText('Tenant name', 'Priya Nair');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Tenant name')).toHaveDisplayValue('Priya Nair');
  });
});

describe('a finalised lease', () => {
  it('changes no other field when a phone number is edited', async () => {
    const { account, lease } = await openFinalisedLease();
    await pressButton('Edit');
    await typeText('Tenant phone', '+1 555 010 0777');

    await pressButton('Save');
    await syncApp();

    const { version, updatedAt, lastClientId, ...unchangedFields } = lease;
    expect((await getSyncPage(account)).leases).toMatchObject([
      { ...unchangedFields, tenants: [buildContact({ phone: '+1 555 010 0777' })] },
    ]);
  });
});
