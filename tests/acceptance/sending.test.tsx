import { buildContact } from '@doorsill/domain/src/testing/factories';
import { screen } from '@testing-library/react-native';

import { pressButton, waitForCall } from '../support/actions';
import { readPdfPages } from '../support/backend';
import {
  completeInspection,
  openInspectedLease,
  startMoveIn,
  takePhoto,
} from '../support/inspections';
import { openFinalisedLease } from '../support/leases';

describe('emailing a lease', () => {
  it('addresses the composer to each tenant who has an email, and attaches the PDF', async () => {
    const { phone } = await openFinalisedLease({
      startDate: '2027-03-01',
      endDate: '2028-02-29',
      tenants: [
        buildContact(),
        buildContact({ name: 'Tom Chen', email: 'tom@example.com' }),
        buildContact({ name: 'Ana Chen', email: '' }),
      ],
    });

    await pressButton('Email');

    expect(await waitForCall(phone.mailComposer.composedMails)).toMatchObject({
      recipients: ['maya@example.com', 'tom@example.com'],
      attachments: [{ fileName: 'Lease - Elm House - 2027-03-01.pdf' }],
    });
  });

  it('offers to attach a completed report', async () => {
    const { phone } = await openInspectedLease();

    await pressButton('Email');
    await pressButton('Lease and move-in report');

    const { attachments } = await waitForCall(phone.mailComposer.composedMails);
    expect(attachments.map(({ fileName }) => fileName)).toEqual([
      expect.stringMatching(/Lease - Elm House/i),
      expect.stringMatching(/^Move-in.* - Elm House/),
    ]);
  });

  it('shows the recipients and opens the share sheet without a mail account', async () => {
    const { phone } = await openFinalisedLease();
    phone.mailComposer.hasMailAccount = false;

    await pressButton('Email');
    await screen.findByText('maya@example.com');
    await pressButton('Share PDF');

    const { fileName } = await waitForCall(phone.mailComposer.sharedDocuments);
    expect(fileName).toMatch(/^Lease - Elm House/);
  });
});

describe('emailing a report', () => {
  it('attaches a PDF with 3 sections and their thumbnails', async () => {
    const { phone } = await startMoveIn(['Kitchen', 'Hall', 'Garage']);
    for (const label of ['Kitchen', 'Hall', 'Garage']) {
      await pressButton(`${label}, not rated`);
      await pressButton('Good');
      await takePhoto();
    }
    await completeInspection();

    await pressButton('Email');

    const { attachments } = await waitForCall(phone.mailComposer.composedMails);
    const pages = await readPdfPages(attachments[0]);
    const headings = pages.flatMap(({ text }) => text.match(/^\d\. \w+$/gm) ?? []);
    expect(headings).toEqual(['1. Kitchen', '2. Hall', '3. Garage']);
    expect(pages.reduce((sum, { imageCount }) => sum + imageCount, 0)).toBe(3);
  });

  async function emailDuringUpload() {
    const { phone } = await startMoveIn();
    const upload = phone.network.holdRequest('POST /photos');
    await pressButton('Good');
    await takePhoto();
    await completeInspection();
    await pressButton('Email');
    await screen.findByText('0 of 1 uploaded');
    return { composedMails: phone.mailComposer.composedMails, upload };
  }

  it('waits for an upload in progress', async () => {
    const { composedMails, upload } = await emailDuringUpload();

    upload.release();

    const { attachments } = await waitForCall(composedMails);
    expect(attachments[0].html).not.toContain('upload pending');
  });

  it('lists the photo as "upload pending" on "Send anyway"', async () => {
    const { composedMails } = await emailDuringUpload();

    await pressButton('Send anyway');

    const { attachments } = await waitForCall(composedMails);
    expect(attachments[0].html).toContain('upload pending');
  });
});

describe('a printed report', () => {
  async function printReport() {
    const { phone, photoLinks } = await openInspectedLease();
    await pressButton('Move-in');
    await pressButton('Print');
    return { photoLinks, document: await waitForCall(phone.printer.printedDocuments) };
  }

  it('has the same HTML as the preview', async () => {
    const { document } = await printReport();

    expect(await screen.findByLabelText('Report preview')).toHaveProp('html', document.html);
  });

  it("has the linked thumbnail of another phone's photo", async () => {
    const { document, photoLinks } = await printReport();

    expect(await readPdfPages(document)).toMatchObject([
      { imageCount: 1, links: expect.arrayContaining([photoLinks.fullUrl]) },
    ]);
  });
});

describe.each(['lease', 'report'])('offline, a %s', (documentName) => {
  async function openDocumentOffline() {
    const { phone } = await openInspectedLease();
    phone.setConnected(false);
    if (documentName === 'report') await pressButton('Move-in');
    return phone;
  }

  it('shows "You\'re offline" instead of the composer', async () => {
    const phone = await openDocumentOffline();

    await pressButton('Email');

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    expect(phone.mailComposer.composedMails).toEqual([]);
  });

  it('can be printed', async () => {
    const phone = await openDocumentOffline();

    await pressButton('Print');

    expect((await waitForCall(phone.printer.printedDocuments)).html).toContain('Elm House');
  });
});
