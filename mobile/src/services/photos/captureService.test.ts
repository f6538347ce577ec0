import { it } from '@doorsill/dev/testing/appFixtures';
import { saveInspection } from '@doorsill/dev/testing/appScenarios';
import { createDeferred } from '@doorsill/dev/testing/deferred';
import { buildPickedPhoto } from '@doorsill/dev/testing/testPhotos';
import { waitUntil } from '@doorsill/dev/testing/waitUntil';
import { LIMITS } from '@doorsill/domain';
import { expect, vi } from 'vitest';

/** Returns the photo count of each item. */
function countPhotos(app, { inspectionId }) {
  return app.findRecord('inspections', inspectionId).items.map(({ photos }) => photos.length);
}

/** Opens the camera, which stays open until `returnPhotos` is called. */
async function openCamera(app, item) {
  const { promise, resolve: returnPhotos } = createDeferred();
  const { queuedResults } = app.phone.photoPicker;
  queuedResults.push(promise);
  const capture = app.session.captures.capturePhotos({ ...item, source: 'camera' });
  await waitUntil(() => queuedResults.length === 0);
  return { capture, returnPhotos };
}

function pickFromGallery(app, item, photos) {
  app.phone.photoPicker.queuedResults.push(photos);
  return app.session.captures.capturePhotos({ ...item, source: 'gallery' });
}

it('attaches a capture that Android interrupted to its stored itemId', async ({ app }) => {
  const { inspectionId } = await saveInspection(app);
  await app.session.inspections.addItems(inspectionId, ['Garage']);
  const [, garage] = app.findRecord('inspections', inspectionId).items;
  await openCamera(app, { inspectionId, itemId: garage.id });
  app.phone.photoPicker.pendingPhotos.push(buildPickedPhoto());

  await app.restartRuntime();
  await app.syncRecords();

  expect(countPhotos(app, { inspectionId })).toEqual([0, 1]);
});

it('attaches a camera photo after the app was killed during its import', async ({ app }) => {
  const item = await saveInspection(app);
  const importPhoto = vi.spyOn(app.session.photoFiles, 'importPhoto');
  importPhoto.mockReturnValueOnce(createDeferred().promise);
  void app.takePhoto(item);
  await waitUntil(() => importPhoto.mock.calls.length === 1);

  await app.restartRuntime();
  await app.syncRecords();

  expect(countPhotos(app, item)).toEqual([1]);
});

it('does not import a photo a third time if its import kills the app', async ({ app }) => {
  const item = await saveInspection(app);
  const importPhoto = vi.spyOn(app.session.photoFiles, 'importPhoto');
  importPhoto.mockReturnValue(createDeferred().promise);
  void app.takePhoto(item);
  await waitUntil(() => importPhoto.mock.calls.length === 1);
  await app.restartRuntime();
  await app.syncRecords();

  await app.restartRuntime();
  await app.syncRecords();

  expect(importPhoto).toHaveBeenCalledTimes(2);
});

it('attaches a photo after the token expired while the camera was open', async ({ app, user }) => {
  const item = await saveInspection(app);
  const { capture, returnPhotos } = await openCamera(app, item);
  await app.phone.revokeToken();
  await expect(app.syncRecords()).rejects.toMatchObject({ status: 401 });
  returnPhotos([buildPickedPhoto()]);
  await capture;

  await app.phone.signInAs(user);
  await app.restartRuntime();
  await app.syncRecords();

  expect(countPhotos(app, item)).toEqual([1]);
});

it('does not attach a finished capture again at the next launch', async ({ app }) => {
  const item = await saveInspection(app);
  await app.takePhoto(item);

  await app.restartRuntime();
  await app.syncRecords();

  expect(countPhotos(app, item)).toEqual([1]);
});

it("counts the picked photos beyond an item's limit", async ({ app }) => {
  const item = await saveInspection(app);
  const photos = Array.from({ length: LIMITS.photosPerItem + 2 }, () => buildPickedPhoto());

  expect(await pickFromGallery(app, item, photos)).toEqual({ excessCount: 2, failedCount: 0 });
  expect(countPhotos(app, item)).toEqual([LIMITS.photosPerItem]);
});

it('attaches the other photos when one cannot be decoded', async ({ app }) => {
  const item = await saveInspection(app);
  const photos = [buildPickedPhoto({ uri: 'file:///corrupt.heic' }), buildPickedPhoto()];

  expect(await pickFromGallery(app, item, photos)).toEqual({ excessCount: 0, failedCount: 1 });
  expect(countPhotos(app, item)).toEqual([1]);
});
