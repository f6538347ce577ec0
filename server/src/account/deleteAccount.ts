import { eq } from 'drizzle-orm';

import { type Database, runTransaction } from '../db/database';
import { signInCodes, users } from '../db/schema';
import { lockAccount } from '../db/writeTransaction';
import { deleteRateLimits } from '../http/rateLimiter';
import { deleteAccountPhotos } from '../photos/deletePhotos';
import { getUser } from './users';

export async function deleteAccount(database: Database, userId: string): Promise<void> {
  const { email } = await getUser(database, userId);
  await runTransaction(database, async (transaction) => {
    // Sign-in locks the code and then the user. The same order here prevents a deadlock.
    await transaction.delete(signInCodes).where(eq(signInCodes.email, email));
    await deleteAccountPhotos(await lockAccount(transaction, userId));
    await deleteRateLimits(transaction, [userId, email]);
    // Foreign keys cascade to the sessions, records, tombstones and ledger.
    await transaction.delete(users).where(eq(users.id, userId));
  });
}
