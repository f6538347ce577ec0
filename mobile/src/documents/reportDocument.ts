import {
  compareInspections,
  formatLongDate,
  formatLongTimestamp,
  html,
  INSPECTION_TYPE_LABELS,
  type InspectionFields,
  type LeaseFields,
  listPhotoIds,
  type PropertySnapshot,
  SafeHtml,
} from '@doorsill/domain';

import { renderDocument, renderSignatures, renderSummary } from './documentLayout';
import { createPdfFileName } from './fileName';
import { createMailDraft } from './mailDraft';
import { renderPrintedUrl } from './printedUrl';
import { renderChanges } from './reportChanges';
import type { ReportPhotos } from './reportPhotos';
import { renderPairedSpaces, renderSpaces } from './reportSpaces';
import { REPORT_STYLES } from './reportStyles';
import type { SendableDocument } from './sendableDocument';

interface ReportInput {
  inspection: InspectionFields;
  /** The inspection with which a move-out is compared; null for a move-in. */
  moveIn: InspectionFields | null;
  lease: LeaseFields;
  property: PropertySnapshot;
  photoPageUrl: string;
  /** The photos of both `inspection` and `moveIn`. A photo without an entry is pending. */
  photos: ReportPhotos;
}

const WRITING_LINES = new SafeHtml('<div class="writing-line"></div>'.repeat(4));
const DECLARATION =
  'Each person below agrees that this report, with any comments above, records the condition of the property.';

function renderReportSummary({ inspection, moveIn, lease, property }: ReportInput): SafeHtml {
  const { date, completedAt } = inspection;
  return renderSummary(lease, property, [
    { label: 'Date', value: formatLongDate(date) },
    { label: 'Completed', value: completedAt ? formatLongTimestamp(completedAt) : 'Not yet' },
    ...(moveIn ? [{ label: 'Move-in', value: formatLongDate(moveIn.date) }] : []),
  ]);
}

function renderFindings({ inspection, moveIn, photos }: ReportInput): SafeHtml[] {
  if (!moveIn) return renderSpaces(inspection, photos);
  const comparison = compareInspections(moveIn.items, inspection.items);
  return [renderChanges(comparison), ...renderPairedSpaces(comparison.pairs, photos)];
}

function renderReportContent(input: ReportInput): SafeHtml {
  const { lease, photoPageUrl } = input;
  return html`${renderReportSummary(input)}
    <p class="caption">This inspection’s photos at full size</p>
    <a class="photo-page-link" href="${photoPageUrl}">${renderPrintedUrl(photoPageUrl)}</a>
    ${renderFindings(input)}
    <div class="unbreakable">
      <section class="tenant-comments"><h2>Tenant’s comments</h2>${WRITING_LINES}</section>
      ${renderSignatures(lease, DECLARATION)}
    </div>`;
}

export function createReportDocument(input: ReportInput): SendableDocument {
  const { inspection, lease, property, photoPageUrl } = input;
  const typeLabel = INSPECTION_TYPE_LABELS[inspection.type];
  const documentName = `${typeLabel} report`;
  const isDraft = inspection.status === 'draft';
  const hasPhotos = listPhotoIds(inspection).length > 0;
  return {
    fileName: createPdfFileName(documentName, property.name, inspection.date),
    html: renderDocument({
      title: `${typeLabel} inspection`,
      isDraft,
      styles: REPORT_STYLES,
      content: renderReportContent(input),
    }),
    mailDraft: createMailDraft({
      lease,
      documentName,
      propertyName: property.name,
      isDraft,
      extraParagraphs: hasPhotos
        ? [`You can see the photos at full size here:\n${photoPageUrl}`]
        : [],
    }),
  };
}
