import { fileURLToPath } from 'node:url';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';

import type { Database } from './database';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the pending migrations of the application and of the job queue. */
export async function migrateDatabase({ $client: pool }: Database): Promise<void> {
  const client = await pool.connect().catch((error: unknown) => {
    throw new Error('Cannot connect to PostgreSQL at DATABASE_URL', { cause: error });
  });
  try {
    // Drizzle's migrator takes no lock, and several processes can start together.
    await client.query(`select pg_advisory_lock(hashtext('doorsill_migrations'))`);
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ pgPool: pool });
  } finally {
    // Destroying the connection releases the advisory lock.
    client.release(true);
  }
}
