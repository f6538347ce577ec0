import { loadConfig } from '../config';
import { closeDatabase } from '../db/database';
import { migrateDatabase } from '../db/migrate';
import { createDependencies } from '../dependencies';
import { exitWithError } from '../exitWithError';
import { createLogger } from '../logger';
import { sendReminders } from './sendReminders';

try {
  const config = loadConfig(process.env);
  const dependencies = createDependencies({ config, logger: createLogger(), receiptVerifiers: {} });
  await migrateDatabase(dependencies.database);
  await sendReminders(dependencies);
  await closeDatabase(dependencies.database);
} catch (error) {
  exitWithError(error);
}
