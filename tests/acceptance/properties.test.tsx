import { buildSpace } from '@doorsill/domain/src/testing/factories';
import { createLease, createProperty, getSyncPage } from '@doorsill/server/src/testing/requests';
import { screen } from '@testing-library/react-native';

import { pressButton, typeText } from '../support/actions';
import { renderApp, syncApp } from '../support/app';
import { createAccount } from '../support/backend';

async function openPropertyEditor(account, buttonName = 'Elm House') {
  await renderApp(account);
  await pressButton('Properties');
  await pressButton(buttonName);
}

function listSpaceLabels() {
  return screen
    .getAllByLabelText(/^Rename /)
    .map(({ props }) => props.accessibilityLabel.replace('Rename ', ''));
}

it('lists Bedroom 1 to 5 and Media room in order after quick-add', async () => {
  await openPropertyEditor(await createAccount(), 'Add property');
  await typeText('Name', 'Elm House');

  await pressButton('Add spaces');
  for (let count = 1; count < 5; count += 1) await pressButton('One more');
  await pressButton('Add 5 spaces');
  await pressButton('Add spaces');
  await pressButton('Media room');
  await pressButton('Add 1 space');
  await pressButton('Save');
  await pressButton('Elm House');

  expect(listSpaceLabels()).toEqual([
    'Bedroom 1',
    'Bedroom 2',
    'Bedroom 3',
    'Bedroom 4',
    'Bedroom 5',
    'Media room',
  ]);
});

it('blocks Save without a name', async () => {
  await openPropertyEditor(await createAccount(), 'Add property');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/name/);
});

describe('the spaces of a saved property', () => {
  async function editSpaces() {
    const account = await createAccount();
    const spaces = ['Kitchen', 'Hall'].map((label, order) => buildSpace({ label, order }));
    await createProperty(account, { spaces });
    await openPropertyEditor(account);
    return { account, spaces };
  }

  async function saveSpaces(account) {
    await pressButton('Save');
    await syncApp();
    return (await getSyncPage(account)).properties[0].spaces;
  }

  it('keep their ids when they are reordered', async () => {
    const { account, spaces } = await editSpaces();

    await pressButton('Move Hall up');

    expect(await saveSpaces(account)).toEqual([
      { ...spaces[1], order: 0 },
      { ...spaces[0], order: 1 },
    ]);
  });

  it('keep their ids when they are renamed', async () => {
    const { account, spaces } = await editSpaces();

    await pressButton('Rename Hall');
    await typeText('Label', 'Landing');
    await pressButton('Save');

    expect(await saveSpaces(account)).toEqual([spaces[0], { ...spaces[1], label: 'Landing' }]);
  });

  it('are deleted after asking', async () => {
    const { account } = await editSpaces();

    await pressButton('Delete Kitchen');
    await pressButton('Delete');

    expect(await saveSpaces(account)).toMatchObject([{ label: 'Hall', order: 0 }]);
  });
});

describe('deleting a property', () => {
  it('removes an unused one', async () => {
    const account = await createAccount();
    await createProperty(account);
    await openPropertyEditor(account);

    await pressButton('Delete property');
    await pressButton('Delete');

    expect(await screen.findByText('No properties yet')).toBeOnTheScreen();
  });

  it('is blocked with a list of the leases that use it', async () => {
    const account = await createAccount();
    await createLease(account);
    await openPropertyEditor(account);

    await pressButton('Delete property');

    expect(await screen.findByText('Maya Chen 1 Mar 2027 – 29 Feb 2028')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });
});
