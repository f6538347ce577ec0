import { listPhotoIds } from '@doorsill/domain';
import pLimit from 'p-limit';

import { selectIsOffline } from '../../stores/connectivityStore';
import { createView } from '../../stores/recordViews';
import type { SessionContext } from '../session/sessionContext';

const CONCURRENT_DOWNLOAD_COUNT = 4;
// The bytes FF D8 FF, with which every JPEG file starts.
const JPEG_BASE64_PREFIX = '/9j/';

/** Downloads the thumbnails of photos from other phones, so that they show and print offline. */
export function createThumbnailService(context: SessionContext) {
  const { recordStore, photoStore, photoFiles, connectivityStore, signal } = context;
  const runLimited = pLimit(CONCURRENT_DOWNLOAD_COUNT);
  // Batches run in sequence, so that no two downloads write the same file.
  const runBatchInSequence = pLimit(1);
  const runScanInSequence = pLimit(1);

  /** Resolves with whether the thumbnail was stored. The next sync retries a failed download. */
  async function downloadThumbnail(photoId: string): Promise<boolean> {
    const links = recordStore.getState().photos[photoId];
    if (!links || signal.aborted || selectIsOffline(connectivityStore.getState())) return false;
    try {
      await photoFiles.downloadThumbnail(photoId, links.thumbUrl);
      // A captive portal answers with status 200 and its own page.
      const base64 = await photoFiles.readThumbnailBase64(photoId);
      if (base64?.startsWith(JPEG_BASE64_PREFIX)) return true;
      await photoFiles.deleteFile(photoId, 'thumbnail');
      return false;
    } catch {
      return false;
    }
  }

  function downloadThumbnails(photoIds: readonly string[]): Promise<void> {
    return runBatchInSequence(async () => {
      const missingIds = photoIds.filter((id) => !photoStore.getState().thumbnailIds.has(id));
      const results = await runLimited.map(missingIds, downloadThumbnail);
      const storedIds = missingIds.filter((_, index) => results[index]);
      if (storedIds.length > 0) photoStore.addIds('thumbnailIds', storedIds);
    });
  }

  /** Downloads one inspection at a time, so that a report waits for one batch at most. */
  function startDownloads(): void {
    if (runScanInSequence.pendingCount > 0) return;
    void runScanInSequence(async () => {
      for (const entry of Object.values(recordStore.getState().inspections)) {
        await downloadThumbnails(listPhotoIds(createView(entry)));
      }
    });
  }

  /** After the session has closed, no file is written once the promise resolves. */
  function waitForDownloads(): Promise<void> {
    return runBatchInSequence(() => undefined);
  }

  return { downloadThumbnails, startDownloads, waitForDownloads };
}
