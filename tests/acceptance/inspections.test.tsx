import { getSyncPage } from '@doorsill/server/src/testing/requests';
import { screen } from '@testing-library/react-native';

import { pressButton, pressMenuItem, typeText } from '../support/actions';
import { openApp, syncApp } from '../support/app';
import { completeInspection, openInspectedLease, startMoveIn } from '../support/inspections';
import { openDraft } from '../support/leases';

describe('a move-in', () => {
  it('rates a space and opens the next in two taps', async () => {
    await startMoveIn(['Kitchen', 'Hall']);

    await pressButton('Fair');
    await pressButton('Next: Hall');

    expect(screen.getByText('1 of 2 rated')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Hall' })).toBeOnTheScreen();
  });

  it('keeps a rating and a comment across an offline restart without a Save button', async () => {
    const { phone } = await startMoveIn();
    phone.setConnected(false);
    await pressButton('Poor');
    await typeText('Comment', 'Cracked tile.');

    await openApp(phone);
    await pressButton('Maya Chen');
    await pressButton('Move-in');

    expect(screen.getByRole('radio', { name: 'Poor' })).toBeChecked();
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Cracked tile.');
  });

  it.each(['Next: Hall', 'Back'])(
    'asks before "%s" drops a comment that is too long',
    async (name) => {
      await startMoveIn(['Kitchen', 'Hall']);
      await typeText('Comment', 'a'.repeat(1001));

      await pressButton(name);
      await pressButton('Keep editing');

      expect(screen.getByLabelText('Comment')).toHaveDisplayValue('a'.repeat(1001));
    }
  );

  it('leads to the spaces editor for a property without spaces', async () => {
    await startMoveIn([]);

    await pressButton('Add spaces');

    expect(await screen.findByText('How many?')).toBeOnTheScreen();
  });

  it('gains a forgotten space', async () => {
    await startMoveIn();

    await pressMenuItem('Add a space');
    await typeText('Label (optional)', 'Balcony');
    await pressButton('Add 1 space');

    expect(await screen.findByRole('heading', { name: 'Balcony' })).toBeOnTheScreen();
  });

  it('can be deleted while it is a draft', async () => {
    await startMoveIn();

    await pressMenuItem('Delete inspection');
    await pressButton('Delete');

    expect(await screen.findByText('Not started')).toBeOnTheScreen();
  });
});

describe('Complete', () => {
  it('names the unrated spaces and opens the first', async () => {
    await startMoveIn(['Kitchen', 'Hall', 'Garage']);
    await pressButton('Good');

    await pressMenuItem('Complete');
    await screen.findByText(/^Rate Hall and Garage/);
    await pressButton('Go to Hall');

    expect(screen.getByRole('heading', { name: 'Hall' })).toBeOnTheScreen();
  });

  it('replaces the editor with the locked report, offline too', async () => {
    const { phone } = await startMoveIn();
    phone.setConnected(false);
    await pressButton('Good');

    await completeInspection();

    expect(screen.getByText('Completed')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Comment')).toBeNull();
  });
});

describe('a move-out', () => {
  it('is blocked with a warning until the move-in is completed', async () => {
    const { account } = await openDraft();

    await pressButton('Move-out');
    await syncApp();

    expect(screen.getByText('Complete the move-in first')).toBeOnTheScreen();
    expect((await getSyncPage(account)).inspections).toEqual([]);
  });

  it('offers to start the move-in from the warning', async () => {
    await openDraft();
    await pressButton('Move-out');

    await pressButton('Start move-in');

    expect(await screen.findByRole('heading', { name: 'Move-in' })).toBeOnTheScreen();
  });

  it("shows the move-in's comment and thumbnails on a second phone", async () => {
    await openInspectedLease();

    await pressButton('Move-out');

    expect(await screen.findByText('New worktop.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Photo 1, uploaded')).toBeOnTheScreen();
  });
});
