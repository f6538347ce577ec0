import { sql } from 'drizzle-orm';
import { afterAll, expect, it } from 'vitest';

import { startTestServer } from '../testing/testServer';
import { runTransaction } from './database';
import { isConnectionError } from './errors';

const { database, close } = await startTestServer();
afterAll(close);

it('releases the connection when BEGIN fails', async () => {
  const transaction = runTransaction(database, async () => {}, { isolationLevel: 'invalid' });
  await expect(transaction).rejects.toThrow('begin');

  expect(database.$client.idleCount).toBe(database.$client.totalCount);
});

it('reports a connection that is dropped inside a transaction as a connection error', async () => {
  const result = runTransaction(database, (transaction) =>
    transaction.execute(sql`select pg_terminate_backend(pg_backend_pid())`)
  );

  await expect(result).rejects.toSatisfy(isConnectionError);
});
