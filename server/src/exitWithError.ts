import { serialiseError } from './logger';

/** Prints `error` and its causes as one line on stderr, and exits with status 1. */
export function exitWithError(error: unknown): never {
  // A failed connection to a host with several addresses has a code and an empty message.
  const causes = serialiseError(error).map(({ message, code }) => message || code);
  console.error(causes.join(': '));
  process.exit(1);
}
