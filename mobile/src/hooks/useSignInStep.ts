import { useState } from 'react';
import type { z } from 'zod';

import { getErrorMessage, type Message } from '../services/errorMessages';
import { getErrorCode, getPermanentError } from '../services/errors';
import { useAction } from './useAction';

/** Returns the message for the field if the server rejected the code or the email address. */
function getRejectedValueMessage(error: unknown): string | undefined {
  if (getErrorCode(error) === 'invalid_code') return getErrorMessage(error).title;
  return getPermanentError(error)?.fieldErrors?.email;
}

/** Holds the state of a sign-in step: one field, which `sendValue` sends to the server. */
export function useSignInStep(
  schema: z.ZodType<string>,
  initialText: string,
  sendValue: (value: string) => Promise<void>
) {
  const [text, setText] = useState(initialText);
  const [fieldError, setFieldError] = useState<string>();
  const [failure, setFailure] = useState<Message | null>(null);

  const { runAction: submitStep, isRunning } = useAction(async () => {
    const { data, error } = schema.safeParse(text);
    setFieldError(error?.issues[0]?.message);
    setFailure(null);
    if (error) return;
    try {
      await sendValue(data);
    } catch (requestError) {
      const rejectionMessage = getRejectedValueMessage(requestError);
      if (rejectionMessage) setFieldError(rejectionMessage);
      else setFailure(getErrorMessage(requestError));
    }
  });

  function changeText(newText: string): void {
    setText(newText);
    setFieldError(undefined);
  }

  return {
    fieldProps: {
      value: text,
      error: fieldError,
      onChangeText: changeText,
      onSubmitEditing: submitStep,
    },
    buttonProps: { isBusy: isRunning, onPress: submitStep },
    failure,
  };
}
