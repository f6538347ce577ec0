import type { HtmlDocument, MailDraft } from '../services/device/types';

export interface SendableDocument extends HtmlDocument {
  mailDraft: MailDraft;
}
