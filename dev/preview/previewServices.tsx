import type {
  HtmlDocument,
  HtmlViewProps,
  MailComposer,
  Printer,
} from '@doorsill/mobile/src/services/device/types';
import type { Services } from '@doorsill/mobile/src/services/services';

import { showDevSheet } from '../app/DevSheet';
import { createFakePhotoFiles } from '../fakes/fakePhotoFiles';
import { drawSamplePhoto, encodeImageOnCanvas } from './previewImages';

/** A "PDF" is its document, and its URI is its file name. */
const documentsByFileName = new Map<string, HtmlDocument>();

function HtmlFrame({ html, accessibilityLabel }: Omit<HtmlViewProps, 'onOpenLink'>) {
  return (
    <iframe
      title={accessibilityLabel}
      srcDoc={html.replace('</head>', '<base target="_blank"></head>')}
      sandbox="allow-popups allow-popups-to-escape-sandbox"
      style={{ flex: '1 1 480px', minHeight: 0, border: 0 }}
    />
  );
}

async function showDocuments(title: string, lines: string[], documents: HtmlDocument[]) {
  await showDevSheet({
    title,
    lines: [...lines, ...documents.map(({ fileName }) => `File: ${fileName}`)],
    body: documents.map(({ fileName, html }) => (
      <HtmlFrame key={fileName} html={html} accessibilityLabel={fileName} />
    )),
    choices: ['Close'],
  });
}

function findDocuments(uris: string[]): HtmlDocument[] {
  return uris.flatMap((uri) => documentsByFileName.get(uri) ?? []);
}

const printer: Printer = {
  printDocument: (document) => showDocuments('Print dialog', [], [document]),
  createPdf(document) {
    documentsByFileName.set(document.fileName, document);
    return Promise.resolve(document.fileName);
  },
  deletePdfs: () => Promise.resolve(documentsByFileName.clear()),
};

const mailComposer: MailComposer = {
  isAvailable: () => Promise.resolve(true),
  composeMail: ({ recipients, subject }, uris) =>
    showDocuments(
      'Mail composer',
      [`To: ${recipients.join(', ')}`, `Subject: ${subject}`],
      findDocuments(uris)
    ),
  sharePdf: (uri) => showDocuments('Share sheet', [], findDocuments([uri])),
};

function addWindowListener<Type extends keyof WindowEventMap>(
  types: Type[],
  listener: (event: WindowEventMap[Type]) => void
): () => void {
  types.forEach((type) => window.addEventListener(type, listener));
  return () => types.forEach((type) => window.removeEventListener(type, listener));
}

/** Returns stand-ins for the services that a browser lacks. */
export function createPreviewServices({
  deviceEvents,
  photoPicker,
}: Pick<Services, 'deviceEvents' | 'photoPicker'>) {
  return {
    printer,
    mailComposer,
    HtmlView: HtmlFrame,
    createPhotoFiles: () => createFakePhotoFiles(encodeImageOnCanvas),
    photoPicker: { ...photoPicker, takePhoto: () => Promise.resolve([drawSamplePhoto()]) },
    deviceEvents: {
      ...deviceEvents,
      addConnectivityListener(listener) {
        listener(navigator.onLine);
        return addWindowListener(['online', 'offline'], () => listener(navigator.onLine));
      },
      addBackButtonListener: (listener) =>
        addWindowListener(['keyup'], ({ key }) => key === 'Escape' && listener()),
    },
  } satisfies Partial<Services>;
}
