import { randomUUID } from 'node:crypto';

import supertest from 'supertest';

import { signInUser } from '../auth/signIn';
import { recordCreditTxn } from '../credits/ledger';
import { type Database, runTransaction } from '../db/database';
import { runWriteTransaction } from '../db/writeTransaction';

export interface TestUser {
  id: string;
  email: string;
  token: string;
  clientId: string;
  /** Sends requests with the user's bearer token. */
  api: supertest.Agent;
}

export function createTestEmail(): string {
  return `${randomUUID()}@example.com`;
}

export function createApiClient(url: string, token: string): supertest.Agent {
  return supertest.agent(url).auth(token, { type: 'bearer' });
}

/** Signs in without a code. An existing `email` gives another session of the same account. */
export async function createTestUser(
  { url, database }: { url: string; database: Database },
  email = createTestEmail()
): Promise<TestUser> {
  const { token, user } = await runTransaction(database, (transaction) =>
    signInUser(transaction, email)
  );
  const api = createApiClient(url, token);
  return { id: user.id, email, token, clientId: randomUUID(), api };
}

export async function grantCredits(
  { database }: { database: Database },
  user: { id: string },
  creditCount: number
): Promise<void> {
  await runWriteTransaction(database, user.id, (context) =>
    recordCreditTxn(context, {
      delta: creditCount,
      reason: 'purchase',
      externalRef: randomUUID(),
      description: 'Test credits',
    })
  );
}
