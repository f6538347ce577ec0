import {
  formatLongDate,
  formatPhotoTime,
  html,
  INSPECTION_TYPE_LABELS,
  type InspectionFields,
  type InspectionItem,
  type PhotoLinks,
  type SafeHtml,
} from '@doorsill/domain';

import { renderPage } from './pageLayout';

type LinksByPhotoId = ReadonlyMap<string, PhotoLinks>;

function renderNotice(heading: string, text: string): SafeHtml {
  return html`<section><h2>${heading}</h2><p>${text}</p></section>`;
}

function renderThumbnail(links: PhotoLinks | undefined, altText: string): SafeHtml {
  if (!links) return html`<div class="pending">upload pending</div>`;
  return html`<a href="${links.fullUrl}">
    <img src="${links.thumbUrl}" alt="${altText}" loading="lazy">
  </a>`;
}

function renderItem(item: InspectionItem, linksByPhotoId: LinksByPhotoId): SafeHtml {
  const figures = item.photos.map(
    (photo, index) => html`<figure>
      ${renderThumbnail(linksByPhotoId.get(photo.id), `${item.spaceLabel}, photo ${index + 1}`)}
      <figcaption>${formatPhotoTime(photo)}</figcaption>
    </figure>`
  );
  return html`<section>
    <h2 dir="auto">${item.spaceLabel}</h2>
    ${figures.length > 0 ? html`<div class="photos">${figures}</div>` : html`<p>No photos</p>`}
  </section>`;
}

/** The page is public, so it omits the parties, the address and the comments. */
export function renderPhotoPage(
  inspection: Pick<InspectionFields, 'type' | 'date' | 'status' | 'items'>,
  linksByPhotoId: LinksByPhotoId,
  publicUrl: string
): string {
  const date = formatLongDate(inspection.date);
  const sections = inspection.items.map((item) => renderItem(item, linksByPhotoId));
  if (inspection.status === 'draft') {
    sections.unshift(
      renderNotice('Draft', 'This inspection isn’t finished, so its photos may change.')
    );
  }
  return renderPage({
    publicUrl,
    title: `${INSPECTION_TYPE_LABELS[inspection.type]} photos`,
    subtitle: linksByPhotoId.size > 0 ? `${date} · Tap a photo for full size` : date,
    sections,
  });
}

export function renderNotFoundPage(publicUrl: string): string {
  return renderPage({
    publicUrl,
    title: 'No photos here',
    subtitle: 'We couldn’t find anything at this link',
    sections: [
      renderNotice('Typed it from paper?', 'Check every character, including capital letters.'),
      renderNotice(
        'Is the report new?',
        'Photos appear once your landlord’s phone is back online. Try again later.'
      ),
      renderNotice('Still nothing?', 'The photos may have been deleted. Ask your landlord.'),
    ],
  });
}
