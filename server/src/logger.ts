import { DrizzleQueryError } from 'drizzle-orm';
import { type DestinationStream, type Logger, pino } from 'pino';

import { listErrorChain } from './errorChain';

/**
 * Omits DrizzleQueryError, whose message lists the query's parameters, and the properties in which
 * libraries attach rows, request bodies and connections to an error.
 */
export function serialiseError(error: unknown) {
  return listErrorChain(error)
    .filter((cause) => !(cause instanceof DrizzleQueryError))
    .map(({ code, message, stack }) => ({ code, message, stack }));
}

/** Writes JSON lines to `destination`, by default to stdout. */
export function createLogger(destination?: DestinationStream): Logger {
  return pino({ serializers: { err: serialiseError } }, destination);
}
