import type { ErrorCode } from '@doorsill/domain';
import { ZodError } from 'zod';

import { ApiError, getErrorCode, NetworkError, StorageWriteError } from './errors';

export interface Message {
  title: string;
  detail?: string;
}

export const OFFLINE_MESSAGE: Message = {
  title: "You're offline",
  detail: 'This needs a connection. Connect, then try again.',
};

const MESSAGES_BY_ERROR_CODE: Partial<Record<ErrorCode, Message>> = {
  invalid_code: { title: 'That code is wrong or has expired' },
  unauthorized: { title: 'Please sign in again' },
  rate_limited: { title: 'Too many attempts', detail: 'Wait a while, then try again.' },
  mail_unavailable: {
    title: "We couldn't send the email",
    detail: 'Check the address, or try again in a minute.',
  },
  record_in_use: {
    title: "This can't be deleted",
    detail: 'Another phone has just started using it.',
  },
};

/** Returns the words in which the user is told about `error`. */
export function getErrorMessage(error: unknown): Message {
  if (error instanceof NetworkError) {
    return error.isTimeout
      ? { title: 'That took too long', detail: 'Check your connection, then try again.' }
      : OFFLINE_MESSAGE;
  }
  if (error instanceof StorageWriteError) {
    return {
      title: "Your phone's storage is full",
      detail: "The latest change wasn't saved. Free up some space, then try again.",
    };
  }
  if (error instanceof ZodError) {
    return { title: "That wasn't saved", detail: error.issues[0]?.message };
  }
  const code = getErrorCode(error);
  const knownMessage = code && MESSAGES_BY_ERROR_CODE[code];
  if (knownMessage) return knownMessage;
  return error instanceof ApiError
    ? { title: "Doorsill isn't responding", detail: 'Your work is safe. Try again in a minute.' }
    : { title: "That didn't work", detail: 'Please try again.' };
}
