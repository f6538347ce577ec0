import { and, eq, inArray, notInArray, type SQL } from 'drizzle-orm';

import { photos } from '../db/schema';
import { writeTombstones } from '../db/tombstones';
import type { WriteContext } from '../db/writeTransaction';
import { enqueueFileDeletion } from './fileDeletionJob';

/** Returns the deleted ids. A job deletes the files, so a rollback loses none. */
async function deletePhotoRows(
  { transaction, ownerId }: WriteContext,
  filter?: SQL
): Promise<string[]> {
  const rows = await transaction
    .delete(photos)
    .where(and(eq(photos.ownerId, ownerId), filter))
    .returning({ id: photos.id, token: photos.token });
  const tokens = rows.map(({ token }) => token);
  await enqueueFileDeletion(transaction, tokens);
  return rows.map(({ id }) => id);
}

/** Deletes the photos of `inspectionIds` except `retainedPhotoIds`, and writes their tombstones. */
export async function deletePhotos(
  context: WriteContext,
  inspectionIds: string[],
  retainedPhotoIds: string[] = []
): Promise<void> {
  const filter = and(
    inArray(photos.inspectionId, inspectionIds),
    notInArray(photos.id, retainedPhotoIds)
  );
  await writeTombstones(context, 'photos', await deletePhotoRows(context, filter));
}

/** Writes no tombstones, because the caller deletes the account in the same transaction. */
export async function deleteAccountPhotos(context: WriteContext): Promise<void> {
  await deletePhotoRows(context);
}
