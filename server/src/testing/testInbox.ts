import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { listenOnPort } from '../http/listen';
import type { Mail } from '../mail/mailer';

export interface TestInbox {
  smtpUrl: string;
  /** Recipients that get a 550 response. */
  rejectedRecipients: Set<string>;
  /** While false, every connection gets a 421 response. */
  setAvailable(isAvailable: boolean): void;
  listMails(recipient: string): Mail[];
  /** Returns the code in the latest mail to `recipient`. */
  getSignInCode(recipient: string): string;
  close(): Promise<void>;
}

function createSmtpError(responseCode: number, message: string): Error {
  return Object.assign(new Error(message), { responseCode });
}

/** Starts an SMTP server on the loopback interface that keeps mails in memory. */
export async function startTestInbox(): Promise<TestInbox> {
  const mails: Mail[] = [];
  const rejectedRecipients = new Set<string>();
  let isAvailable = true;

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect(_session, callback) {
      callback(isAvailable ? null : createSmtpError(421, 'Service unavailable'));
    },
    onRcptTo({ address }, _session, callback) {
      callback(rejectedRecipients.has(address) ? createSmtpError(550, 'No such mailbox') : null);
    },
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        for (const { address } of envelope.rcptTo) {
          mails.push({ to: address, subject, text, html: html || '' });
        }
        callback();
      }, callback);
    },
  });
  const port = await listenOnPort(smtpServer.server, 0, '127.0.0.1');
  const listMails = (recipient: string) => mails.filter(({ to }) => to === recipient);

  return {
    smtpUrl: `smtp://127.0.0.1:${port}`,
    rejectedRecipients,
    setAvailable(value) {
      isAvailable = value;
    },
    listMails,
    getSignInCode(recipient) {
      const code = listMails(recipient)
        .at(-1)
        ?.text.match(/\b\d{6}\b/)?.[0];
      if (!code) throw new Error(`recipient ${recipient} has no mail with a sign-in code`);
      return code;
    },
    close: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
