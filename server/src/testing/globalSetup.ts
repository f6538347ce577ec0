import { createTestDatabase, dropDatabase, runAdminQuery } from './testDatabase';

/** Migrates the run's template database. The returned teardown drops it and any leaked clone. */
export default async function createTemplateDatabase() {
  // Each Vitest project calls this function, and they share one template.
  if (process.env.TEST_DATABASE_TEMPLATE) return undefined;
  const template = await createTestDatabase().catch((error: Error) => {
    // Vitest would print a stack trace and "No test files found" for a thrown error.
    console.error(error.message);
    process.exit(1);
  });
  process.env.TEST_DATABASE_TEMPLATE = template.name;

  return async function dropDatabases() {
    const { rows } = await runAdminQuery(
      'select datname from pg_database where starts_with(datname, $1)',
      [template.name]
    );
    for (const { datname } of rows) await dropDatabase(datname);
    delete process.env.TEST_DATABASE_TEMPLATE;
  };
}
