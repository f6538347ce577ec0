import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';

import { launchChromium } from '@doorsill/dev/browser/chromium';
import { readPdf, renderPdf } from '@doorsill/dev/browser/pdf';
import { startPhoneServer } from '@doorsill/dev/testing/startPhoneServer';
import { exitWithError } from '@doorsill/server/src/exitWithError';
import { listenOnPort } from '@doorsill/server/src/http/listen';
import { sendReminders } from '@doorsill/server/src/reminders/sendReminders';
import { createTestUser, grantCredits } from '@doorsill/server/src/testing/testUser';

// Jest disconnects at teardown and when it crashes. Ctrl+C signals this process too.
const shutdown = Promise.race(['disconnect', 'SIGINT'].map((name) => once(process, name)));
const server = await startPhoneServer().catch(exitWithError);
let browser: ReturnType<typeof launchChromium> | undefined;

/** The operations that tests need and the API does not offer. `backend.ts` is their client. */
const controls = {
  async createUser(email?: string) {
    const { api, ...user } = await createTestUser(server, email);
    return user;
  },
  grantCredits: (id: string, creditCount: number) => grantCredits(server, { id }, creditCount),
  rejectRecipient: (email: string) => void server.inbox.rejectedRecipients.add(email),
  listMails: server.inbox.listMails,
  getSignInCode: server.inbox.getSignInCode,
  sendReminders: () => sendReminders(server),
  async readPdfPages(html: string) {
    browser ??= launchChromium();
    return readPdf(await renderPdf(await browser, html, 'A4'));
  },
};

export type Controls = typeof controls;

async function runControl(request: IncomingMessage) {
  const { name, args } = (await json(request)) as { name: keyof Controls; args: unknown[] };
  return Reflect.apply(controls[name], undefined, args);
}

const controlServer = createServer((request, response) => {
  response.setHeader('Connection', 'close');
  runControl(request).then(
    (result) => response.end(JSON.stringify({ result })),
    (error) => response.end(JSON.stringify({ errorMessage: error.message }))
  );
});
const controlPort = await listenOnPort(controlServer, 0, '127.0.0.1');
process.send?.({ serverUrl: server.url, controlUrl: `http://127.0.0.1:${controlPort}` });

await shutdown;
await Promise.allSettled([server.close(), browser?.then((instance) => instance.close())]);
process.exit();
