import { loadConfig } from './config';
import { createReceiptVerifiers } from './credits/verifiers/createReceiptVerifiers';
import { isConnectionError } from './db/errors';
import { exitWithError } from './exitWithError';
import { createLogger } from './logger';
import { startServer } from './startServer';

try {
  const config = loadConfig(process.env);
  const logger = createLogger();
  // graphile-worker 0.17 does not await the query that records a job's result. If that query loses
  // its connection, the job runs again once its lock expires, and every job is idempotent.
  process.on('unhandledRejection', (error) => {
    if (!isConnectionError(error)) throw error;
    logger.error({ err: error }, 'Background query failed');
  });

  const receiptVerifiers = createReceiptVerifiers(config);
  const server = await startServer({ config, logger, receiptVerifiers });
  // The listeners stay registered: on Ctrl-C, npm and the terminal each send a signal.
  const stopSignal = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  logger.info({ port: server.port }, 'Server started');

  const signal = await stopSignal;
  logger.info({ signal }, 'Server stopping');
  await server.close();
} catch (error) {
  exitWithError(error);
}
