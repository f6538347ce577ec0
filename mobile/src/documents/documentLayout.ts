import {
  type Contact,
  formatAddress,
  html,
  type LeaseFields,
  type PropertySnapshot,
  renderLogoSvg,
  SafeHtml,
} from '@doorsill/domain';

import { DOCUMENT_STYLES } from './documentStyles';

/** A line to fill in by pen. */
export const BLANK_LINE = html`<span class="blank"></span>`;

// iOS prints a `position: fixed` element on the first page only. The watermark is therefore a
// column of marks, two on each page, that is clipped to the height of the document.
const WATERMARK_REPEAT_COUNT = 1500;
const WATERMARK = new SafeHtml(
  `<div class="watermark" aria-hidden="true">${'<p>DRAFT</p>'.repeat(WATERMARK_REPEAT_COUNT)}</div>`
);

interface SummaryField {
  label: string;
  value: SafeHtml | string;
}

/** `<bdi>` stops a right-to-left name from reordering the text around it. */
function renderName({ name }: Contact): SafeHtml {
  return name === '' ? BLANK_LINE : html`<bdi>${name}</bdi>`;
}

function renderSummaryColumn(fields: SummaryField[]): SafeHtml {
  return html`<dl>
    ${fields.map(({ label, value }) => html`<dt class="caption">${label}</dt><dd>${value}</dd>`)}
  </dl>`;
}

/** Renders the property and the parties in the first column, and `details` in the second. */
export function renderSummary(
  { landlord, tenants }: LeaseFields,
  property: PropertySnapshot,
  details: SummaryField[]
): SafeHtml {
  const address = formatAddress(property.addressLines) || BLANK_LINE;
  const tenantNames = tenants.map((tenant, index) => [index > 0 && ', ', renderName(tenant)]);
  const parties = [
    { label: 'Property', value: html`<bdi>${property.name}</bdi>, ${address}` },
    { label: 'Landlord', value: renderName(landlord) },
    { label: tenants.length === 1 ? 'Tenant' : 'Tenants', value: html`${tenantNames}` },
  ];
  return html`<div class="summary">${[parties, details].map(renderSummaryColumn)}</div>`;
}

function renderSignatureLine(party: Contact, role: string): SafeHtml {
  return html`<div class="signature"><p><b>${renderName(party)}</b>, ${role}</p><p>Date</p></div>`;
}

export function renderSignatures(lease: LeaseFields, declaration: string): SafeHtml {
  return html`<section class="signatures unbreakable">
    <h2>Signatures</h2>
    <p>${declaration}</p>
    ${renderSignatureLine(lease.landlord, 'Landlord')}
    ${lease.tenants.map((tenant) => renderSignatureLine(tenant, 'Tenant'))}
  </section>`;
}

interface DocumentLayout {
  title: string;
  isDraft: boolean;
  styles: SafeHtml;
  content: SafeHtml;
}

/** The result has no script and loads no resource, because printing waits for neither. */
export function renderDocument({ title, isDraft, styles, content }: DocumentLayout): string {
  return html`<!DOCTYPE html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>${title}</title>
        <style>${DOCUMENT_STYLES}${styles}</style>
      </head>
      <body>
        <main>
          <header>
            <h1>${title}${isDraft && ' (DRAFT)'}</h1>
            <b class="brand">${renderLogoSvg(24)}Doorsill</b>
          </header>
          ${content}
          ${isDraft && WATERMARK}
        </main>
      </body>
    </html>`.markup;
}
