import { readPdf } from '@doorsill/dev/browser/pdf';
import { buildInspectionItem, buildItemPhoto } from '@doorsill/domain/src/testing/factories';
import { beforeAll, describe, expect, it } from 'vitest';

import { PAPER_SIZES, setUpChromium } from './testing/pdf';
import {
  createPhotoUrl,
  createTestReport,
  createThumbnailBase64,
  createUploadedPhotos,
  PHOTO_PAGE_URL,
} from './testing/reports';

const { printBytes, printPages, openOnScreen } = setUpChromium();

const LONG_API_URL = 'https://doorsill-api.production.eu-west.landlord-services.example.com';

/** Returns the first page of a report whose only photo is `itemPhoto`. */
async function printPhoto(reportPhoto, itemPhoto = buildItemPhoto()) {
  const items = [buildInspectionItem({ photos: [itemPhoto] })];
  const photos = new Map([[itemPhoto.id, reportPhoto]]);
  const [firstPage] = await printPages(createTestReport({ items }, { photos }));
  return firstPage;
}

async function createUploadedReport({ spaceCount, photosPerSpace, apiUrl = undefined }) {
  const items = Array.from({ length: spaceCount }, () =>
    buildInspectionItem({ photos: Array.from({ length: photosPerSpace }, () => buildItemPhoto()) })
  );
  const photos = await createUploadedPhotos(
    items.flatMap((item) => item.photos),
    apiUrl
  );
  return {
    report: createTestReport({ status: 'draft', items }, { photos }),
    photoUrls: [...photos.values()].map(({ fullUrl }) => fullUrl),
  };
}

function listPrintedPhotoUrls({ text }) {
  return text.match(/https:\S+\/p\/\S+/g) ?? [];
}

describe('a photo in the report PDF', () => {
  it('has a thumbnail, a link annotation and a printed URL once it is uploaded', async () => {
    const fullUrl = createPhotoUrl();

    const page = await printPhoto({ thumbnailBase64: await createThumbnailBase64(), fullUrl });

    expect(page).toEqual({
      imageCount: 1,
      links: [PHOTO_PAGE_URL, fullUrl],
      text: expect.stringContaining(fullUrl),
    });
  });

  it('reads "upload pending" and has no link until it is uploaded', async () => {
    const page = await printPhoto({
      thumbnailBase64: await createThumbnailBase64(),
      fullUrl: null,
    });

    expect(page).toEqual({
      imageCount: 1,
      links: [PHOTO_PAGE_URL],
      text: expect.stringContaining('upload pending'),
    });
  });

  it('keeps its link when its thumbnail is not on the phone', async () => {
    const fullUrl = createPhotoUrl();

    const page = await printPhoto({ thumbnailBase64: null, fullUrl });

    expect(page).toEqual({
      imageCount: 0,
      links: [PHOTO_PAGE_URL, fullUrl],
      text: expect.stringContaining(fullUrl),
    });
  });

  it.each([
    ['camera', 'Kitchen, move-in · 31 Jan 2027, 23:21'],
    ['import', 'Kitchen, move-in · Added 31 Jan 2027, 23:21'],
  ])(
    'with the timestamp source %s has the caption %j',
    async (timestampSource, expectedCaption) => {
      const itemPhoto = buildItemPhoto({ takenAt: '2027-01-31T23:21:00-08:00', timestampSource });

      const page = await printPhoto({ thumbnailBase64: null, fullUrl: null }, itemPhoto);

      expect(page.text.replaceAll('\n', ' ')).toContain(expectedCaption);
    }
  );
});

describe.each(['https://api.example.com', LONG_API_URL])('a photo URL on %s', (apiUrl) => {
  it('prints on one unbroken line', async () => {
    const { report, photoUrls } = await createUploadedReport({
      spaceCount: 1,
      photosPerSpace: 3,
      apiUrl,
    });

    const pages = await printPages(report);

    expect(pages.flatMap(listPrintedPhotoUrls)).toEqual(photoUrls);
  });

  it('is no wider than its thumbnail', async () => {
    const { report, photoUrls } = await createUploadedReport({
      spaceCount: 1,
      photosPerSpace: 1,
      apiUrl,
    });
    const page = await openOnScreen(report, 624);

    const urlBox = await page.getByText(photoUrls[0]).boundingBox();
    const thumbnailBox = await page.getByAltText('Photo').boundingBox();

    expect(urlBox.width).toBeLessThanOrEqual(thumbnailBox.width);
  });
});

describe('a draft report with 10 spaces and 200 photos', () => {
  let report, photoUrls;
  beforeAll(async () => {
    ({ report, photoUrls } = await createUploadedReport({ spaceCount: 10, photosPerSpace: 20 }));
  });

  describe.each(PAPER_SIZES)('on %s paper', (paperSize) => {
    let bytes, pages;
    beforeAll(async () => {
      bytes = await printBytes(report, paperSize);
      pages = await readPdf(bytes);
    });

    it('is smaller than 6 MB', () => {
      expect(bytes.length).toBeLessThan(6_000_000);
    });

    it('links each photo once', () => {
      expect(pages.flatMap(({ links }) => links)).toEqual([PHOTO_PAGE_URL, ...photoUrls]);
    });

    it('prints each thumbnail on the same page as its URL', () => {
      const urlCounts = pages.map((page) => listPrintedPhotoUrls(page).length);

      expect(pages.map(({ imageCount }) => imageCount)).toEqual(urlCounts);
    });

    it('keeps each heading on the same page as its first photo', () => {
      const headingWithPhoto = /\d+\. Kitchen\nMove-in Good\nKitchen, move-in/g;

      expect(pages.flatMap(({ text }) => text.match(headingWithPhoto) ?? [])).toHaveLength(10);
    });

    it('marks every page DRAFT', () => {
      expect(pages.filter(({ text }) => !text.includes('DRAFT'))).toEqual([]);
    });
  });
});
