import type { PhotoFiles, PhotoVariant } from '@doorsill/mobile/src/services/device/types';

/** Resolves with the base64 JPEG of the image at `uri`. */
type EncodeImage = (uri: string, variant: PhotoVariant) => Promise<string>;

/** Keeps the files in memory. */
export function createFakePhotoFiles(encodeImage: EncodeImage): PhotoFiles {
  const files = { full: new Map<string, string>(), thumbnail: new Map<string, string>() };

  return {
    async importPhoto(photoId, sourceUri) {
      const full = await encodeImage(sourceUri, 'full');
      files.thumbnail.set(photoId, await encodeImage(sourceUri, 'thumbnail'));
      files.full.set(photoId, full);
    },
    listPhotoIds: (variant) => Promise.resolve([...files[variant].keys()]),
    getUri: (photoId, variant) => `data:image/jpeg;base64,${files[variant].get(photoId) ?? ''}`,
    readThumbnailBase64: (photoId) => Promise.resolve(files.thumbnail.get(photoId) ?? null),
    async downloadThumbnail(photoId, url) {
      files.thumbnail.set(photoId, await encodeImage(url, 'thumbnail'));
    },
    async uploadPhoto(photoId, { url, headers, fields }) {
      const base64 = files.full.get(photoId);
      if (base64 === undefined) throw new Error(`photoId ${photoId} has no full-size file`);
      const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
      const body = new FormData();
      Object.entries(fields).forEach(([name, value]) => body.append(name, value));
      body.append('file', new Blob([bytes], { type: 'image/jpeg' }));
      const response = await fetch(url, { method: 'POST', headers, body });
      return { status: response.status, body: await response.text() };
    },
    deleteFile(photoId, variant) {
      files[variant].delete(photoId);
      return Promise.resolve();
    },
    deleteAllFiles() {
      files.full.clear();
      files.thumbnail.clear();
      return Promise.resolve();
    },
  };
}
