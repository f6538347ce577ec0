import { and, eq, sql } from 'drizzle-orm';

import type { Database, Transaction } from '../db/database';
import { matchOwnedRow } from '../db/ownedRows';
import { inspections, photos } from '../db/schema';
import { deleteTombstone } from '../db/tombstones';
import { runWriteTransaction, type WriteContext } from '../db/writeTransaction';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { encodePhoto } from './encodePhoto';
import { scheduleOrphanDeletion } from './fileDeletionJob';
import { deletePhotoFiles, writePhotoFiles } from './photoFiles';
import { createPhotoToken } from './photoLinks';

interface PhotoUpload {
  ownerId: string;
  itemId: string;
  photoId: string;
  file: Buffer;
}

/** Returns the inspection that lists the photo, and the photo's token if it is already stored. */
async function getUploadTarget(
  database: Database | Transaction,
  { ownerId, itemId, photoId }: PhotoUpload
) {
  const listing = JSON.stringify([{ id: itemId, photos: [{ id: photoId }] }]);
  const [inspection] = await database
    .select({ id: inspections.id })
    .from(inspections)
    .where(and(eq(inspections.ownerId, ownerId), sql`${inspections.items} @> ${listing}::jsonb`));
  if (!inspection) {
    throw new ApiError('photo_not_listed', `photoId ${photoId} is not listed in itemId ${itemId}`);
  }
  const [photo] = await database
    .select()
    .from(photos)
    .where(matchOwnedRow(photos, ownerId, photoId));
  if (photo && photo.inspectionId !== inspection.id) {
    throw new ApiError(
      'record_in_use',
      `photoId ${photoId} belongs to inspectionId ${photo.inspectionId}`
    );
  }
  return { inspectionId: inspection.id, storedToken: photo?.token };
}

/** Repeats the checks under the account lock. Returns `token`, or that of a concurrent upload. */
async function insertPhotoRow(
  context: WriteContext,
  upload: PhotoUpload,
  token: string
): Promise<string> {
  const { transaction, version } = context;
  const { inspectionId, storedToken } = await getUploadTarget(transaction, upload);
  if (storedToken) return storedToken;
  const { ownerId, itemId, photoId: id } = upload;
  await transaction.insert(photos).values({ ownerId, id, inspectionId, itemId, token, version });
  // A phone that keeps its copy after a conflict can list and upload a deleted photo again.
  await deleteTombstone(context, 'photos', id);
  return token;
}

/** Returns the photo's token. Idempotent by `upload.photoId`: the first stored file is kept. */
export async function storePhoto(
  { config, database }: Dependencies,
  upload: PhotoUpload
): Promise<string> {
  const { storedToken } = await getUploadTarget(database, upload);
  if (storedToken) return storedToken;

  const images = await encodePhoto(upload.file);
  const token = createPhotoToken();
  await scheduleOrphanDeletion(database, token);
  await writePhotoFiles(config.photoDirectory, token, images);
  try {
    const committedToken = await runWriteTransaction(database, upload.ownerId, (context) =>
      insertPhotoRow(context, upload, token)
    );
    if (committedToken !== token) await deletePhotoFiles(config.photoDirectory, token);
    return committedToken;
  } catch (error) {
    // After any other error, such as a connection lost during COMMIT, the row may exist.
    if (error instanceof ApiError) await deletePhotoFiles(config.photoDirectory, token);
    throw error;
  }
}
