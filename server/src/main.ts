import { once } from 'node:events';

import { loadConfig } from './config';
import { createReceiptVerifiers } from './credits/verifiers/createReceiptVerifiers';
import { exitWithError } from './exitWithError';
import { createLogger } from './logger';
import { startServer } from './startServer';

try {
  const config = loadConfig(process.env);
  const logger = createLogger();
  const receiptVerifiers = createReceiptVerifiers(config);
  const server = await startServer({ config, logger, receiptVerifiers });
  logger.info({ port: server.port }, 'Server started');

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  logger.info('Server stopping');
  await server.close();
} catch (error) {
  exitWithError(error);
}
