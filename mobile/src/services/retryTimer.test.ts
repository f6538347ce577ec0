import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { createRetryTimer } from './retryTimer';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function measureRetryDelay(timer) {
  const startTime = Date.now();
  timer.scheduleRetry();
  vi.runAllTimers();
  return Date.now() - startTime;
}

it('doubles the delay from 2 seconds up to 2 minutes', () => {
  const timer = createRetryTimer(vi.fn(), new AbortController().signal);

  const delaySeconds = Array.from({ length: 8 }, () => measureRetryDelay(timer) / 1000);

  expect(delaySeconds).toEqual([2, 4, 8, 16, 32, 64, 120, 120]);
});

it('starts at 2 seconds again after resetBackoff', () => {
  const timer = createRetryTimer(vi.fn(), new AbortController().signal);
  measureRetryDelay(timer);

  timer.resetBackoff();

  expect(measureRetryDelay(timer)).toBe(2_000);
});

it('does not retry after the signal aborts', () => {
  const retry = vi.fn();
  const abortController = new AbortController();
  createRetryTimer(retry, abortController.signal).scheduleRetry();

  abortController.abort();
  vi.runAllTimers();

  expect(retry).not.toHaveBeenCalled();
});
