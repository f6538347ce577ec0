import { THUMBNAIL } from '@doorsill/domain';
import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';

import { ApiError } from '../http/apiError';
import type { PhotoImages } from './photoFiles';

const MAX_PIXEL_COUNT = 120_000_000;
export const FULL_JPEG_QUALITY = 85;
const SIGNATURE_BYTE_COUNT = 12;
// The leading bytes of JPEG, PNG and WebP, in hexadecimal.
const SUPPORTED_SIGNATURE = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

// sharp shares Node's four worker threads with compression, file access and DNS. One stays free,
// so that other requests do not wait for the queued photos.
const encodingQueue = pLimit(3);

function throwInvalidImage(cause: Error): never {
  throw new ApiError('invalid_image', `file cannot be decoded: ${cause.message.split('\n')[0]}`);
}

async function validateImage(file: Buffer): Promise<void> {
  if (file.length === 0) throw new ApiError('invalid_image', 'file is empty');
  // Checked without sharp, so that its other parsers (SVG, TIFF, HEIF) never read an upload.
  if (!SUPPORTED_SIGNATURE.test(file.toString('hex', 0, SIGNATURE_BYTE_COUNT))) {
    throw new ApiError('unsupported_media_type', 'file is not a JPEG, PNG or WebP image');
  }
  const { width, height } = await sharp(file, { limitInputPixels: false })
    .metadata()
    .catch(throwInvalidImage);
  if (width * height > MAX_PIXEL_COUNT) {
    throw new ApiError(
      'payload_too_large',
      `file has ${width} × ${height} pixels, more than ${MAX_PIXEL_COUNT}`
    );
  }
}

function decodeImage(file: Buffer): Sharp {
  // `error` rejects a truncated file but not the libjpeg warnings that some cameras' files cause.
  return sharp(file, { autoOrient: true, failOn: 'error' }).flatten({ background: 'white' });
}

/** Returns upright JPEGs of `file`. sharp writes no metadata, which removes the GPS position. */
export async function encodePhoto(file: Buffer): Promise<PhotoImages> {
  await validateImage(file);
  const { maxEdgePixels, jpegQuality } = THUMBNAIL;
  const fullImage = decodeImage(file).jpeg({ quality: FULL_JPEG_QUALITY });
  const thumbnailImage = decodeImage(file)
    .resize(maxEdgePixels, maxEdgePixels, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: jpegQuality });
  const [full, thumbnail] = await Promise.all([
    encodingQueue(() => fullImage.toBuffer()),
    encodingQueue(() => thumbnailImage.toBuffer()),
  ]).catch(throwInvalidImage);
  return { full, thumbnail };
}
