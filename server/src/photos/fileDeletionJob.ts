import { inArray } from 'drizzle-orm';
import type { TaskList } from 'graphile-worker';
import { z } from 'zod';

import type { Database, Transaction } from '../db/database';
import { photos } from '../db/schema';
import type { Dependencies } from '../dependencies';
import { enqueueJob } from '../jobs/enqueueJob';
import { deletePhotoFiles } from './photoFiles';

const TASK_NAME = 'delete_photo_files';
const TOKENS_PER_JOB = 1000;
const ORPHAN_DELAY_HOURS = 24;

const payloadSchema = z.object({ tokens: z.array(z.base64url()) });

export async function enqueueFileDeletion(
  transaction: Transaction,
  tokens: string[]
): Promise<void> {
  for (let offset = 0; offset < tokens.length; offset += TOKENS_PER_JOB) {
    await enqueueJob(transaction, TASK_NAME, {
      tokens: tokens.slice(offset, offset + TOKENS_PER_JOB),
    });
  }
}

/** Deletes the files of `token` after a day, unless its upload has committed a row by then. */
export async function scheduleOrphanDeletion(database: Database, token: string): Promise<void> {
  await enqueueJob(database, TASK_NAME, { tokens: [token] }, ORPHAN_DELAY_HOURS);
}

/** The task never deletes the files of a token that has a row in `photos`. */
export function createPhotoTasks({ config, database }: Dependencies): TaskList {
  return {
    [TASK_NAME]: async (payload) => {
      const { tokens } = payloadSchema.parse(payload);
      const rows = await database.select().from(photos).where(inArray(photos.token, tokens));
      const referencedTokens = new Set(rows.map(({ token }) => token));
      for (const token of tokens) {
        if (!referencedTokens.has(token)) await deletePhotoFiles(config.photoDirectory, token);
      }
    },
  };
}
