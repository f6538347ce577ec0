import { randomBytes } from 'node:crypto';

import type { PhotoLinks, UploadedPhoto } from '@doorsill/domain';

import type { photos } from '../db/schema';

const TOKEN_BYTE_COUNT = 16;

/** The token names a photo's files and is the only credential of its public URLs. */
export function createPhotoToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

export function getPhotoLinks(token: string, publicUrl: string): PhotoLinks {
  const fullUrl = `${publicUrl}/p/${token}`;
  return { remoteId: token, thumbUrl: `${fullUrl}/thumbnail`, fullUrl };
}

export function serialisePhoto(row: typeof photos.$inferSelect, publicUrl: string): UploadedPhoto {
  const { id, inspectionId, itemId, version, token } = row;
  return { id, inspectionId, itemId, version, ...getPhotoLinks(token, publicUrl) };
}
