import { useEffect, useState } from 'react';

import { type Runtime, startRuntime } from '../services/runtime';
import type { Services } from '../services/services';

/** Starts the runtime, and stops it on unmount. */
export function useStartup(services: Services) {
  const [runtime, setRuntime] = useState<Runtime | 'loading' | 'failed'>('loading');
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const startup = startRuntime(services).catch(() => null);
    void startup.then((startedRuntime) => setRuntime(startedRuntime ?? 'failed'));
    return () => void startup.then((startedRuntime) => startedRuntime?.stopRuntime());
  }, [services, attemptCount]);

  return { runtime, retryStartup: () => setAttemptCount(attemptCount + 1) };
}
