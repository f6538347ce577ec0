import type { PhotoLinks } from '@doorsill/domain';
import { z } from 'zod';

import { ApiError, getErrorCode } from '../errors';
import type { SessionContext } from '../session/sessionContext';
import { getAuthorizationHeaders } from './httpClient';

const photoLinksSchema = z.object({
  remoteId: z.string(),
  thumbUrl: z.string(),
  fullUrl: z.string(),
});

/**
 * Uploads through the native file API, which streams the file from disk. Resolves only if the
 * response has the photo's links, because the caller then deletes the phone's copy.
 */
export async function postPhoto(
  { photoFiles, services, token, onUnauthorized }: SessionContext,
  itemId: string,
  photoId: string
): Promise<PhotoLinks> {
  const response = await photoFiles.uploadPhoto(photoId, {
    url: `${services.apiUrl}/photos`,
    headers: getAuthorizationHeaders(token),
    fields: { itemId, photoId },
  });
  const body: unknown = JSON.parse(response.body);
  if (response.status < 300) return photoLinksSchema.parse(body);
  const error = new ApiError(response.status, body);
  if (getErrorCode(error) === 'unauthorized') onUnauthorized();
  throw error;
}
