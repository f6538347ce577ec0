import { listPhotoIds } from '@doorsill/domain';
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

  async function uploadPhoto({ itemId, photoId }: Upload): Promise<void> {
    photoStore.removeId('failedIds', photoId);
    try {
      const links = await postPhoto(context, itemId, photoId);
      await recordStore.commitChanges(() => [{ collection: 'photos', id: photoId, value: links }]);
      await photoFiles.deleteFile(photoId, 'full');
      photoStore.removeId('fullSizeIds', photoId);
      retryTimer.resetBackoff();
    } catch (error) {
      photoStore.addIds('failedIds', [photoId]);
      if (getPermanentError(error)) rejectedIds.add(photoId);
    }
  }

  async function runUploads(uploads: Upload[]): Promise<void> {
    uploads.forEach(({ photoId }) => startedIds.add(photoId));
    await runLimited.map(uploads, async (upload) => {
      if (canStart(upload)) await uploadPhoto(upload);
      startedIds.delete(upload.photoId);
    });
    const { failedIds } = photoStore.getState();
    if (uploads.some(({ photoId }) => failedIds.has(photoId))) retryTimer.scheduleRetry();
  }

  function startUploads(): void {
    void runUploads(
      listUploads().filter(({ photoId }) => !startedIds.has(photoId) && !rejectedIds.has(photoId))
    );
  }

  function retryUpload(photoId: string): void {
    rejectedIds.delete(photoId);
    photoStore.removeId('failedIds', photoId);
    startUploads();
  }

  return { startUploads, retryUpload };
}
