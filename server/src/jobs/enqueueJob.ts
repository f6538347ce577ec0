import { sql } from 'drizzle-orm';

import type { Database, Transaction } from '../db/database';

/** In a transaction, the job exists only after the commit. `taskName` is a key of `createTaskList`. */
export async function enqueueJob(
  database: Database | Transaction,
  taskName: string,
  payload: object,
  delayHours = 0
): Promise<void> {
  await database.execute(sql`
    select graphile_worker.add_job(
      ${taskName}, ${JSON.stringify(payload)}::json,
      run_at => now() + make_interval(hours => ${delayHours})
    )
  `);
}
