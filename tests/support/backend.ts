import { randomUUID } from 'node:crypto';

import type { TestUser } from '@doorsill/server/src/testing/testUser';
import supertest from 'supertest';

import type { Controls } from './backendProcess.mts';

export const SERVER_URL = String(process.env.TEST_SERVER_URL);

async function callControl<Name extends keyof Controls>(
  name: Name,
  ...args: Parameters<Controls[Name]>
): Promise<Awaited<ReturnType<Controls[Name]>>> {
  const response = await fetch(String(process.env.TEST_CONTROL_URL), {
    method: 'POST',
    body: JSON.stringify({ name, args }),
  });
  const { result, errorMessage } = JSON.parse(await response.text());
  if (errorMessage) throw new Error(`${name} failed: ${errorMessage}`);
  return result;
}

/** All tests share one server, so each needs its own address. */
export function createEmail(): string {
  return `landlord-${randomUUID()}@example.com`;
}

/** Creates an account with its free credit. An existing `email` gives another session of it. */
export async function createAccount(email = createEmail()): Promise<TestUser> {
  const user = await callControl('createUser', email);
  return { ...user, api: supertest.agent(SERVER_URL).auth(user.token, { type: 'bearer' }) };
}

export function grantCredits(account: TestUser, creditCount: number) {
  return callControl('grantCredits', account.id, creditCount);
}

/** Makes the SMTP server answer `recipient` with 550. */
export function rejectRecipient(recipient: string) {
  return callControl('rejectRecipient', recipient);
}

export function listMails(recipient: string) {
  return callControl('listMails', recipient);
}

export function getSignInCode(recipient: string) {
  return callControl('getSignInCode', recipient);
}

/** Sends the due reminders of every account, those of concurrent tests included. */
export async function runReminderJob(): Promise<void> {
  await callControl('sendReminders');
}

/** Renders a recorded document to an A4 PDF with Chromium, and parses the PDF. */
export function readPdfPages({ html }: { html: string }) {
  return callControl('readPdfPages', html);
}
