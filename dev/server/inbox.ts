import { fork } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import { waitForChildServer } from './childProcess';

const INBOX_PROCESS_PATH = fileURLToPath(new URL('inboxProcess.ts', import.meta.url).href);
const SIGN_IN_SUBJECT = /^(\d{6}) is your /;
const MAIL_TIMEOUT_MS = 15_000;

interface ReceivedMail {
  envelope: { to: [{ address: string }] };
  subject?: string;
}

export interface InboxOptions {
  inboxPort: number;
  smtpPort: number;
  onSignInCode?: (email: string, code: string) => void;
}

/** Starts an SMTP server and a web page that shows its mails, both on the loopback interface. */
export async function startInbox({ inboxPort, smtpPort, onSignInCode }: InboxOptions) {
  const child = fork(INBOX_PROCESS_PATH, [String(smtpPort), String(inboxPort)], {
    execArgv: ['--import', 'tsx'],
  });
  const unreadCodes = new Map<string, string>();
  child.on('message', ({ envelope, subject = '' }: ReceivedMail) => {
    const [, code] = SIGN_IN_SUBJECT.exec(subject) ?? [];
    if (!code) return;
    const [{ address: recipient }] = envelope.to;
    unreadCodes.set(recipient, code);
    onSignInCode?.(recipient, code);
  });

  /** Resolves with the latest code for `email` that no earlier call returned. */
  async function waitForSignInCode(email: string): Promise<string> {
    const code = unreadCodes.get(email);
    unreadCodes.delete(email);
    if (code) return code;
    await once(child, 'message', { signal: AbortSignal.timeout(MAIL_TIMEOUT_MS) }).catch(() => {
      throw new Error(`email ${email} received no sign-in code within ${MAIL_TIMEOUT_MS} ms`);
    });
    return waitForSignInCode(email);
  }

  const url = `http://127.0.0.1:${inboxPort}`;
  const { close } = await waitForChildServer('maildev', child, `${url}/healthz`);
  return { url, waitForSignInCode, close };
}
