import { z } from 'zod';

import { formatShortTimestamp, offsetTimestampSchema } from '../values/offsetTimestamp';
import { idSchema } from './record';

/**
 * The thumbnail format of both the phone and the server. Reports embed thumbnails, so these values
 * set the size of a report's PDF.
 */
export const THUMBNAIL = { maxEdgePixels: 360, jpegQuality: 50 } as const;

/** A photo as an inspection item lists it. */
export const itemPhotoSchema = z.object({
  id: idSchema,
  takenAt: offsetTimestampSchema,
  /** With `import`, the photo had no EXIF time and `takenAt` is when it was added. */
  timestampSource: z.enum(['camera', 'exif', 'import']),
});

export type ItemPhoto = z.infer<typeof itemPhotoSchema>;

export interface PhotoLinks {
  remoteId: string;
  thumbUrl: string;
  fullUrl: string;
}

/** A photo that the server stores. `id` is the id of the `ItemPhoto`. */
export interface UploadedPhoto extends PhotoLinks {
  id: string;
  inspectionId: string;
  itemId: string;
  version: number;
}

/** Formats "31 Jan 2027, 10:21", or "Added 31 Jan 2027, 10:21" if the capture time is unknown. */
export function formatPhotoTime(photo: ItemPhoto): string {
  const time = formatShortTimestamp(photo.takenAt);
  return photo.timestampSource === 'import' ? `Added ${time}` : time;
}
