import { THUMBNAIL } from '@doorsill/domain';
import sharp from 'sharp';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { startTestServer } from '../testing/testServer';
import { createTestUser } from '../testing/testUser';
import { deletePhotoFiles } from './photoFiles';
import { createImage, createUploadedPhoto } from './testing/photoRequests';

let server;
let user;

beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

beforeEach(async () => {
  user = await createTestUser(server);
});

async function fetchImageMetadata(url) {
  const response = await fetch(url);
  return sharp(await response.arrayBuffer()).metadata();
}

describe.each([
  ['fullUrl', 1600],
  ['thumbUrl', THUMBNAIL.maxEdgePixels],
])('GET %s', (linkName, expectedWidth) => {
  it(`serves a JPEG of width ${expectedWidth} without a session`, async () => {
    const { links } = await createUploadedPhoto(
      user,
      await createImage(1600, 1200).png().toBuffer()
    );

    expect(await fetchImageMetadata(links[linkName])).toMatchObject({
      format: 'jpeg',
      width: expectedWidth,
    });
  });

  it('serves a photo with EXIF orientation 6 upright', async () => {
    const file = await createImage(80, 60).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    const { links } = await createUploadedPhoto(user, file);

    expect(await fetchImageMetadata(links[linkName])).toMatchObject({ width: 60, height: 80 });
  });

  it('serves a photo without the EXIF block that has its GPS position', async () => {
    const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } };
    const { links } = await createUploadedPhoto(
      user,
      await createImage().withExif(exif).jpeg().toBuffer()
    );

    expect(await fetchImageMetadata(links[linkName])).not.toHaveProperty('exif');
  });

  it.each([
    ['Content-Type', 'image/jpeg'],
    ['Cache-Control', 'private, no-cache'],
    ['Cross-Origin-Resource-Policy', 'cross-origin'],
    ['X-Robots-Tag', 'noindex, nofollow'],
  ])('sets %s to %s', async (headerName, expectedValue) => {
    const { links } = await createUploadedPhoto(user);

    const { headers } = await fetch(links[linkName]);

    expect(headers.get(headerName)).toBe(expectedValue);
  });
});

describe('a photo whose file is missing', () => {
  it('is logged by photoId and not by token', async () => {
    const { links, photoId } = await createUploadedPhoto(user);
    await deletePhotoFiles(server.config.photoDirectory, links.remoteId);

    await fetch(links.fullUrl);

    await expect.poll(() => server.logLines.join()).toContain(`photoId ${photoId}: ENOENT`);
    expect(server.logLines.join()).not.toContain(links.remoteId);
  });
});

describe('GET /r/:shareToken', () => {
  it('accepts a shareToken in upper case', async () => {
    const { inspection } = await createUploadedPhoto(user);

    const response = await fetch(`${server.url}/r/${inspection.shareToken.toUpperCase()}`);

    expect(response.status).toBe(200);
  });

  it('returns 404 once the account is deleted', async () => {
    const { inspection } = await createUploadedPhoto(user);
    await user.api.delete('/account').expect(204);

    const response = await fetch(`${server.url}/r/${inspection.shareToken}`);

    expect(response.status).toBe(404);
  });

  it('refers to fonts that load without a session', async () => {
    const { inspection } = await createUploadedPhoto(user);
    const { text } = await user.api.get(`/r/${inspection.shareToken}`);

    const responses = await Promise.all(text.match(/http\S+\.woff2/g).map((url) => fetch(url)));

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
  });

  it('forbids indexing', async () => {
    const { inspection } = await createUploadedPhoto(user);

    const { headers } = await fetch(`${server.url}/r/${inspection.shareToken}`);

    expect(headers.get('X-Robots-Tag')).toContain('noindex');
  });
});

describe('an unknown link', () => {
  it.each([
    '/p/unknown',
    '/p/unknown/thumbnail',
    '/p/a%00',
    '/p/..%2Fa',
    '/r/unknown',
    '/r/a%00',
    '/r/',
  ])('returns the not-found page for %s', async (path) => {
    const response = await fetch(server.url + path);

    expect(response.status).toBe(404);
    expect(await response.text()).toContain('No photos here');
  });
});
