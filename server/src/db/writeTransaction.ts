import { eq, sql } from 'drizzle-orm';

import { ApiError } from '../http/apiError';
import { type Database, runTransaction, type Transaction } from './database';
import { users } from './schema';

export interface WriteContext {
  transaction: Transaction;
  ownerId: string;
  /** The `version` of every row that this transaction writes. */
  version: number;
}

/**
 * Increments the account's sync version, which locks its users row until `transaction` ends. The
 * writes of one account therefore run in sequence and commit in version order.
 */
export async function lockAccount(
  transaction: Transaction,
  ownerId: string
): Promise<WriteContext> {
  const [user] = await transaction
    .update(users)
    .set({ syncVersion: sql`${users.syncVersion} + 1` })
    .where(eq(users.id, ownerId))
    .returning({ syncVersion: users.syncVersion });
  if (!user) throw new ApiError('unauthorized', `userId ${ownerId} was deleted`);
  return { transaction, ownerId, version: user.syncVersion };
}

export function runWriteTransaction<Result>(
  database: Database,
  ownerId: string,
  write: (context: WriteContext) => Promise<Result>
): Promise<Result> {
  return runTransaction(database, async (transaction) =>
    write(await lockAccount(transaction, ownerId))
  );
}
