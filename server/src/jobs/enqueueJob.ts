import { sql } from 'drizzle-orm';

import type { Transaction } from '../db/database';

/** The job exists only if `transaction` commits. `taskName` is a key of `createTaskList`. */
export async function enqueueJob(
  transaction: Transaction,
  taskName: string,
  payload: object
): Promise<void> {
  await transaction.execute(
    sql`select graphile_worker.add_job(${taskName}, ${JSON.stringify(payload)}::json)`
  );
}
