import { readdir } from 'node:fs/promises';

import { it, server } from '@doorsill/dev/testing/appFixtures';
import {
  saveInspection,
  syncPhotos,
  waitForFailedUpload,
} from '@doorsill/dev/testing/appScenarios';
import { waitUntil } from '@doorsill/dev/testing/waitUntil';
import { createProperty, getSyncPage } from '@doorsill/server/src/testing/requests';
import { describe, expect, vi } from 'vitest';

import { NetworkError, StorageWriteError } from '../errors';

const UPLOAD_REQUEST = 'POST /photos';

const getLinks = (app) => app.session.recordStore.getState().photos;

async function savePhoto(app) {
  const item = await saveInspection(app);
  return { item, photoId: await app.takePhoto(item) };
}

async function listServerFiles() {
  await server.runJobs();
  return readdir(server.config.photoDirectory);
}

describe('uploading', () => {
  it('replaces the full-size file with links and keeps the thumbnail', async ({ app }) => {
    const { photoId } = await savePhoto(app);

    await syncPhotos(app);

    expect((await fetch(getLinks(app)[photoId].fullUrl)).status).toBe(200);
    expect(await app.listPhotoFiles('full')).toEqual([]);
    expect(await app.listPhotoFiles('thumbnail')).toEqual([photoId]);
  });

  it('uploads two photos at a time', async ({ app, user }) => {
    const item = await saveInspection(app);
    for (let index = 0; index < 3; index += 1) await app.takePhoto(item);
    const uploadPhoto = vi.spyOn(app.session.photoFiles, 'uploadPhoto');
    const hold = app.phone.network.holdRequest(UPLOAD_REQUEST, { count: 3 });

    await app.syncRecords();
    await hold.waitUntilHeld();
    const concurrentCount = uploadPhoto.mock.calls.length;
    hold.release();
    await syncPhotos(app);

    expect(concurrentCount).toBe(2);
    expect((await getSyncPage(user)).photos).toHaveLength(3);
  });

  it('stores one photo after a lost upload response', async ({ app, user }) => {
    const initialFiles = await listServerFiles();
    const { photoId } = await savePhoto(app);
    app.phone.network.dropResponse(UPLOAD_REQUEST);
    await app.syncRecords();
    await waitForFailedUpload(app, photoId);

    await syncPhotos(app);

    expect((await getSyncPage(user)).photos).toMatchObject([getLinks(app)[photoId]]);
    expect(await listServerFiles()).toHaveLength(initialFiles.length + 2);
  });

  it('uploads and frees the full-size file while storage is full', async ({ app, user }) => {
    const { photoId } = await savePhoto(app);
    app.phone.network.failRequest(UPLOAD_REQUEST);
    await app.syncRecords();
    await waitForFailedUpload(app, photoId);
    await createProperty(user);
    app.phone.storage.isFull = true;

    await expect(app.syncRecords()).rejects.toThrow(StorageWriteError);
    await waitUntil(async () => (await app.listPhotoFiles('full')).length === 0);

    expect((await getSyncPage(user)).photos).toMatchObject([{ id: photoId }]);
  });
});

