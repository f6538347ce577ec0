import { File } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printAsync, printToFileAsync } from 'expo-print';

import { printer } from './printer';
import {
  clearFileSystem,
  listFileUris,
  readFileText,
  writeCacheFile,
} from './testing/mockFileSystem';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

const document = { fileName: 'Lease - Zoë & 李 - 2027-03-01.pdf', html: '<p>Lease</p>' };

function createCodedError(code) {
  return Object.assign(new Error(code), { code });
}

function renderPdf(html) {
  return { ...writeCacheFile(html), base64: btoa(html) };
}

beforeEach(() => {
  clearFileSystem();
  getLocales.mockReturnValue([{ regionCode: 'GB' }]);
  printAsync.mockReset();
  printToFileAsync.mockReset().mockImplementation(async ({ html }) => renderPdf(html));
});

describe('createPdf', () => {
  it('names the PDF after the document', async () => {
    const uri = await printer.createPdf(document);

    expect(new File(uri).name).toBe(document.fileName);
  });

  it('writes the PDF when the output file of expo-print is not accessible', async () => {
    const base64 = btoa(document.html);
    printToFileAsync.mockResolvedValue({ uri: 'file:///host/cache/Print/output.pdf', base64 });

    const uri = await printer.createPdf(document);

    expect(readFileText(uri)).toBe(document.html);
  });

  it('does not overwrite an earlier PDF with the same name', async () => {
    const firstUri = await printer.createPdf(document);

    await printer.createPdf({ ...document, html: '<p>Edited</p>' });

    expect(readFileText(firstUri)).toBe(document.html);
  });

  it.each([
    ['US', { width: 612, height: 792 }],
    ['MX', { width: 612, height: 792 }],
    ['GB', { width: 595, height: 842 }],
    [null, { width: 595, height: 842 }],
  ])('in the region %s uses paper of %j points', async (regionCode, expectedSize) => {
    getLocales.mockReturnValue([{ regionCode }]);

    await printer.createPdf(document);

    expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining(expectedSize));
  });

  it('passes the page margins that iOS needs', async () => {
    await printer.createPdf(document);

    const margins = { top: 48, right: 48, bottom: 48, left: 48 };
    expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ margins }));
  });

  it('renders one document at a time', async () => {
    const events = [];
    printToFileAsync.mockImplementation(async ({ html }) => {
      events.push('start');
      await new Promise(setImmediate);
      events.push('end');
      return renderPdf(html);
    });

    await Promise.all([printer.createPdf(document), printer.printDocument(document)]);

    expect(events).toEqual(['start', 'end', 'start', 'end']);
  });

  it('renders the next document after a failure', async () => {
    printToFileAsync.mockRejectedValueOnce(createCodedError('ERR_PDF_NOT_RENDERED'));

    const results = await Promise.allSettled([
      printer.createPdf(document),
      printer.createPdf(document),
    ]);

    expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  });
});

describe('printDocument', () => {
  it('prints a PDF that still exists after the call resolves', async () => {
    await printer.printDocument(document);

    const [{ uri }] = printAsync.mock.lastCall;
    expect(readFileText(uri)).toBe(document.html);
  });

  it('resolves when the user cancels', async () => {
    printAsync.mockRejectedValue(createCodedError('ERR_PRINT_INCOMPLETE'));

    await expect(printer.printDocument(document)).resolves.toBeUndefined();
  });

  it('rejects when the print job fails', async () => {
    printAsync.mockRejectedValue(createCodedError('ERR_PRINTING_JOB_FAILED'));

    await expect(printer.printDocument(document)).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
  });
});

describe('deletePdfs', () => {
  it('deletes every PDF and no other file', async () => {
    const otherFile = writeCacheFile('photo');
    await printer.createPdf(document);
    await printer.printDocument(document);

    await printer.deletePdfs();

    expect(listFileUris()).toEqual([otherFile.uri]);
  });

  it('resolves when there is no PDF', async () => {
    await expect(printer.deletePdfs()).resolves.toBeUndefined();
  });
});
