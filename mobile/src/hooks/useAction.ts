import { useRef, useState } from 'react';

import { useShowToast } from '../contexts/ToastProvider';
import { getErrorMessage } from '../services/errorMessages';

/** An event handler. If it returns a promise, its control is busy until the promise settles. */
export type Action = () => unknown;

/** Runs `action` one call at a time, and shows its error in a toast. */
export function useAction(action: Action) {
  const showToast = useShowToast();
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the render that sets isRunning.
  const isRunningRef = useRef(false);

  function setRunning(value: boolean): void {
    isRunningRef.current = value;
    setIsRunning(value);
  }

  function runAction(): void {
    if (isRunningRef.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;
    setRunning(true);
    void result
      .catch((error: unknown) => showToast({ ...getErrorMessage(error), tone: 'danger' }))
      .finally(() => setRunning(false));
  }

  return { runAction, isRunning };
}
