import { formatList, type LeaseFields, listEmails, listTenantNames } from '@doorsill/domain';

import type { MailDraft } from '../services/device/types';

interface MailDraftInput {
  lease: LeaseFields;
  /** Capitalised: "Lease agreement". */
  documentName: string;
  propertyName: string;
  isDraft: boolean;
  extraParagraphs?: string[];
}

export function createMailDraft(input: MailDraftInput): MailDraft {
  const { lease, documentName, propertyName, isDraft, extraParagraphs = [] } = input;
  const title = isDraft ? `Draft ${documentName.toLowerCase()}` : documentName;
  const paragraphs = [
    `Hello ${formatList(listTenantNames(lease))},`,
    `The ${title.toLowerCase()} for ${propertyName} is attached. Please read it and let me know if you have any questions.`,
    ...extraParagraphs,
    lease.landlord.name === '' ? 'Kind regards' : `Kind regards,\n${lease.landlord.name}`,
  ];
  return {
    recipients: listEmails(lease.tenants),
    // A pasted propertyName can contain a line break, which a mail header cannot.
    subject: `${title} for ${propertyName}`.replace(/\s+/g, ' '),
    body: paragraphs.join('\n\n'),
  };
}
