import { open, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

const PHOTO_VARIANTS = ['full', 'thumbnail'] as const;

export type PhotoVariant = (typeof PHOTO_VARIANTS)[number];
export type PhotoImages = Record<PhotoVariant, Buffer>;

export function getPhotoFileName(token: string, variant: PhotoVariant): string {
  return `${variant}-${token}.jpg`;
}

async function syncDirectory(directory: string): Promise<void> {
  const handle = await open(directory);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Resolves once the files are durable, because the phone then deletes the only other copy. */
export async function writePhotoFiles(
  photoDirectory: string,
  token: string,
  images: PhotoImages
): Promise<void> {
  const writes = PHOTO_VARIANTS.map((variant) => {
    const filePath = path.join(photoDirectory, getPhotoFileName(token, variant));
    return writeFile(filePath, images[variant], { flag: 'wx', flush: true });
  });
  await Promise.all(writes);
  // Windows has no fsync for a directory.
  if (process.platform !== 'win32') await syncDirectory(photoDirectory);
}

/** Ignores a file that does not exist. */
export async function deletePhotoFiles(photoDirectory: string, token: string): Promise<void> {
  for (const variant of PHOTO_VARIANTS) {
    await rm(path.join(photoDirectory, getPhotoFileName(token, variant)), { force: true });
  }
}
