import { loadConfig } from '../config';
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
  await dependencies.database.$client.end();
} catch (error) {
  exitWithError(error);
}
