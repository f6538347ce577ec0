import type { SignInResponse } from '@doorsill/domain';

import { findOrCreateUser } from '../account/users';
import { type Database, runTransaction, type Transaction } from '../db/database';
import { ApiError } from '../http/apiError';
import { createSession } from './sessions';
import { consumeSignInCode } from './signInCodes';

/** Starts a session for an `email` whose ownership the caller has verified. */
export async function signInUser(transaction: Transaction, email: string): Promise<SignInResponse> {
  const user = await findOrCreateUser(transaction, email);
  return { token: await createSession(transaction, user.id), user };
}

export async function signInWithCode(
  database: Database,
  email: string,
  code: string
): Promise<SignInResponse> {
  // Throwing inside the transaction would roll back the attempt count.
  const result = await runTransaction(database, async (transaction) => {
    const isValid = await consumeSignInCode(transaction, email, code);
    return isValid ? signInUser(transaction, email) : null;
  });
  if (!result) {
    throw new ApiError(
      'invalid_code',
      `code for email ${email} is wrong, expired, used or out of attempts`
    );
  }
  return result;
}
