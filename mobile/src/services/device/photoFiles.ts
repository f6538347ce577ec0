import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import pLimit from 'p-limit';

import { deleteIfExists, moveTemporaryFile } from './files';
import { encodePhoto } from './photoEncoder';
import type { PhotoFiles, PhotoVariant } from './types';

const PHOTO_EXTENSION = '.jpg';
const DOWNLOAD_TIMEOUT_MS = 30_000;
// Bounds a slow upload. Both platforms abort a stalled one after 60 seconds.
const UPLOAD_TIMEOUT_MS = 10 * 60_000;

// A decoded 48-megapixel photo occupies about 190 MB.
const runSequentially = pLimit(1);

export function createPhotoFiles(userId: string): PhotoFiles {
  const getAccountDirectory = () => new Directory(Paths.document, 'photos', userId);
  const getFile = (photoId: string, variant: PhotoVariant) =>
    new File(getAccountDirectory(), variant, photoId + PHOTO_EXTENSION);

  return {
    async importPhoto(photoId, sourceUri) {
      const files = { full: getFile(photoId, 'full'), thumbnail: getFile(photoId, 'thumbnail') };
      try {
        await runSequentially(() => encodePhoto(sourceUri, files));
      } catch (error) {
        Object.values(files).forEach(deleteIfExists);
        throw error;
      }
    },

    async listPhotoIds(variant) {
      const directory = new Directory(getAccountDirectory(), variant);
      if (!directory.exists) return [];
      return directory.list().map(({ name }) => name.replace(PHOTO_EXTENSION, ''));
    },

    getUri: (photoId, variant) => getFile(photoId, variant).uri,

    async readThumbnailBase64(photoId) {
      const file = getFile(photoId, 'thumbnail');
      return file.exists ? file.base64() : null;
    },

    async downloadThumbnail(photoId, url) {
      // Android streams into the destination, so an interrupted download leaves a partial file.
      const temporaryFile = new File(Paths.cache, randomUUID() + PHOTO_EXTENSION);
      try {
        const signal = AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS);
        await File.downloadFileAsync(url, temporaryFile, { signal });
      } catch (error) {
        deleteIfExists(temporaryFile);
        throw error;
      }
      await moveTemporaryFile(temporaryFile, getFile(photoId, 'thumbnail'));
    },

    async uploadPhoto(photoId, { url, headers, fields }) {
      const { status, body } = await getFile(photoId, 'full').upload(url, {
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        mimeType: 'image/jpeg',
        parameters: fields,
        headers,
        // iOS's default background session waits for a connection instead of failing.
        sessionType: 'foreground',
        signal: AbortSignal.timeout(UPLOAD_TIMEOUT_MS),
      });
      return { status, body };
    },

    async deleteFile(photoId, variant) {
      deleteIfExists(getFile(photoId, variant));
    },

    async deleteAllFiles() {
      deleteIfExists(getAccountDirectory());
    },
  };
}
