import { formatPhotoTime, html, type ItemPhoto, type SafeHtml } from '@doorsill/domain';

import { renderPrintedUrl } from './printedUrl';

interface ReportPhoto {
  /** Null if the thumbnail is not on this phone. */
  thumbnailBase64: string | null;
  /** Null until the photo is uploaded. */
  fullUrl: string | null;
}

/** Keyed by photo id. */
export type ReportPhotos = ReadonlyMap<string, ReportPhoto>;

// In a third of the page's width, a longer URL would print smaller than 5 points.
const MAX_THREE_COLUMN_URL_LENGTH = 52;

function getColumnCount(photos: ReportPhotos): number {
  const hasLongUrl = [...photos.values()].some(
    ({ fullUrl }) => fullUrl !== null && fullUrl.length > MAX_THREE_COLUMN_URL_LENGTH
  );
  return hasLongUrl ? 2 : 3;
}

function renderPhoto(photo: ItemPhoto, caption: string, photos: ReportPhotos): SafeHtml {
  const { thumbnailBase64, fullUrl } = photos.get(photo.id) ?? {};
  const image = thumbnailBase64
    ? html`<img src="data:image/jpeg;base64,${thumbnailBase64}" alt="Photo">`
    : html`<span class="caption">${fullUrl ? 'Open the link to view' : 'No preview yet'}</span>`;
  const thumbnail = html`<div class="thumbnail">${image}</div>
    <p class="caption">
      <span class="print-only"><bdi>${caption}</bdi> · </span><time>${formatPhotoTime(photo)}</time>
    </p>`;
  return fullUrl
    ? html`<a href="${fullUrl}">${thumbnail}${renderPrintedUrl(fullUrl)}</a>`
    : html`<div>${thumbnail}<p class="caption pending">upload pending</p></div>`;
}

/**
 * Returns one block for each row, because WebKit slices a multi-row grid at a page break. Each
 * photo repeats `caption`, because its row can be pages away from its heading.
 */
export function renderPhotoRows(
  itemPhotos: ItemPhoto[],
  caption: string,
  photos: ReportPhotos
): SafeHtml[] {
  const columnCount = getColumnCount(photos);
  const cells = itemPhotos.map((photo) => renderPhoto(photo, caption, photos));
  const rows: SafeHtml[] = [];
  for (let index = 0; index < cells.length; index += columnCount) {
    rows.push(html`<div class="photo-row unbreakable" style="--column-count: ${columnCount}">
      ${cells.slice(index, index + columnCount)}
    </div>`);
  }
  return rows;
}
