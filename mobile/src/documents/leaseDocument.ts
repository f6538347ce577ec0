import {
  type Agreement,
  type AgreementTerm,
  type Amount,
  formatAmount,
  formatLongDate,
  html,
  type Lease,
  RENT_PERIOD_LABELS,
  SafeHtml,
  type TextSegment,
} from '@doorsill/domain';

import { BLANK_LINE, renderDocument, renderSignatures, renderSummary } from './documentLayout';
import { createPdfFileName } from './fileName';
import { createMailDraft } from './mailDraft';
import type { SendableDocument } from './sendableDocument';

const LEASE_STYLES = new SafeHtml(`
  .term { margin-top: 14px; }
  .term h2 { margin-bottom: 2px; font-size: 1.08em; }
  .term > p { margin-top: 8px; }
`);

function renderSegment(segment: TextSegment): SafeHtml {
  if (segment.kind === 'missing') return BLANK_LINE;
  if (segment.kind === 'value') return html`<b dir="auto">${segment.text}</b>`;
  return html`${segment.text}`;
}

function renderTerm({ title, paragraphs }: AgreementTerm, index: number): SafeHtml {
  const [firstParagraph, ...otherParagraphs] = paragraphs.map(
    (segments) => html`<p class="multiline" dir="auto">${segments.map(renderSegment)}</p>`
  );
  return html`<section class="term">
    <div class="unbreakable">
      <h2>${index + 1}. ${title.map(renderSegment)}</h2>
      ${firstParagraph}
    </div>
    ${otherParagraphs}
  </section>`;
}

function renderLeaseContent(lease: Lease, agreement: Agreement): SafeHtml {
  const renderAmount = (amount: Amount | null) =>
    amount === null ? BLANK_LINE : formatAmount(amount, lease.currency);
  const rentPeriod = RENT_PERIOD_LABELS[lease.rentFrequency];
  const dates = `${formatLongDate(lease.startDate)} to ${formatLongDate(lease.endDate)}`;
  const summary = renderSummary(lease, agreement.property, [
    { label: 'Term', value: dates },
    { label: 'Rent', value: html`${renderAmount(lease.rentAmount)} ${rentPeriod}` },
    { label: 'Deposit', value: renderAmount(lease.depositAmount) },
  ]);
  const terms = agreement.terms.map(renderTerm);
  // The last term stays with the signatures, so that no one signs a page without agreement text.
  return html`${summary}
    ${terms.slice(0, -1)}
    <div class="unbreakable">
      ${terms.at(-1)}
      ${renderSignatures(lease, 'Each person below has read this agreement and accepts its terms.')}
    </div>`;
}

export function createLeaseDocument(lease: Lease, agreement: Agreement): SendableDocument {
  const isDraft = lease.finalisedAt === null;
  const propertyName = agreement.property.name;
  return {
    fileName: createPdfFileName('Lease', propertyName, lease.startDate),
    html: renderDocument({
      title: 'Residential lease agreement',
      isDraft,
      styles: LEASE_STYLES,
      content: renderLeaseContent(lease, agreement),
    }),
    mailDraft: createMailDraft({ lease, documentName: 'Lease agreement', propertyName, isDraft }),
  };
}
