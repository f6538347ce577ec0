import { useState } from 'react';
import type { z } from 'zod';

import { useAction } from '../../hooks/useAction';
import { Button } from '../common/Button';
import { TextField, type TextFieldProps } from '../forms/TextField';
import { Sheet } from './Sheet';

interface TextSheetProps extends TextFieldProps {
  title: string;
  initialText: string;
  schema: z.ZodType<string>;
  /** If it rejects, the sheet stays open with the typed text. */
  onSave: (value: string) => void | Promise<void>;
  onClose: () => void;
}

/** Edits one text value. */
export function TextSheet({
  title,
  initialText,
  schema,
  onSave,
  onClose,
  ...fieldProps
}: TextSheetProps) {
  const [text, setText] = useState(initialText);
  const [fieldError, setFieldError] = useState<string>();

  const { runAction: saveText, isRunning } = useAction(async () => {
    const { data, error } = schema.safeParse(text);
    setFieldError(error?.issues[0]?.message);
    if (error) return;
    await onSave(data);
    onClose();
  });

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label="Save" isBusy={isRunning} onPress={saveText} />}>
      <TextField
        autoFocus
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveText}
        error={fieldError}
        {...fieldProps}
      />
    </Sheet>
  );
}
