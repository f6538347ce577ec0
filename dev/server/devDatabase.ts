import { getDatabaseUrl, runAdminQuery } from '@doorsill/server/src/testing/testDatabase';

const DATABASE_NAME = 'doorsill_dev';

/**
 * Returns the URL of the dev database, on the PostgreSQL server of `DATABASE_URL`. The database
 * that `DATABASE_URL` names is not modified, so demo data never reaches a production database.
 */
export async function ensureDevDatabase(): Promise<string> {
  const { rowCount } = await runAdminQuery('select from pg_database where datname = $1', [
    DATABASE_NAME,
  ]);
  if (rowCount === 0) {
    await runAdminQuery(`create database ${DATABASE_NAME} template template0 encoding 'UTF8'`);
  }
  return getDatabaseUrl(DATABASE_NAME);
}
