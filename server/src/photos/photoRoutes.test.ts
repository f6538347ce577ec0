import { randomUUID } from 'node:crypto';

import { like } from 'drizzle-orm';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { rateLimits } from '../db/schema';
import { createInspection, getSyncPage } from '../testing/requests';
import { startTestServer } from '../testing/testServer';
import { createTestUser } from '../testing/testUser';
import {
  createImage,
  createListedPhoto,
  createUploadedPhoto,
  listPhotoFiles,
  postPhoto,
} from './testing/photoRequests';

const MAX_FILE_BYTE_COUNT = 30 * 1024 * 1024;

const jpeg = await createImage(1600, 1200).jpeg().toBuffer();
const png = await createImage(1600, 1200).png().toBuffer();
const webp = await createImage().webp().toBuffer();

let server;
let user;

beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

beforeEach(async () => {
  user = await createTestUser(server);
});

describe('POST /photos', () => {
  it('returns links with a 128-bit token', async () => {
    const { body } = await postPhoto(user, await createListedPhoto(user));

    expect(body).toEqual({
      remoteId: expect.stringMatching(/^[\w-]{22}$/),
      fullUrl: `${server.url}/p/${body.remoteId}`,
      thumbUrl: `${server.url}/p/${body.remoteId}/thumbnail`,
    });
  });

  it('accepts a photo of a completed inspection', async () => {
    const response = await postPhoto(user, await createListedPhoto(user, { status: 'completed' }));

    expect(response.status).toBe(200);
  });

  it('accepts a file of exactly 30 MB', async () => {
    const paddedJpeg = Buffer.concat([jpeg], MAX_FILE_BYTE_COUNT);

    const response = await postPhoto(user, await createListedPhoto(user), paddedJpeg);

    expect(response.status).toBe(200);
  });

  it('adds the photo to GET /sync', async () => {
    const { inspection, itemId, photoId, links } = await createUploadedPhoto(user);

    const page = await getSyncPage(user, inspection.version);

    expect(page.photos).toEqual([
      { id: photoId, inspectionId: inspection.id, itemId, version: page.cursor, ...links },
    ]);
  });

  it('leaves the version of the inspection unchanged', async () => {
    const { inspection } = await createUploadedPhoto(user);

    expect((await getSyncPage(user)).inspections).toEqual([inspection]);
  });

  it.each(['itemId', 'photoId'])('returns 409 for an unlisted %s', async (fieldName) => {
    const listedPhoto = await createListedPhoto(user);

    const response = await postPhoto(user, { ...listedPhoto, [fieldName]: randomUUID() });

    expect(response).toMatchObject({ status: 409, body: { code: 'photo_not_listed' } });
  });

  it('returns 409 for a photo of another account', async () => {
    const photo = await createUploadedPhoto(await createTestUser(server));

    const response = await postPhoto(user, photo);

    expect(response).toMatchObject({ status: 409, body: { code: 'photo_not_listed' } });
  });

  it('stores separate photos for two accounts that use the same ids', async () => {
    const photo = await createUploadedPhoto(await createTestUser(server));
    await createInspection(user, { items: photo.inspection.items });

    const response = await postPhoto(user, photo);

    expect(response.status).toBe(200);
    expect(response.body.remoteId).not.toBe(photo.links.remoteId);
  });

  it('returns 409 for a photoId that is stored for another inspection', async () => {
    const { inspection, photoId } = await createUploadedPhoto(user);
    const itemId = randomUUID();
    await createInspection(user, { items: [{ ...inspection.items[0], id: itemId }] });

    const response = await postPhoto(user, { itemId, photoId });

    expect(response).toMatchObject({ status: 409, body: { code: 'record_in_use' } });
  });

  it('returns 429 from upload 5,001 of a day', async () => {
    const photo = await createUploadedPhoto(user);
    await server.database
      .update(rateLimits)
      .set({ points: 4999 })
      .where(like(rateLimits.key, 'photo_uploads:%'));

    const responses = [await postPhoto(user, photo), await postPhoto(user, photo)];

    expect(responses.map(({ status }) => status)).toEqual([200, 429]);
  });

  it('returns 400 with a field error for each missing or invalid field', async () => {
    const response = await user.api.post('/photos').field({ itemId: 'kitchen' }).expect(400);

    expect(Object.keys(response.body.fieldErrors)).toEqual(['itemId', 'photoId', 'file']);
  });

  it.each([
    ['has no boundary', 'multipart/form-data'],
    ['ends inside a part', 'multipart/form-data; boundary=part'],
  ])('returns 400 for a multipart body that %s', async (_description, contentType) => {
    const response = await user.api
      .post('/photos')
      .type(contentType)
      .send('--part\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nabc');

    expect(response).toMatchObject({ status: 400, body: { code: 'malformed_request' } });
  });

  describe.each([
    ['an empty file', Buffer.alloc(0), 400, 'file is empty'],
    ['a truncated JPEG header', jpeg.subarray(0, 20), 400, 'file cannot be decoded'],
    ['a truncated JPEG', jpeg.subarray(0, -500), 400, 'file cannot be decoded'],
    ['a truncated PNG', png.subarray(0, -500), 400, 'file cannot be decoded'],
    ['a truncated WebP', webp.subarray(0, -20), 400, 'file cannot be decoded'],
    ['a file over 30 MB', Buffer.concat([jpeg], MAX_FILE_BYTE_COUNT + 1), 413, 'file exceeds'],
    ['a text file', Buffer.from('text'), 415, 'not a JPEG, PNG or WebP'],
    ['an SVG', Buffer.from('<svg width="8" height="8"/>'), 415, 'not a JPEG, PNG or WebP'],
  ])('with %s', (_description, file, status, message) => {
    it(`returns ${status} with the cause`, async () => {
      const response = await postPhoto(user, await createListedPhoto(user), file);

      expect(response).toMatchObject({
        status,
        body: { message: expect.stringContaining(message) },
      });
    });

    it('leaves no file', async () => {
      const initialFiles = await listPhotoFiles(server);

      await postPhoto(user, await createListedPhoto(user), file);

      expect(await listPhotoFiles(server)).toEqual(initialFiles);
    });
  });
});
