import { randomBytes } from 'node:crypto';

import { type InspectionFields, type ItemPhoto, THUMBNAIL } from '@doorsill/domain';
import { buildInspection, buildLease, buildProperty } from '@doorsill/domain/src/testing/factories';
import sharp from 'sharp';

import { createReportDocument } from '../reportDocument';

type ReportInput = Parameters<typeof createReportDocument>[0];

const API_URL = 'https://api.example.com';
export const PHOTO_PAGE_URL = `${API_URL}/r/9f2c41d07be3485aa6c1e08d5b7734fe`;

/** Returns a distinct JPEG of noise, about as large as a thumbnail of dense foliage. */
export async function createThumbnailBase64(): Promise<string> {
  const width = THUMBNAIL.maxEdgePixels;
  const noise = { type: 'gaussian', mean: 128, sigma: 30 } as const;
  const image = sharp({
    create: { width, height: width * 0.75, channels: 3, background: 'grey', noise },
  });
  const jpeg = await image.jpeg({ quality: THUMBNAIL.jpegQuality }).toBuffer();
  return jpeg.toString('base64');
}

export function createPhotoUrl(apiUrl = API_URL): string {
  return `${apiUrl}/p/${randomBytes(16).toString('base64url')}`;
}

export async function createUploadedPhotos(itemPhotos: ItemPhoto[], apiUrl = API_URL) {
  const entries = itemPhotos.map(async ({ id }) => {
    const thumbnailBase64 = await createThumbnailBase64();
    return [id, { thumbnailBase64, fullUrl: createPhotoUrl(apiUrl) }] as const;
  });
  return new Map(await Promise.all(entries));
}

/** By default the inspection is a completed move-in. */
export function createTestReport(
  inspection: Partial<InspectionFields> = {},
  overrides: Partial<ReportInput> = {}
) {
  return createReportDocument({
    inspection: buildInspection({ status: 'completed', ...inspection }),
    moveIn: null,
    lease: buildLease(),
    property: buildProperty(),
    photoPageUrl: PHOTO_PAGE_URL,
    photos: new Map(),
    ...overrides,
  });
}
