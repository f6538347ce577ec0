/** Collects cleanup functions, and runs them in reverse order. */
export function createCleanupStack() {
  const cleanups: (() => unknown)[] = [];
  let pendingRun: Promise<void> | undefined;

  function addCleanup(cleanup: () => unknown): void {
    cleanups.push(cleanup);
  }

  async function runInReverseOrder(): Promise<void> {
    while (cleanups.length > 0) await cleanups.pop()?.();
  }

  /** A second call, as after a signal, waits for the first. */
  function runCleanups(): Promise<void> {
    return (pendingRun ??= runInReverseOrder());
  }

  return { addCleanup, runCleanups };
}
