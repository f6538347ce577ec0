import { fileURLToPath } from 'node:url';

import { exitWithError } from '@doorsill/server/src/exitWithError';

import { DEMO_EMAIL } from '../demo/demoEmail';
import { ensureDevDatabase } from './devDatabase';
import { assertPortsAvailable } from './ports';
import { loadDevSettings } from './settings';
import { startDevBackend } from './startDevBackend';
import { startMetro } from './startMetro';

const PHOTO_DIRECTORY = fileURLToPath(new URL('../.data/photos', import.meta.url).href);

/** The listeners stay registered, because npm and tsx each forward a terminal's SIGINT. */
function waitForShutdownSignal(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => resolve());
  });
}

async function runDevStack(): Promise<void> {
  const { ports, publicUrl } = loadDevSettings(process.env);
  await assertPortsAvailable(ports);
  const databaseUrl = await ensureDevDatabase();

  // Registered before the seed, so that a signal cannot leave a partial demo account.
  const shutdownSignal = waitForShutdownSignal();
  const backend = await startDevBackend({
    apiPort: ports.API_PORT,
    inboxPort: ports.INBOX_PORT,
    smtpPort: ports.SMTP_PORT,
    databaseUrl,
    photoDirectory: PHOTO_DIRECTORY,
    publicUrl,
    onSignInCode: (email, code) => console.log(`Sign-in code for ${email}: ${code}`),
  });
  try {
    const host = new URL(publicUrl).hostname;
    const metro = await startMetro({ metroPort: ports.METRO_PORT, apiPort: ports.API_PORT, host });
    console.log(`
Doorsill is running. Press Ctrl+C to stop it.

  Phone (Expo Go)  exp://${host}:${ports.METRO_PORT}
  Browser preview  ${metro.url}
  Inbox            ${backend.inboxUrl}
  API              ${publicUrl}

Sign in as ${DEMO_EMAIL} for sample data, or with any other address for a new account.
The code arrives in the inbox and is printed here.
`);
    const metroExitCode = await Promise.race([shutdownSignal, metro.exited]);
    await metro.close();
    if (metroExitCode) throw new Error(`Metro exited with code ${metroExitCode}`);
  } finally {
    await backend.close();
  }
}

runDevStack().catch(exitWithError);
