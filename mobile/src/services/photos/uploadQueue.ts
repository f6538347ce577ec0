import { listPhotoIds, type PhotoLinks } from '@doorsill/domain';
import pLimit from 'p-limit';

import { createView } from '../../stores/recordViews';
import { postPhoto } from '../api/photosApi';
import { getPermanentError } from '../errors';
import { createRetryTimer } from '../retryTimer';
import type { SessionContext } from '../session/sessionContext';

const CONCURRENT_UPLOAD_COUNT = 2;

interface Upload {
  inspectionId: string;
  itemId: string;
  photoId: string;
}

/** Uploads each full-size file that the server copy of an inspection lists, then deletes it. */
export function createUploadQueue(context: SessionContext) {
  const { recordStore, photoStore, photoFiles, connectivityStore, signal } = context;
  const runLimited = pLimit(CONCURRENT_UPLOAD_COUNT);
  const retryTimer = createRetryTimer(startUploads, signal);
  const startedIds = new Set<string>();
  // The server rejected these files, so only "Retry" or a new launch sends them again.
  const rejectedIds = new Set<string>();

  function listUploads(): Upload[] {
    const { fullSizeIds } = photoStore.getState();
    return Object.values(recordStore.getState().inspections).flatMap(({ id, server }) =>
      (server?.items ?? []).flatMap((item) =>
        item.photos
          .filter((photo) => fullSizeIds.has(photo.id))
          .map((photo) => ({ inspectionId: id, itemId: item.id, photoId: photo.id }))
      )
    );
  }

  function canStart({ inspectionId, photoId }: Upload): boolean {
    const entry = recordStore.getState().inspections[inspectionId];
    const isListed = entry !== undefined && listPhotoIds(createView(entry)).includes(photoId);
    return isListed && connectivityStore.getState().isConnected && !signal.aborted;
  }

  function isListedOnServer({ inspectionId, photoId }: Upload): boolean {
    const server = recordStore.getState().inspections[inspectionId]?.server;
    return !!server && listPhotoIds(server).includes(photoId);
  }

  /** Deletes the file first, which frees a full storage. A pull also delivers `links`. */
  async function storeUpload(photoId: string, links: PhotoLinks): Promise<void> {
    await photoFiles.deleteFile(photoId, 'full');
    photoStore.removeId('fullSizeIds', photoId);
    await recordStore.commitChanges(() => [{ collection: 'photos', id: photoId, value: links }]);
  }

  async function uploadPhoto(upload: Upload): Promise<void> {
    const { itemId, photoId } = upload;
    photoStore.removeId('failedIds', photoId);
    try {
      const links = await postPhoto(context, itemId, photoId);
      // The server deletes a photo that it stops listing, which can happen during the request.
      if (signal.aborted || !isListedOnServer(upload)) return;
      await storeUpload(photoId, links);
      retryTimer.resetBackoff();
    } catch (error) {
      photoStore.addIds('failedIds', [photoId]);
      if (getPermanentError(error) && isListedOnServer(upload)) rejectedIds.add(photoId);
    }
  }

  async function runUploads(uploads: Upload[]): Promise<void> {
    uploads.forEach(({ photoId }) => startedIds.add(photoId));
    await runLimited.map(uploads, async (upload) => {
      if (canStart(upload)) await uploadPhoto(upload);
      startedIds.delete(upload.photoId);
    });
    const { fullSizeIds } = photoStore.getState();
    if (uploads.some(({ photoId }) => fullSizeIds.has(photoId))) retryTimer.scheduleRetry();
  }

  function startUploads(): void {
    const uploads = listUploads();
    // A photo that the user keeps after another phone removed it gets a new attempt.
    for (const photoId of rejectedIds) {
      if (!uploads.some((upload) => upload.photoId === photoId)) rejectedIds.delete(photoId);
    }
    void runUploads(
      uploads.filter(({ photoId }) => !startedIds.has(photoId) && !rejectedIds.has(photoId))
    );
  }

  function retryUpload(photoId: string): void {
    rejectedIds.delete(photoId);
    photoStore.removeId('failedIds', photoId);
    startUploads();
  }

  return { startUploads, retryUpload };
}
