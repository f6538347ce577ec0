import { useStore } from 'zustand';

import { useSession } from '../contexts/runtimeContexts';

export type UploadState = 'pending' | 'uploaded' | 'failed';

/** Returns functions that describe any photo, and re-renders when a photo's state changes. */
export function usePhotos() {
  const { recordStore, photoStore, photoFiles } = useSession();
  const links = useStore(recordStore, (state) => state.photos);
  const { failedIds, fullSizeIds, thumbnailIds, importingIds } = useStore(photoStore);

  function getUploadState(photoId: string): UploadState {
    if (photoId in links) return 'uploaded';
    return failedIds.has(photoId) ? 'failed' : 'pending';
  }

  /** Undefined for a photo that another phone has not uploaded yet. */
  function getThumbnailUri(photoId: string): string | undefined {
    return thumbnailIds.has(photoId)
      ? photoFiles.getUri(photoId, 'thumbnail')
      : links[photoId]?.thumbUrl;
  }

  function getFullSizeUri(photoId: string): string | undefined {
    return fullSizeIds.has(photoId) ? photoFiles.getUri(photoId, 'full') : links[photoId]?.fullUrl;
  }

  return { getUploadState, getThumbnailUri, getFullSizeUri, isImporting: importingIds.size > 0 };
}
