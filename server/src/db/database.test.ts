import { sql } from 'drizzle-orm';
import { afterAll, expect, it } from 'vitest';

import { startTestServer } from '../testing/testServer';
import { closeDatabase, createDatabase, runTransaction } from './database';
import { isConnectionError } from './errors';

const { database, config, logger, close } = await startTestServer();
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

it('completes the queries that are waiting for a connection before it closes', async () => {
  const closingDatabase = createDatabase(config.databaseUrl, 1, logger);
  const queries = [1, 2].map(() => closingDatabase.$client.query('select 1'));

  await closeDatabase(closingDatabase);

  expect(await Promise.all(queries)).toMatchObject([{ rowCount: 1 }, { rowCount: 1 }]);
});
