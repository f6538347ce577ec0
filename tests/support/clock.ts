import { act } from '@testing-library/react-native';

const TICK_INTERVAL_MS = 5;

// Testing Library would fast-forward the clock while it waits, and real requests would time out.
process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = '1';

/** Installs a clock that follows real time and that `advanceTime` can move forward. */
export function startClock(): void {
  jest.useFakeTimers({
    advanceTimers: TICK_INTERVAL_MS,
    doNotFake: [
      'nextTick',
      'queueMicrotask',
      'setImmediate',
      'clearImmediate',
      'requestAnimationFrame',
      'cancelAnimationFrame',
      'hrtime',
      'performance',
    ],
  });
}

export function stopClock(): void {
  jest.useRealTimers();
}

/** Fires the timers of the next `durationMs`, and moves `Date.now()` by as much. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(async () => jest.advanceTimersByTime(durationMs));
}
