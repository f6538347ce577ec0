import { screen } from '@testing-library/react-native';

import { pressButton, typeText } from '../support/actions';
import { openApp, renderApp } from '../support/app';
import { createEmail, getSignInCode, listMails, rejectRecipient } from '../support/backend';
import { advanceTime } from '../support/clock';

async function submitEmail(email) {
  await typeText('Email', email);
  await pressButton('Send code');
}

async function submitCode(code) {
  await typeText('Code', code);
  await pressButton('Sign in');
}

async function openCodeEntry() {
  const email = createEmail();
  const phone = await renderApp();
  await submitEmail(email);
  await screen.findByText('Check your email');
  return { phone, email, code: await getSignInCode(email) };
}

async function submitEmailWithoutResponse() {
  const phone = await renderApp();
  const codeRequest = phone.network.holdRequest('POST /auth/code');
  await submitEmail(createEmail());
  await codeRequest.waitUntilHeld();
}

describe('signing in', () => {
  it('gives a new account 1 credit and an empty Leases list', async () => {
    const { code } = await openCodeEntry();

    await submitCode(code);

    expect(await screen.findByText('No leases yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '1 credit' })).toBeOnTheScreen();
  });

  it('keeps the user signed in after a restart without a connection', async () => {
    const { phone, code } = await openCodeEntry();
    await submitCode(code);
    await screen.findByText('No leases yet');
    phone.setConnected(false);

    await openApp(phone);

    expect(screen.getByText('No leases yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '1 credit' })).toBeOnTheScreen();
  });

  it('shows an error under an invalid email and sends no request', async () => {
    const phone = await renderApp();

    await submitEmail('sam@example');

    expect(screen.getByRole('alert', { name: /email address/ })).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('sam@example');
    expect(phone.network.requestLines).toEqual([]);
  });

  it('shows an error under an email that the SMTP server rejects', async () => {
    const email = createEmail();
    await rejectRecipient(email);
    await renderApp();

    await submitEmail(email);

    expect(await screen.findByRole('alert', { name: /can't send mail/ })).toBeOnTheScreen();
  });

  it('shows an error under a wrong code', async () => {
    const { code } = await openCodeEntry();

    await submitCode(code === '000000' ? '111111' : '000000');

    expect(await screen.findByRole('alert', { name: /code is wrong/ })).toBeOnTheScreen();
  });
});

describe('resending the code', () => {
  it('is not offered straight after the first code', async () => {
    await openCodeEntry();

    expect(screen.getByText(/^Send a new code in 0:/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
  });

  it('mails a second code after 30 seconds', async () => {
    const { email } = await openCodeEntry();
    await advanceTime(30_000);

    await pressButton('Send a new code');
    await screen.findByText('A new code is on its way');

    expect(await listMails(email)).toHaveLength(2);
  });
});

describe('a code request without a response', () => {
  it('shows a spinner before the timeout', async () => {
    await submitEmailWithoutResponse();

    await advanceTime(12_000);

    expect(screen.getByRole('button', { name: 'Send code' })).toBeBusy();
  });

  it('times out after 15 seconds', async () => {
    await submitEmailWithoutResponse();

    await advanceTime(15_000);

    expect(await screen.findByText('That took too long', {}, { timeout: 1_000 })).toBeOnTheScreen();
  });

  it('is repeated by "Try again"', async () => {
    await submitEmailWithoutResponse();
    await advanceTime(15_000);

    await pressButton('Try again');

    expect(await screen.findByText('Check your email')).toBeOnTheScreen();
  });
});
