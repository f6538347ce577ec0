import { createStore } from 'zustand/vanilla';

import type { PhotoFiles } from '../services/device/types';

/** Sets of photo ids. None is persisted: the files themselves are the upload queue. */
interface PhotoState {
  /** The full-size file is on this phone, so the photo still has to be uploaded. */
  fullSizeIds: ReadonlySet<string>;
  thumbnailIds: ReadonlySet<string>;
  /** The files are being written, and no inspection lists the photo yet. */
  importingIds: ReadonlySet<string>;
  /** The latest upload attempt failed. */
  failedIds: ReadonlySet<string>;
}

export async function openPhotoStore(photoFiles: PhotoFiles) {
  const initialState: PhotoState = {
    fullSizeIds: new Set(await photoFiles.listPhotoIds('full')),
    thumbnailIds: new Set(await photoFiles.listPhotoIds('thumbnail')),
    importingIds: new Set(),
    failedIds: new Set(),
  };
  const { getState, getInitialState, setState, subscribe } = createStore(() => initialState);

  function addIds(setName: keyof PhotoState, photoIds: readonly string[]): void {
    setState((state) => ({ [setName]: new Set([...state[setName], ...photoIds]) }));
  }

  function removeId(setName: keyof PhotoState, photoId: string): void {
    const photoIds = new Set(getState()[setName]);
    if (photoIds.delete(photoId)) setState({ [setName]: photoIds });
  }

  return { getState, getInitialState, subscribe, addIds, removeId };
}

export type PhotoStore = Awaited<ReturnType<typeof openPhotoStore>>;
