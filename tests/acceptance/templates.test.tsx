import { DEFAULT_TEMPLATE } from '@doorsill/domain';
import { buildTerm } from '@doorsill/domain/src/testing/factories';
import {
  createFinalisedLease,
  createLease,
  createProperty,
  createTemplate,
  getSyncPage,
} from '@doorsill/server/src/testing/requests';
import { fireEventAsync, screen } from '@testing-library/react-native';

import { pressButton, pressMenuItem, typeText } from '../support/actions';
import { renderApp, syncApp } from '../support/app';
import { createAccount } from '../support/backend';

describe('a duplicate of the default template with an edited "Pets" term', () => {
  async function saveDuplicate() {
    const account = await createAccount();
    await createProperty(account);
    await renderApp(account);
    await pressButton('Templates');
    await pressButton(DEFAULT_TEMPLATE.name);
    await pressButton('Duplicate');
    await typeText('Name', 'Pet-friendly lease');
    await pressButton(/^\d+\. Pets$/);
    await typeText('Text', '{tenantName} may keep two cats.');
    await pressButton('Save');
  }

  it("shows the edited text in a lease's preview", async () => {
    await saveDuplicate();

    await pressButton('Leases');
    await pressButton('Create lease');
    await pressButton(/^Template:/);
    await pressButton('Pet-friendly lease');
    await typeText('Tenant name', 'Maya Chen');
    await pressButton('Save draft');

    expect(await screen.findByText('Maya Chen may keep two cats.')).toBeOnTheScreen();
  });

  it('leaves the default template unchanged', async () => {
    await saveDuplicate();

    await pressButton(DEFAULT_TEMPLATE.name);

    expect(screen.getByText(/^The Tenant keeps no pet/)).toBeOnTheScreen();
  });
});

describe('the template editor', () => {
  /** `createTemplateLease` creates a lease that uses the template. */
  async function editFirstTerm(createTemplateLease = null) {
    const account = await createAccount();
    const terms = [
      buildTerm({ title: 'Pets', body: 'One cat is allowed.' }),
      buildTerm({ title: 'Keys', body: 'There are two keys.', order: 1 }),
    ];
    const { id: templateId } = await createTemplate(account, { terms });
    await createTemplateLease?.(account, { templateId });
    await renderApp(account);
    await pressButton('Templates');
    await pressButton('Pet-friendly lease');
    await pressButton('1. Pets');
    return account;
  }

  async function saveTermTitles(account) {
    await pressButton('Save');
    await syncApp();
    return (await getSyncPage(account)).templates[0].terms.map(({ title }) => title);
  }

  it('inserts a placeholder at the cursor', async () => {
    await editFirstTerm();
    const nativeEvent = { selection: { start: 4, end: 4 } };
    await fireEventAsync(screen.getByLabelText('Text'), 'selectionChange', { nativeEvent });

    await pressButton('Insert placeholder');
    await pressButton('Tenant name');

    expect(screen.getByLabelText('Text')).toHaveDisplayValue('One {tenantName}cat is allowed.');
  });

  it('flags an unknown placeholder as it is typed', async () => {
    await editFirstTerm();

    await typeText('Text', '{tenantname} and {landlordName}');

    expect(screen.getByText('Unknown placeholder {tenantname}')).toBeOnTheScreen();
  });

  it('adds a term', async () => {
    const account = await editFirstTerm();

    await pressButton('Add term');
    await typeText('Title', 'Parking');
    await typeText('Text', 'One space is included.');

    expect(await saveTermTitles(account)).toEqual(['Pets', 'Keys', 'Parking']);
  });

  it('reorders terms', async () => {
    const account = await editFirstTerm();

    await pressButton('Move term down');

    expect(await saveTermTitles(account)).toEqual(['Keys', 'Pets']);
  });

  it('deletes a term after asking', async () => {
    const account = await editFirstTerm();

    await pressButton('Delete term');
    await pressButton('Delete');

    expect(await saveTermTitles(account)).toEqual(['Keys']);
  });

  it('opens the first invalid term on Save', async () => {
    await editFirstTerm();
    await typeText('Text', '');
    await pressButton('2. Keys');

    await pressButton('Save');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Pets');
    expect(screen.getByRole('alert')).toBeOnTheScreen();
  });

  it.each([
    ['a draft', 'No pets.', createLease],
    ['a finalised lease', 'One cat is allowed.', createFinalisedLease],
  ])('after an edit leaves %s with the text "%s"', async (_name, expectedText, createFunction) => {
    await editFirstTerm(createFunction);
    await typeText('Text', 'No pets.');

    await pressButton('Save');
    await pressButton('Leases');
    await pressButton('Maya Chen');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('returns to the list after a duplicate is saved', async () => {
    await editFirstTerm();

    await pressMenuItem('Duplicate');
    await pressButton('Save');

    expect(await screen.findByText('Pet-friendly lease (copy)')).toBeOnTheScreen();
  });

  it('blocks Delete while a draft uses the template', async () => {
    await editFirstTerm(createLease);

    await pressMenuItem('Delete');

    expect(await screen.findByText('This template is in use')).toBeOnTheScreen();
  });
});
