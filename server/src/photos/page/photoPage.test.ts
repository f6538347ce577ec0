import { launchChromium } from '@doorsill/dev/browser/chromium';
import { getPhotoPageUrl } from '@doorsill/domain';
import { buildInspectionItem, buildItemPhoto } from '@doorsill/domain/src/testing/factories';
import { beforeAll, describe, expect, it } from 'vitest';

import { createInspection, createLease, createProperty } from '../../testing/requests';
import { startTestServer } from '../../testing/testServer';
import { createTestUser } from '../../testing/testUser';
import { createUploadedPhoto } from '../testing/photoRequests';

const VIEWPORT = { width: 320, height: 568 };

let server;
let user;
let page;

beforeAll(async () => {
  server = await startTestServer();
  user = await createTestUser(server);
  const browser = await launchChromium();
  page = await browser.newPage({
    viewport: VIEWPORT,
    javaScriptEnabled: false,
    timezoneId: 'Pacific/Auckland',
  });
  return () => Promise.all([browser.close(), server.close()]);
});

async function openPhotoPage({ shareToken }) {
  await page.goto(getPhotoPageUrl(server.url, shareToken));
}

async function openPageWithItem(itemOverrides) {
  await openPhotoPage(
    await createInspection(user, { items: [buildInspectionItem(itemOverrides)] })
  );
}

describe('the photo page', () => {
  it('lists the spaces in order under the inspection type', async () => {
    const items = [
      buildInspectionItem({ spaceLabel: 'Bathroom', order: 1 }),
      buildInspectionItem({ spaceLabel: 'Kitchen', order: 0 }),
    ];

    await openPhotoPage(await createInspection(user, { status: 'completed', items }));

    expect(await page.getByRole('heading').allInnerTexts()).toEqual([
      'Move-in photos',
      'Kitchen',
      'Bathroom',
    ]);
  });

  it('marks an inspection that is not completed as a draft', async () => {
    await openPhotoPage(await createInspection(user, { status: 'draft' }));

    expect(await page.getByRole('heading').allInnerTexts()).toContain('Draft');
  });

  it('loads a thumbnail', async () => {
    const { inspection } = await createUploadedPhoto(user);

    await openPhotoPage(inspection);

    const thumbnail = page.getByRole('img', { name: 'Kitchen, photo 1' });
    await expect
      .poll(() => thumbnail.evaluate((image) => image.naturalWidth), { timeout: 30_000 })
      .toBe(80);
  });

  it('links a thumbnail to the full-size photo', async () => {
    const { inspection, links } = await createUploadedPhoto(user);

    await openPhotoPage(inspection);

    expect(await page.getByRole('link').getAttribute('href')).toBe(links.fullUrl);
  });

  it('shows the time of a photo at its stored UTC offset', async () => {
    await openPageWithItem({ photos: [buildItemPhoto({ takenAt: '2027-01-31T10:21:00-08:00' })] });

    expect(await page.getByRole('figure').innerText()).toContain('31 Jan 2027, 10:21');
  });

  it('shows a photo that is not uploaded as pending, without a link', async () => {
    await openPageWithItem({ photos: [buildItemPhoto()] });

    expect(await page.getByRole('figure').innerText()).toContain('upload pending');
    expect(await page.getByRole('link').count()).toBe(0);
  });

  it('shows markup in a label as text', async () => {
    const spaceLabel = '<b>Zoë\'s "den"</b> & 李';

    await openPageWithItem({ spaceLabel });

    expect(await page.getByRole('heading').allInnerTexts()).toContain(spaceLabel);
  });

  it('fits a label of 40 characters without spaces in 320 pixels', async () => {
    await openPageWithItem({
      spaceLabel: 'W'.repeat(40),
      photos: [buildItemPhoto(), buildItemPhoto()],
    });

    expect(await page.locator('html').evaluate((root) => root.scrollWidth)).toBe(VIEWPORT.width);
  });

  it('contains no name, contact detail, address or comment', async () => {
    const property = await createProperty(user);
    const lease = await createLease(user, { propertyId: property.id });
    const item = buildInspectionItem({ comment: 'The spare key is under the mat.' });

    await openPhotoPage(await createInspection(user, { leaseId: lease.id, items: [item] }));

    const content = await page.content();
    const contactValues = [lease.landlord, ...lease.tenants].flatMap(Object.values);
    const privateValues = [...contactValues, property.name, ...property.addressLines, item.comment];
    expect(privateValues.filter((value) => content.includes(value))).toEqual([]);
  });

  it.each([
    ['dark', 'rgb(15, 23, 42)'],
    ['light', 'rgb(246, 248, 251)'],
  ])('follows the %s colour scheme', async (colorScheme, expectedColor) => {
    await page.emulateMedia({ colorScheme });

    await openPhotoPage(await createInspection(user));

    const backgroundColor = await page
      .locator('body')
      .evaluate((body) => getComputedStyle(body).backgroundColor);
    expect(backgroundColor).toBe(expectedColor);
  });
});
