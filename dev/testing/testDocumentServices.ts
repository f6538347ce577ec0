import { randomUUID } from 'node:crypto';

import type {
  HtmlDocument,
  MailComposer,
  MailDraft,
  Printer,
} from '@doorsill/mobile/src/services/device/types';

interface TestPrinter extends Printer {
  printedDocuments: HtmlDocument[];
  /** The source document of each PDF file on the phone. */
  pdfsByUri: Map<string, HtmlDocument>;
}

interface TestMailComposer extends MailComposer {
  hasMailAccount: boolean;
  composedMails: (MailDraft & { attachments: HtmlDocument[] })[];
  sharedDocuments: HtmlDocument[];
}

export function createTestPrinter(): TestPrinter {
  const printer: TestPrinter = {
    printedDocuments: [],
    pdfsByUri: new Map(),
    async printDocument({ fileName, html }) {
      printer.printedDocuments.push({ fileName, html });
    },
    async createPdf({ fileName, html }) {
      const uri = `file:///${randomUUID()}/${fileName}`;
      printer.pdfsByUri.set(uri, { fileName, html });
      return uri;
    },
    deletePdfs: async () => printer.pdfsByUri.clear(),
  };
  return printer;
}

export function createTestMailComposer({ pdfsByUri }: TestPrinter): TestMailComposer {
  function getDocument(uri: string): HtmlDocument {
    const document = pdfsByUri.get(uri);
    if (!document) throw new Error(`No PDF exists at uri ${uri}`);
    return document;
  }

  const composer: TestMailComposer = {
    hasMailAccount: true,
    composedMails: [],
    sharedDocuments: [],
    isAvailable: async () => composer.hasMailAccount,
    async composeMail(draft, attachmentUris) {
      if (!composer.hasMailAccount) throw new Error('composeMail failed: hasMailAccount is false');
      composer.composedMails.push({ ...draft, attachments: attachmentUris.map(getDocument) });
    },
    async sharePdf(uri) {
      composer.sharedDocuments.push(getDocument(uri));
    },
  };
  return composer;
}
