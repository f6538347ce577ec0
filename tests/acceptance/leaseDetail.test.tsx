import {
  buildInspectionItem,
  buildItemPhoto,
  buildTerm,
} from '@doorsill/domain/src/testing/factories';
import {
  createFinalisedLease,
  createInspection,
  createLease,
  createTemplate,
  getSyncPage,
} from '@doorsill/server/src/testing/requests';
import { screen } from '@testing-library/react-native';

import { pressButton, pressMenuItem } from '../support/actions';
import { syncApp } from '../support/app';
import { createAccount } from '../support/backend';
import { openDraft, openFinalisedLease, openLease } from '../support/leases';

it('marks a missing value in the agreement', async () => {
  await openDraft({ depositAmount: null });

  expect(screen.getByText('[deposit amount]')).toBeOnTheScreen();
});

it('shows the paragraphs of a term separately', async () => {
  const account = await createAccount();
  const terms = [buildTerm({ body: 'One cat.\n\n\nNo dogs.' })];
  await createLease(account, { templateId: (await createTemplate(account, { terms })).id });

  await openLease(account);

  expect(screen.getAllByText(/^(One cat|No dogs)\.$/)).toHaveLength(2);
});

describe('Terminate', () => {
  it('says that the credit is not returned', async () => {
    await openFinalisedLease();

    await pressMenuItem('Terminate');

    expect(screen.getByText(/The credit is not returned/)).toBeOnTheScreen();
  });

  it('removes the reminder from the editor', async () => {
    await openFinalisedLease();
    await pressMenuItem('Terminate');
    await pressButton('Terminate');

    await pressButton('Edit');

    expect(screen.getByLabelText('Tenant phone')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Reminder lead time')).toBeNull();
  });

  it('changes the status once it is confirmed', async () => {
    const { account } = await openFinalisedLease();
    await pressMenuItem('Terminate');

    await pressButton('Terminate');
    await syncApp();

    expect((await getSyncPage(account)).leases).toMatchObject([{ status: 'terminated' }]);
  });
});

it('copies a finalised lease to a new draft', async () => {
  const { account, lease } = await openFinalisedLease();

  await pressMenuItem('Copy to new draft');
  await pressButton('Save draft');
  await syncApp();

  const { propertyId, tenants, rentAmount } = lease;
  expect((await getSyncPage(account)).leases).toMatchObject([
    lease,
    { status: 'draft', propertyId, tenants, rentAmount },
  ]);
});

describe('Delete', () => {
  it('names the inspections and photo links that go with the lease', async () => {
    const account = await createAccount();
    const { id: leaseId } = await createFinalisedLease(account);
    const items = [buildInspectionItem({ photos: [buildItemPhoto()] })];
    await createInspection(account, { leaseId, items });
    await openLease(account);

    await pressMenuItem('Delete');

    expect(await screen.findByText('Move-in inspection, 1 photo')).toBeOnTheScreen();
    expect(screen.getByText(/The credit is not returned.*photo links/)).toBeOnTheScreen();
  });

  it('removes the lease from the list and the server', async () => {
    const { account } = await openDraft();
    await pressMenuItem('Delete');

    await pressButton('Delete');

    expect(await screen.findByText('No leases yet')).toBeOnTheScreen();
    expect((await getSyncPage(account)).leases).toEqual([]);
  });

  it('asks again if another phone finalised the draft while the prompt was open', async () => {
    const { account, lease } = await openDraft();
    await pressMenuItem('Delete');
    await screen.findByText('Delete this draft?');
    await account.api.post(`/leases/${lease.id}/finalise`).expect(200);

    await pressButton('Delete');

    expect(await screen.findByText(/The credit is not returned/)).toBeOnTheScreen();
    expect((await getSyncPage(account)).leases).toHaveLength(1);
  });

  it('shows "You\'re offline" without a connection', async () => {
    const { phone } = await openDraft();
    phone.setConnected(false);

    await pressMenuItem('Delete');

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  });

  it('on another phone replaces the open screen with a message', async () => {
    const { account, lease } = await openDraft();
    await account.api.delete(`/leases/${lease.id}`).expect(204);

    await syncApp();

    expect(screen.getByText('This lease was deleted')).toBeOnTheScreen();
  });
});
