import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import type { Action } from './useAction';
import { useDialogs } from './useDialogs';

/** Asks before a button, gesture or Android's back button closes an editor with unsaved edits. */
export function useDiscardGuard(hasUnsavedEdits: boolean) {
  const navigation = useNavigation();
  const { askConfirmation } = useDialogs();
  const isDisabled = useRef(false);

  /** Runs `action`, which drops any unsaved edits, if there are none or the user agrees. */
  function runAfterDiscard(action: Action): unknown {
    if (!hasUnsavedEdits || isDisabled.current) return action();
    return askConfirmation({
      title: 'Discard your changes?',
      message: "What you've entered here hasn't been saved.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    }).then((isConfirmed) => isConfirmed && action());
  }

  /** For use after saving or deleting. */
  function disableGuard(): void {
    isDisabled.current = true;
  }

  usePreventRemove(hasUnsavedEdits, ({ data }) =>
    runAfterDiscard(() => navigation.dispatch(data.action))
  );

  return { runAfterDiscard, disableGuard };
}
