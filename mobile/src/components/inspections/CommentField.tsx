import { useEffect, useState } from 'react';

import { useSession } from '../../contexts/runtimeContexts';
import { getErrorMessage } from '../../services/errorMessages';
import type { ItemReference } from '../../services/inspections/inspectionService';
import { TextField } from '../forms/TextField';

interface CommentFieldProps {
  itemReference: ItemReference;
  savedComment: string;
  /** Called with true while the typed text cannot be saved. */
  onUnsavedChange: (isUnsaved: boolean) => void;
}

/** Saves on every keystroke. */
export function CommentField({ itemReference, savedComment, onUnsavedChange }: CommentFieldProps) {
  const { inspections } = useSession();
  // The saved comment is trimmed and lags behind the keyboard, so it is not shown while typing.
  const [typedText, setTypedText] = useState<string | null>(null);
  const [saveError, setSaveError] = useState<string>();

  useEffect(() => {
    onUnsavedChange(saveError !== undefined);
  }, [saveError, onUnsavedChange]);

  async function saveComment(comment: string): Promise<void> {
    setTypedText(comment);
    try {
      await inspections.updateItem(itemReference, () => ({ comment }));
      setSaveError(undefined);
    } catch (error) {
      const { title, detail = '' } = getErrorMessage(error);
      setSaveError(`${title}. ${detail}`);
    }
  }

  return (
    <TextField
      label="Comment"
      placeholder="Marks, wear, anything missing"
      multiline
      value={typedText ?? savedComment}
      error={saveError}
      onChangeText={(text) => void saveComment(text)}
      onBlur={() => !saveError && setTypedText(null)}
    />
  );
}
