import { buildInspectionItem, buildItemPhoto } from '@doorsill/domain/src/testing/factories';
import { describe, expect, it } from 'vitest';

import { setUpChromium } from './testing/pdf';
import { createTestReport, createUploadedPhotos, PHOTO_PAGE_URL } from './testing/reports';

const { printPages, printText, openOnScreen } = setUpChromium();

describe('createReportDocument', () => {
  it.each([
    ['moveIn', 'Move-in report - Elm House - 2027-03-01.pdf'],
    ['moveOut', 'Move-out report - Elm House - 2027-03-01.pdf'],
  ])('names the file of a %s inspection %j', (type, expectedFileName) => {
    expect(createTestReport({ type }).fileName).toBe(expectedFileName);
  });

  it('names the document and the property in the mail subject', () => {
    expect(createTestReport().mailDraft.subject).toBe('Move-in report for Elm House');
  });

  it('includes the photo page URL in the mail when the inspection has a photo', () => {
    const items = [buildInspectionItem({ photos: [buildItemPhoto()] })];

    expect(createTestReport({ items }).mailDraft.body).toContain(PHOTO_PAGE_URL);
  });

  it('omits the photo page URL from the mail when the inspection has no photo', () => {
    expect(createTestReport().mailDraft.body).not.toContain(PHOTO_PAGE_URL);
  });
});

describe('the report PDF', () => {
  it('prints the date, and the completion time at its stored UTC offset', async () => {
    const report = createTestReport({
      date: '2027-03-01',
      completedAt: '2027-03-02T23:48:00-08:00',
    });

    expect(await printText(report)).toContain('Date\n1 March 2027\nCompleted\n2 March 2027, 23:48');
  });

  it('prints and links the photo page URL', async () => {
    const [firstPage] = await printPages(createTestReport());

    expect(firstPage).toMatchObject({
      text: expect.stringContaining(PHOTO_PAGE_URL),
      links: [PHOTO_PAGE_URL],
    });
  });

  it('has a numbered section with the rating and the comment of each space', async () => {
    const items = [
      buildInspectionItem({
        spaceLabel: 'Kitchen',
        condition: 'good',
        comment: 'New hob.\nClean.',
      }),
      buildInspectionItem({ spaceLabel: 'Garage', condition: 'poor' }),
    ];

    expect(await printText(createTestReport({ items }))).toContain(
      '1. Kitchen\nMove-in Good\nNew hob.\nClean.\n2. Garage\nMove-in Poor'
    );
  });

  it('prints "Not rated" for a space without a condition', async () => {
    const items = [buildInspectionItem({ condition: null })];

    expect(await printText(createTestReport({ status: 'draft', items }))).toContain('Not rated');
  });

  it('prints markup in a label and a comment as text', async () => {
    const items = [buildInspectionItem({ spaceLabel: '<b>Den</b>', comment: '<img src=x> &amp;' })];

    expect(await printText(createTestReport({ items }))).toContain(
      '1. <b>Den</b>\nMove-in Good\n<img src=x> &amp;'
    );
  });

  it('ends with the tenant’s comments and the signature lines', async () => {
    expect(await printText(createTestReport())).toMatch(
      /Tenant’s comments\nSignatures\n.*\nSam Okafor, Landlord Date\nMaya Chen, Tenant Date$/s
    );
  });

  it('does not mark a completed inspection DRAFT', async () => {
    expect(await printText(createTestReport())).not.toContain('DRAFT');
  });
});

describe('the report preview', () => {
  it.each([280, 390])('does not overflow a screen that is %i points wide', async (width) => {
    const item = buildInspectionItem({
      spaceLabel: 'W'.repeat(40),
      comment: 'W'.repeat(1000),
      photos: Array.from({ length: 3 }, () => buildItemPhoto()),
    });
    const photos = await createUploadedPhotos(item.photos);

    const page = await openOnScreen(
      createTestReport({ status: 'draft', items: [item] }, { photos }),
      width
    );

    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(width);
  });

  it('passes a tap through the DRAFT mark to the link under it', async () => {
    const page = await openOnScreen(createTestReport({ status: 'draft' }), 390);

    const tappedUrl = await page.getByRole('link').evaluate((link) => {
      const { x, y } = link.getBoundingClientRect();
      return document.elementFromPoint(x + 5, y + 5).closest('a')?.href;
    });

    expect(tappedUrl).toBe(PHOTO_PAGE_URL);
  });
});
