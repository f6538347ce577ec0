import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printAsync, printToFileAsync } from 'expo-print';
import pLimit from 'p-limit';

import { getPaperSize, PAGE_MARGIN_POINTS, PAPER_DIMENSIONS } from '../../documents/paper';
import { deleteIfExists } from './files';
import type { HtmlDocument, Printer } from './types';

// Only iOS reads these. Android takes its margins from the document's @page rule.
const MARGINS = {
  top: PAGE_MARGIN_POINTS,
  right: PAGE_MARGIN_POINTS,
  bottom: PAGE_MARGIN_POINTS,
  left: PAGE_MARGIN_POINTS,
};

// Concurrent expo-print calls never settle on Android.
const runSequentially = pLimit(1);

function getPdfDirectory(): Directory {
  return new Directory(Paths.cache, 'pdfs');
}

async function writePdf({ fileName, html }: HtmlDocument): Promise<string> {
  const { uri, base64 } = await printToFileAsync({
    html,
    // In Expo Go on Android, `uri` is outside the directories that the app may read or move from.
    base64: true,
    ...PAPER_DIMENSIONS[getPaperSize(getLocales()[0].regionCode)],
    margins: MARGINS,
    // Android otherwise scales the PDF's text by the phone's font size setting.
    textZoom: 100,
  });
  deleteIfExists(new File(uri));
  if (!base64) throw new Error(`printToFileAsync returned no base64 data for ${fileName}`);
  // Each PDF has its own directory: another app may still be reading one with the same fileName.
  const pdfFile = new File(getPdfDirectory(), randomUUID(), fileName);
  pdfFile.create({ intermediates: true });
  pdfFile.write(base64, { encoding: 'base64' });
  return pdfFile.uri;
}

/** iOS rejects with this code when the user closes the print dialog. */
function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

async function printPdf(document: HtmlDocument): Promise<void> {
  // The file stays until deletePdfs, because Android reads it after printAsync resolves.
  const uri = await writePdf(document);
  try {
    await printAsync({ uri });
  } catch (error) {
    if (!isCancellation(error)) throw error;
  }
}

export const printer: Printer = {
  printDocument: (document) => runSequentially(printPdf, document),
  createPdf: (document) => runSequentially(writePdf, document),

  async deletePdfs() {
    deleteIfExists(getPdfDirectory());
  },
};
