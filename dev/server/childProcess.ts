import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;
const STARTUP_TIMEOUT_MS = 180_000;

export interface ChildServer {
  /** Resolves with the exit code, or with null after a signal. */
  exited: Promise<number | null>;
  close: () => Promise<void>;
}

async function isResponding(url: string, signal: AbortSignal): Promise<boolean> {
  const response = await fetch(url, { method: 'HEAD', signal }).catch(() => null);
  return response?.ok ?? false;
}

/** Resolves once `child` serves `healthUrl`. Rejects if it exits or times out before that. */
export async function waitForChildServer(
  serverName: string,
  child: ChildProcess,
  healthUrl: string
): Promise<ChildServer> {
  const killChild = () => child.kill();
  // Also stops the child when this process ends with an uncaught exception.
  process.once('exit', killChild);
  const exited = once(child, 'exit').then(() => {
    process.off('exit', killChild);
    return child.exitCode;
  });
  async function close() {
    killChild();
    await exited;
  }

  const timeoutSignal = AbortSignal.timeout(STARTUP_TIMEOUT_MS);
  while (!(await isResponding(healthUrl, timeoutSignal))) {
    const exitStatus = child.exitCode ?? child.signalCode;
    if (exitStatus !== null) throw new Error(`${serverName} exited at startup with ${exitStatus}`);
    if (timeoutSignal.aborted) {
      await close();
      throw new Error(`${serverName} did not serve ${healthUrl} within ${STARTUP_TIMEOUT_MS} ms`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  return { exited, close };
}
