const INITIAL_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 120_000;

/** Creates a timer that calls `retry` with exponential backoff, until `signal` aborts. */
export function createRetryTimer(retry: () => void, signal: AbortSignal) {
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let timeout: ReturnType<typeof setTimeout> | undefined;

  /** Replaces any scheduled call. */
  function scheduleAfter(delayMs: number): void {
    clearTimeout(timeout);
    if (!signal.aborted) timeout = setTimeout(retry, delayMs);
  }

  function scheduleRetry(): void {
    scheduleAfter(retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  function resetBackoff(): void {
    retryDelayMs = INITIAL_RETRY_DELAY_MS;
  }

  signal.addEventListener('abort', () => clearTimeout(timeout));
  return { scheduleAfter, scheduleRetry, resetBackoff };
}
