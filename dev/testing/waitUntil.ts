import { setInterval } from 'node:timers/promises';

const POLL_INTERVAL_MS = 5;
const TIMEOUT_MS = 15_000;

/** Polls `isSatisfied` in real time. Unlike `vi.waitFor`, it does not advance a fake `setTimeout`. */
export async function waitUntil(isSatisfied: () => boolean | Promise<boolean>): Promise<void> {
  for await (const startTime of setInterval(POLL_INTERVAL_MS, performance.now())) {
    if (await isSatisfied()) return;
    if (performance.now() - startTime > TIMEOUT_MS) {
      throw new Error(`${isSatisfied.toString()} is still false after ${TIMEOUT_MS} ms`);
    }
  }
}
