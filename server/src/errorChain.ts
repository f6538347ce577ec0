/** Returns `error` and each of its nested causes, outermost first. */
export function listErrorChain(error: unknown): NodeJS.ErrnoException[] {
  return error instanceof Error ? [error, ...listErrorChain(error.cause)] : [];
}
