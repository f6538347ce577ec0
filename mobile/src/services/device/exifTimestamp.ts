import {
  createOffsetTimestamp,
  type OffsetTimestamp,
  offsetTimestampSchema,
} from '@doorsill/domain';

// A camera whose clock was never set writes an epoch, such as 1970 or 1980, that predates EXIF.
const MIN_CAPTURE_TIME_MS = Date.UTC(1995, 0, 1);
// An assumed UTC offset is wrong by at most 26 hours.
const MAX_OFFSET_ERROR_MS = 26 * 60 * 60 * 1000;

function isTimestamp(text: string): boolean {
  return offsetTimestampSchema.safeParse(text).success;
}

/**
 * Returns the capture time in `exif`, or null if it is absent or implausible. Without
 * `OffsetTimeOriginal`, which Android's picker never returns, the time keeps its date and clock
 * fields and takes this phone's UTC offset on that date.
 */
export function parseExifTimestamp(
  exif: Record<string, unknown>,
  now: Date
): OffsetTimestamp | null {
  const { DateTimeOriginal: exifTime, OffsetTimeOriginal: exifOffset } = exif;
  if (typeof exifTime !== 'string') return null;
  const localTime = exifTime.trim().replace(/^(\d{4})[:-](\d\d)[:-](\d\d) /, '$1-$2-$3T');
  if (!isTimestamp(`${localTime}Z`)) return null;

  const timestamp =
    typeof exifOffset === 'string' && isTimestamp(localTime + exifOffset)
      ? localTime + exifOffset
      : createOffsetTimestamp(new Date(localTime));
  const timeMs = Date.parse(timestamp);
  const isPlausible =
    timeMs >= MIN_CAPTURE_TIME_MS && timeMs <= now.getTime() + MAX_OFFSET_ERROR_MS;
  return isPlausible ? timestamp : null;
}
