import { THUMBNAIL } from '@doorsill/domain';
import { File } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import { moveTemporaryFile } from './files';
import type { PhotoVariant } from './types';

const FULL_JPEG_QUALITY = 90;

/** Constrains the longer edge; the manipulator derives the other from the aspect ratio. */
function getThumbnailSize({ width, height }: ImageRef) {
  return width >= height
    ? { width: Math.min(width, THUMBNAIL.maxEdgePixels) }
    : { height: Math.min(height, THUMBNAIL.maxEdgePixels) };
}

async function saveJpeg(image: ImageRef, quality: number, destination: File): Promise<void> {
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality / 100 });
  await moveTemporaryFile(new File(uri), destination);
}

/** Writes the image at `sourceUri` to `destinations` as upright JPEG files without metadata. */
export async function encodePhoto(
  sourceUri: string,
  destinations: Record<PhotoVariant, File>
): Promise<void> {
  const context = ImageManipulator.manipulate(sourceUri);
  let fullImage: ImageRef | undefined;
  let thumbnailImage: ImageRef | undefined;
  try {
    fullImage = await context.renderAsync();
    await saveJpeg(fullImage, FULL_JPEG_QUALITY, destinations.full);
    thumbnailImage = await context.resize(getThumbnailSize(fullImage)).renderAsync();
    await saveJpeg(thumbnailImage, THUMBNAIL.jpegQuality, destinations.thumbnail);
  } finally {
    // Each holds a native bitmap, which otherwise lives until the next garbage collection.
    thumbnailImage?.release();
    fullImage?.release();
    context.release();
  }
}
