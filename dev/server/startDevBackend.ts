import { loadConfig } from '@doorsill/server/src/config';
import { createLogger } from '@doorsill/server/src/logger';
import { sendReminders } from '@doorsill/server/src/reminders/sendReminders';
import { startServer } from '@doorsill/server/src/startServer';
import cors from 'cors';

import { seedDemoAccount } from '../demo/seedDemoAccount';
import { fakeReceiptVerifier } from '../fakes/fakeReceiptVerifier';
import { createCleanupStack } from './cleanupStack';
import { type InboxOptions, startInbox } from './inbox';

interface DevBackendOptions extends InboxOptions {
  apiPort: number;
  /** The database must exist; it can be empty. */
  databaseUrl: string;
  photoDirectory: string;
  /** The base URL of photo links. Defaults to `apiUrl`, which a phone cannot reach. */
  publicUrl?: string;
}

/** Starts the inbox, the API and the job worker, seeds the demo account and sends due reminders. */
export async function startDevBackend(options: DevBackendOptions) {
  const apiUrl = `http://localhost:${options.apiPort}`;
  const config = loadConfig({
    DATABASE_URL: options.databaseUrl,
    SMTP_URL: `smtp://127.0.0.1:${options.smtpPort}`,
    MAIL_FROM: 'Doorsill <no-reply@doorsill.example>',
    PUBLIC_URL: options.publicUrl ?? apiUrl,
    PHOTO_DIRECTORY: options.photoDirectory,
    PORT: String(options.apiPort),
  });
  const logger = createLogger();
  logger.level = 'warn';

  const { addCleanup, runCleanups: close } = createCleanupStack();
  try {
    const inbox = await startInbox(options);
    addCleanup(inbox.close);
    const receiptVerifiers = { ios: fakeReceiptVerifier, android: fakeReceiptVerifier };
    // A browser hides the response headers that are not listed here.
    const middleware = [cors({ exposedHeaders: 'Retry-After' })];
    const server = await startServer({ config, logger, receiptVerifiers, middleware });
    addCleanup(server.close);
    await seedDemoAccount(server.dependencies.database, apiUrl);
    await sendReminders(server.dependencies);
    return { apiUrl, inboxUrl: inbox.url, waitForSignInCode: inbox.waitForSignInCode, close };
  } catch (error) {
    await close();
    throw error;
  }
}
