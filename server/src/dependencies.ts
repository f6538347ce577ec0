import type { Logger } from 'pino';

import type { Config } from './config';
import type { ReceiptVerifiers } from './credits/receiptVerifier';
import { createDatabase, type Database } from './db/database';
import { createMailer, type Mailer } from './mail/mailer';

/** What an entry point chooses. */
export interface DependencyOptions {
  config: Config;
  logger: Logger;
  receiptVerifiers: ReceiptVerifiers;
}

export interface Dependencies extends DependencyOptions {
  database: Database;
  mailer: Mailer;
}

/** The caller closes the connection pool with `closeDatabase`. */
export function createDependencies(options: DependencyOptions): Dependencies {
  const { config, logger } = options;
  return {
    ...options,
    database: createDatabase(config.databaseUrl, config.databasePoolSize, logger),
    mailer: createMailer(config.smtpUrl, config.mailFrom),
  };
}
