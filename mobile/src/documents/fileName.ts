import type { CalendarDate } from '@doorsill/domain';

// A file name has at most 255 bytes. The rest is reserved for the document name and the date.
const MAX_PROPERTY_NAME_BYTES = 200;

const SEPARATORS = /[/\\:|]/g;
// An allowlist, because the name passes through file systems, file URIs and mail headers.
const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N}&'’(),._-]+/gu;
// Variation selectors and the keycap are marks (\p{M}) that belong to an emoji.
const EMOJI_MARKS = /\uFE0E|\uFE0F|\u20E3/g;

function truncateUtf8(text: string, maxByteCount: number): string {
  const encoder = new TextEncoder();
  const codePoints = Array.from(text);
  while (encoder.encode(codePoints.join('')).length > maxByteCount) codePoints.pop();
  return codePoints.join('');
}

/** Returns a name such as `Lease - Elm House - 2027-03-01.pdf`, valid for any `propertyName`. */
export function createPdfFileName(
  documentName: string,
  propertyName: string,
  date: CalendarDate
): string {
  const safeName = propertyName
    .replace(SEPARATORS, '-')
    .replace(EMOJI_MARKS, '')
    .replace(UNSAFE_CHARACTERS, ' ');
  const parts = [documentName, truncateUtf8(safeName, MAX_PROPERTY_NAME_BYTES).trim(), date];
  return `${parts.filter((part) => part !== '').join(' - ')}.pdf`;
}
