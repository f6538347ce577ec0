import { sql } from 'drizzle-orm';
import { afterAll, expect, it } from 'vitest';

import { runTransaction } from '../db/database';
import { rateLimits, sessions, signInCodes } from '../db/schema';
import { startTestServer } from '../testing/testServer';
import { createTestUser } from '../testing/testUser';
import { enqueueJob } from './enqueueJob';

const server = await startTestServer();
const { database } = server;
afterAll(server.close);

async function createSignInRows() {
  const { api, email } = await createTestUser(server);
  await api.post('/auth/code').send({ email }).expect(204);
}

it.each([
  ['sign-in codes', signInCodes, { expiresAt: sql`now() - interval '1 second'` }, 1],
  ['sessions', sessions, { lastUsedAt: sql`now() - interval '91 days'` }, 1],
  ['rate limits', rateLimits, { expire: 0 }, 3],
])(
  'delete_expired_rows deletes only the expired %s',
  async (_name, table, expiry, validRowCount) => {
    await createSignInRows();
    await database.update(table).set(expiry);
    await createSignInRows();

    await runTransaction(database, (transaction) =>
      enqueueJob(transaction, 'delete_expired_rows', {})
    );
    await server.runJobs();

    expect(await database.$count(table)).toBe(validRowCount);
  }
);