describe('a failed upload', () => {
  it('is retried after 2 seconds and then after 4', async ({ app }) => {
    const { photoId } = await savePhoto(app);
    const uploadPhoto = vi.spyOn(app.session.photoFiles, 'uploadPhoto');
    app.phone.network.failRequest(UPLOAD_REQUEST, { count: Infinity });
    // The launch's sync starts the first attempt, and no edit has scheduled another sync.
    await app.restartRuntime();

    const attemptCounts = [];
    for (const durationMs of [1_999, 1, 3_999, 1]) {
      await waitForFailedUpload(app, photoId);
      await vi.advanceTimersByTimeAsync(durationMs);
      attemptCounts.push(uploadPhoto.mock.calls.length);
    }

    expect(attemptCounts).toEqual([1, 2, 2, 3]);
  });

  it('is not repeated by a sync after the server rejected the file', async ({ app }) => {
    const { photoId } = await savePhoto(app);
    const uploadPhoto = vi.spyOn(app.session.photoFiles, 'uploadPhoto');
    app.phone.network.respondWithError(UPLOAD_REQUEST, 'invalid_image');
    await app.syncRecords();
    await waitForFailedUpload(app, photoId);

    await vi.advanceTimersByTimeAsync(2_000);
    await app.syncRecords();

    expect(uploadPhoto).toHaveBeenCalledOnce();
  });

  it('is sent again on Retry', async ({ app }) => {
    const { photoId } = await savePhoto(app);
    app.phone.network.respondWithError(UPLOAD_REQUEST, 'invalid_image');
    await app.syncRecords();
    await waitForFailedUpload(app, photoId);

    app.session.uploads.retryUpload(photoId);
    await waitUntil(() => photoId in getLinks(app));

    expect(app.session.photoStore.getState().failedIds).toEqual(new Set());
  });

  it.for([
    ['an HTML page', '<h1>Accept the terms</h1>'],
    ['an empty body', ''],
    ['JSON without links', '{"captive":true}'],
  ])('keeps the full-size file when the 200 has %s', async ([, body], { app }) => {
    const { photoId } = await savePhoto(app);
    vi.spyOn(app.session.photoFiles, 'uploadPhoto').mockResolvedValue({ status: 200, body });

    await app.syncRecords();
    await waitForFailedUpload(app, photoId);

    expect(await app.listPhotoFiles('full')).toEqual([photoId]);
    expect(getLinks(app)).toEqual({});
  });

  it('leads to sign-in after a 401 and succeeds in the next session', async ({ app, user }) => {
    const { photoId } = await savePhoto(app);
    const upload = app.phone.network.holdRequest(UPLOAD_REQUEST);
    await app.syncRecords();
    await app.phone.revokeToken();
    upload.release();
    await waitUntil(() => app.runtime.auth.authStore.getState().session === null);

    await app.phone.signInAs(user);
    await app.restartRuntime();
    await syncPhotos(app);

    expect((await getSyncPage(user)).photos).toMatchObject([{ id: photoId }]);
  });
});

describe('a removed photo', () => {
  it.for([
    ['before', 'holdRequest'],
    ['after', 'holdResponse'],
  ])('leaves no file or link when removed %s its upload commits', async ([, hold], { app }) => {
    const initialFiles = await listServerFiles();
    const { item, photoId } = await savePhoto(app);
    const uploadPhoto = vi.spyOn(app.session.photoFiles, 'uploadPhoto');
    const upload = app.phone.network[hold](UPLOAD_REQUEST);
    await app.syncRecords();
    await upload.waitUntilHeld();

    await app.session.inspections.removePhoto(item, photoId);
    await app.syncRecords();
    upload.release();
    await uploadPhoto.mock.results[0].value;

    expect(await listServerFiles()).toEqual(initialFiles);
    expect(await app.listPhotoFiles('full')).toEqual([]);
    expect(await app.listPhotoFiles('thumbnail')).toEqual([]);
    expect(getLinks(app)).toEqual({});
  });

  it('has its files deleted while offline', async ({ app }) => {
    app.phone.setConnected(false);
    const { item, photoId } = await savePhoto(app);

    await app.session.inspections.removePhoto(item, photoId);
    await expect(app.syncRecords()).rejects.toThrow(NetworkError);
    await waitUntil(async () => (await app.listPhotoFiles('thumbnail')).length === 0);

    expect(await app.listPhotoFiles('full')).toEqual([]);
  });

  it('is uploaded again when it is kept before a late upload response', async ({ app, user }) => {
    const { item, photoId } = await savePhoto(app);
    const uploadPhoto = vi.spyOn(app.session.photoFiles, 'uploadPhoto');
    const upload = app.phone.network.holdResponse(UPLOAD_REQUEST);
    await app.syncRecords();
    await upload.waitUntilHeld();
    await user.api.delete(`/inspections/${item.inspectionId}`).expect(204);
    await app.syncRecords();
    await app.keepCopy(item.inspectionId);
    await app.syncRecords();

    upload.release();
    await uploadPhoto.mock.results[0].value;
    await syncPhotos(app);

    expect((await fetch(getLinks(app)[photoId].fullUrl)).status).toBe(200);
  });
});
