import { listPhotoIds } from '@doorsill/domain';

import type { SessionContext } from '../session/sessionContext';

/** Deletes the files of the photos that neither copy of any inspection lists. */
export async function deleteUnlistedFiles(context: SessionContext): Promise<void> {
  const { recordStore, photoStore, photoFiles } = context;
  const { fullSizeIds, thumbnailIds, importingIds } = photoStore.getState();
  const listedIds = new Set(
    Object.values(recordStore.getState().inspections)
      .flatMap(({ server, local }) => [server, local?.fields])
      .flatMap((inspection) => (inspection ? listPhotoIds(inspection) : []))
  );
  const unlistedIds = [...new Set([...fullSizeIds, ...thumbnailIds])].filter(
    (photoId) => !listedIds.has(photoId) && !importingIds.has(photoId)
  );
  // A photo whose deletion fails stays in photoStore, so the next call retries it.
  await Promise.allSettled(
    unlistedIds.map(async (photoId) => {
      await photoFiles.deleteFile(photoId, 'full');
      photoStore.removeId('fullSizeIds', photoId);
      await photoFiles.deleteFile(photoId, 'thumbnail');
      photoStore.removeId('thumbnailIds', photoId);
    })
  );
}
