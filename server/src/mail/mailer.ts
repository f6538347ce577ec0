import { createTransport } from 'nodemailer';
import { z } from 'zod';

// The reminder job holds a row lock while it sends, and the app aborts a request after 15 seconds.
const SMTP_TIMEOUT_MS = 10_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Resolves once the SMTP server has accepted `mail`. */
  sendMail(mail: Mail): Promise<unknown>;
}

export function createMailer(smtpUrl: string, from: string): Mailer {
  return createTransport(
    {
      url: smtpUrl,
      dnsTimeout: SMTP_TIMEOUT_MS,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from }
  );
}

const recipientRejectionSchema = z.object({
  command: z.literal('RCPT TO'),
  responseCode: z.int().min(500),
});

/** Returns whether `error` from `sendMail` is a permanent rejection of the recipient's address. */
export function isRecipientRejected(error: unknown): boolean {
  return recipientRejectionSchema.safeParse(error).success;
}
