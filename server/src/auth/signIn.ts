import type { SignInResponse } from '@doorsill/domain';

import { findOrCreateUser } from '../account/users';
import type { Transaction } from '../db/database';
import { createSession } from './sessions';

/** Starts a session for an `email` whose ownership the caller has verified. */
export async function signInUser(transaction: Transaction, email: string): Promise<SignInResponse> {
  const user = await findOrCreateUser(transaction, email);
  return { token: await createSession(transaction, user.id), user };
}
