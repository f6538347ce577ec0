import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { PgTransactionConfig } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

import { memoise } from '../memoise';

const CONNECTION_TIMEOUT_MS = 10_000;
const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

export type Database = Omit<NodePgDatabase, 'transaction'> & { $client: pg.Pool };
/** One pooled connection, between BEGIN and COMMIT. */
export type Transaction = Omit<NodePgDatabase, 'transaction'> & { $client: pg.PoolClient };

// A connection keeps one instance, so that its prepared statements outlive a transaction.
const getConnection = memoise((client: pg.PoolClient) => drizzle(client, DRIZZLE_OPTIONS));

export function createDatabase(databaseUrl: string, poolSize: number, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // Without listeners, a dropped connection (idle or in use) is an uncaught exception.
  const logConnectionError = (error: Error) =>
    logger.warn({ err: error }, 'PostgreSQL connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return drizzle(pool, DRIZZLE_OPTIONS);
}

/** Closes the pool after the queries that were started earlier, such as a job's completion. */
export async function closeDatabase({ $client: pool }: Database): Promise<void> {
  // `end` abandons queries that are waiting for a connection. This one queues behind them.
  await Promise.allSettled([pool.query('select')]);
  await pool.end();
}

/** Drizzle's `transaction` on a pool never releases a connection on which BEGIN fails. */
export async function runTransaction<Result>(
  database: Database,
  run: (transaction: Transaction) => Promise<Result>,
  config?: PgTransactionConfig
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    const connection = getConnection(client);
    return await connection.transaction(() => run(connection), config);
  } finally {
    client.release();
  }
}

/** For a statement that returns exactly one row by construction, such as `INSERT … RETURNING`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (!row || rows.length > 1) throw new Error(`Expected 1 row, received ${rows.length}`);
  return row;
}
