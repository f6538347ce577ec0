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
  // The listeners stay registered: on Ctrl-C, npm and the terminal each send a signal.
  const stopSignal = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  logger.info({ port: server.port }, 'Server started');

  const signal = await stopSignal;
  logger.info({ signal }, 'Server stopping');
  await server.close();
} catch (error) {
  exitWithError(error);
}
