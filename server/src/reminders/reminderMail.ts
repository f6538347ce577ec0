import {
  type Contact,
  formatAddress,
  formatCount,
  formatLongDate,
  getDialString,
  html,
  PALETTES,
  type ReminderMail,
} from '@doorsill/domain';

import type { Mail } from '../mail/mailer';
import { renderMailLayout } from '../mail/mailLayout';

const colors = PALETTES.light;

const NEXT_STEP =
  'Open the lease in Doorsill to copy it to a new draft, or to start the move-out inspection.';
const FOOTER =
  'Doorsill sends one reminder for each lease. You can change this address under Account in the app.';

function renderLink(url: string, label: string) {
  return html`<div><a href="${url}" style="color: ${colors.primary}; line-height: 32px">${label}</a></div>`;
}

function renderTenant({ name, phone, email }: Contact) {
  const mailtoUrl = `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
  return html`<div style="padding: 12px 0; border-bottom: 1px solid ${colors.border}">
    <div style="font-weight: 600">${name}</div>
    ${phone && renderLink(`tel:${getDialString(phone)}`, phone)}
    ${email && renderLink(mailtoUrl, email)}
  </div>`;
}

function joinNonEmptyLines(lines: string[]): string {
  return lines.filter((line) => line !== '').join('\n');
}

export function renderReminderMail({
  recipient,
  property,
  tenants,
  endDate,
  daysLeft,
}: ReminderMail): Mail {
  const timeLeft = daysLeft === 0 ? 'today' : `in ${formatCount(daysLeft, 'day')}`;
  const heading = `The lease for ${property.name} ends ${timeLeft}`;
  const address = formatAddress(property.addressLines);
  const tenantsLabel = tenants.length === 1 ? 'Tenant' : 'Tenants';

  const body = html`
    <p style="margin: 0 0 20px; color: ${colors.muted}">${address}</p>
    <div style="padding: 12px 16px; border-radius: 12px; background: ${colors['warning-soft']};
      color: ${colors.warning}">
      <div style="font-size: 13px">End date</div>
      <div style="font-size: 18px; font-weight: 700">${formatLongDate(endDate)}</div>
    </div>
    <h2 style="margin: 20px 0 0; font-size: 13px; line-height: 16px; color: ${colors.muted}">
      ${tenantsLabel}
    </h2>
    ${tenants.map(renderTenant)}
    <p style="margin: 16px 0 0">${NEXT_STEP}</p>`;
  const paragraphs = [
    `${heading}.`,
    joinNonEmptyLines([address, `End date: ${formatLongDate(endDate)}`]),
    `${tenantsLabel}:`,
    ...tenants.map(({ name, phone, email }) => joinNonEmptyLines([name, phone, email])),
    NEXT_STEP,
    FOOTER,
  ];
  return {
    to: recipient,
    subject: heading,
    text: paragraphs.join('\n\n'),
    html: renderMailLayout({ heading, body, footer: FOOTER }),
  };
}
