import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useDialogs } from './useDialogs';

/**
 * Asks before a button, gesture or Android's back button closes an editor with unsaved edits.
 * Returns a function that turns the guard off, for use after saving or deleting.
 */
export function useDiscardGuard(hasUnsavedEdits: boolean): () => void {
  const navigation = useNavigation();
  const { askConfirmation } = useDialogs();
  const isDisabled = useRef(false);

  async function confirmRemoval(action: NavigationAction): Promise<void> {
    const canLeave =
      isDisabled.current ||
      (await askConfirmation({
        title: 'Discard your changes?',
        message: "What you've entered here hasn't been saved.",
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(action);
  }

  usePreventRemove(hasUnsavedEdits, ({ data }) => void confirmRemoval(data.action));

  return () => {
    isDisabled.current = true;
  };
}
