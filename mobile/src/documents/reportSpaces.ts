import {
  type Condition,
  CONDITION_LABELS,
  CONDITION_TONES,
  html,
  INSPECTION_TYPE_LABELS,
  type InspectionFields,
  type InspectionItem,
  type InspectionType,
  type ItemPair,
  type SafeHtml,
} from '@doorsill/domain';

import { renderPhotoRows, type ReportPhotos } from './reportPhotos';

/** What one inspection recorded for a space. `item` is null if it did not include the space. */
interface Finding {
  type: InspectionType;
  item: InspectionItem | null;
}

export function formatCondition(condition: Condition | null): string {
  return condition ? CONDITION_LABELS[condition] : 'Not rated';
}

function renderRating({ type, item }: Finding): SafeHtml {
  const label = INSPECTION_TYPE_LABELS[type];
  const tone = item?.condition ? CONDITION_TONES[item.condition] : 'neutral';
  const rating = item ? formatCondition(item.condition) : 'Not inspected';
  return html`<b class="rating">${label} <span class="chip ${tone}">${rating}</span></b> `;
}

function hasDetails({ item }: Finding): boolean {
  return item !== null && (item.comment !== '' || item.photos.length > 0);
}

function renderFinding(finding: Finding, heading: SafeHtml | null, photos: ReportPhotos): SafeHtml {
  const { type, item } = finding;
  const typeLabel = INSPECTION_TYPE_LABELS[type].toLowerCase();
  const [firstRow, ...otherRows] = item
    ? renderPhotoRows(item.photos, `${item.spaceLabel}, ${typeLabel}`, photos)
    : [];
  return html`<div class="finding">
    <div class="unbreakable">
      <div class="finding-text">
        ${heading}${renderRating(finding)}
        ${item?.comment && html`<p class="multiline" dir="auto">${item.comment}</p>`}
      </div>
      ${firstRow}
    </div>
    ${otherRows}
  </div>`;
}

function renderSpace(title: string, findings: Finding[], photos: ReportPhotos): SafeHtml {
  const heading = html`<h2>${title}</h2>`;
  if (!findings.some(hasDetails)) {
    return html`<section class="space unbreakable">${heading}${findings.map(renderRating)}</section>`;
  }
  return html`<section class="space">
    ${findings.map((finding, index) => renderFinding(finding, index === 0 ? heading : null, photos))}
  </section>`;
}

export function renderSpaces({ type, items }: InspectionFields, photos: ReportPhotos): SafeHtml[] {
  return items.map((item, index) =>
    renderSpace(`${index + 1}. ${item.spaceLabel}`, [{ type, item }], photos)
  );
}

export function renderPairedSpaces(pairs: ItemPair[], photos: ReportPhotos): SafeHtml[] {
  return pairs.map(({ moveIn, moveOut }, index) => {
    const isRenamed = moveIn !== null && moveIn.spaceLabel !== moveOut.spaceLabel;
    const formerLabel = isRenamed ? ` (${moveIn.spaceLabel} at move-in)` : '';
    const findings: Finding[] = [
      { type: 'moveIn', item: moveIn },
      { type: 'moveOut', item: moveOut },
    ];
    return renderSpace(`${index + 1}. ${moveOut.spaceLabel}${formerLabel}`, findings, photos);
  });
}
