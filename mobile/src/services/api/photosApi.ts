import type { PhotoLinks } from '@doorsill/domain';

import { ApiError } from '../errors';
import type { SessionContext } from '../session/sessionContext';
import { getAuthorizationHeaders } from './httpClient';

/** Uploads through the native file API, which streams the file from disk. */
export async function postPhoto(
  { photoFiles, services, token }: SessionContext,
  itemId: string,
  photoId: string
): Promise<PhotoLinks> {
  const response = await photoFiles.uploadPhoto(photoId, {
    url: `${services.apiUrl}/photos`,
    headers: getAuthorizationHeaders(token),
    fields: { itemId, photoId },
  });
  const body: unknown = JSON.parse(response.body);
  if (response.status >= 300) throw new ApiError(response.status, body);
  return body as PhotoLinks;
}
