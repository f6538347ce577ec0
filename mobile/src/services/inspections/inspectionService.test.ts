import { it, openApp } from '@doorsill/dev/testing/appFixtures';
import { saveDraft, saveInspection, syncPhotos } from '@doorsill/dev/testing/appScenarios';
import { uploadPhotos } from '@doorsill/dev/testing/uploadPhotos';
import { waitUntil } from '@doorsill/dev/testing/waitUntil';
import {
  buildInspectionItem,
  buildItemPhoto,
  buildSpace,
} from '@doorsill/domain/src/testing/factories';
import { createInspection, getSyncPage } from '@doorsill/server/src/testing/requests';
import { describe, expect } from 'vitest';

import { listUnsyncedEntries } from '../../stores/unsyncedRecords';
import { buildReportDocument } from '../sending/documentBuilders';

/** Rates, comments on and photographs each space, completes the inspection, and returns photo ids. */
async function inspectProperty(app, { propertyId, leaseId }, type) {
  const { inspections } = app.session;
  const { spaces } = app.findRecord('properties', propertyId);
  const inspectionId = await inspections.createInspection(leaseId, type, spaces);
  const photoIds = [];
  for (const { id: itemId, spaceLabel } of app.findRecord('inspections', inspectionId).items) {
    const comment = `${spaceLabel} at ${type}`;
    await inspections.updateItem({ inspectionId, itemId }, () => ({ condition: 'fair', comment }));
    photoIds.push(await app.takePhoto({ inspectionId, itemId }));
  }
  await inspections.completeInspection(inspectionId);
  return photoIds;
}

describe('on one phone', () => {
  it('syncs every field and photo made offline after a restart', async ({ app, user }) => {
    app.phone.setConnected(false);
    const draft = await saveDraft(app);
    const spaces = [buildSpace(), buildSpace({ label: 'Garage', kind: 'garage', order: 1 })];
    await app.editRecord('properties', draft.propertyId, { spaces });
    const moveInPhotoIds = await inspectProperty(app, draft, 'moveIn');
    const moveOutPhotoIds = await inspectProperty(app, draft, 'moveOut');
    const savedEntries = listUnsyncedEntries(app.session.recordStore.getState());

    await app.restartRuntime();
    app.phone.setConnected(true);
    await waitUntil(async () => (await app.listPhotoFiles('full')).length === 0);

    const page = await getSyncPage(user);
    expect(savedEntries).toHaveLength(4);
    for (const { type, id, local } of savedEntries) {
      expect(page[type]).toContainEqual(expect.objectContaining({ id, ...local.fields }));
    }
    const expectedPhotoIds = new Set([...moveInPhotoIds, ...moveOutPhotoIds]);
    expect(new Set(page.photos.map(({ id }) => id))).toEqual(expectedPhotoIds);
  });

  it("changes no existing inspection when the property's spaces are edited", async ({ app }) => {
    const { propertyId, leaseId } = await saveDraft(app);
    const { spaces } = app.findRecord('properties', propertyId);
    const id = await app.session.inspections.createInspection(leaseId, 'moveIn', spaces);

    await app.editRecord('properties', propertyId, {
      spaces: [{ ...spaces[0], label: 'Galley' }, buildSpace({ order: 1 })],
    });
    await app.syncRecords();

    expect(app.findRecord('inspections', id).items).toMatchObject([{ spaceLabel: 'Kitchen' }]);
  });

  it('applies both of two concurrent changes to one item', async ({ app }) => {
    const item = await saveInspection(app);
    const { updateItem } = app.session.inspections;

    await Promise.all([
      updateItem(item, () => ({ condition: 'poor' })),
      updateItem(item, () => ({ comment: 'Cracked tile' })),
    ]);

    expect(app.findRecord('inspections', item.inspectionId).items).toMatchObject([
      { condition: 'poor', comment: 'Cracked tile' },
    ]);
  });
});

describe('on a second phone', () => {
  it('downloads the move-in thumbnails for an offline move-out report', async ({ app, user }) => {
    const draft = await saveDraft(app);
    const [photoId] = await inspectProperty(app, draft, 'moveIn');
    await syncPhotos(app);
    const response = await fetch(app.session.recordStore.getState().photos[photoId].thumbUrl);
    const expectedBase64 = Buffer.from(await response.arrayBuffer()).toString('base64');
    const secondApp = await openApp(user);
    await waitUntil(() => secondApp.session.photoStore.getState().thumbnailIds.has(photoId));
    secondApp.phone.setConnected(false);
    const moveOut = await saveInspection(secondApp, { leaseId: draft.leaseId, type: 'moveOut' });

    const { html } = await buildReportDocument(secondApp.session, moveOut.inspectionId);

    expect(html).toContain(`data:image/jpeg;base64,${expectedBase64}`);
  });

  it("does not store a captive portal's page as a thumbnail", async ({ app, user }) => {
    const photo = buildItemPhoto();
    const items = [buildInspectionItem({ photos: [photo] })];
    await uploadPhotos(user, await createInspection(user, { items }));
    app.phone.network.respondWithStatus('GET /p/', 200, { count: Infinity });

    await app.syncRecords();
    await app.session.thumbnails.downloadThumbnails([photo.id]);

    expect(await app.listPhotoFiles('thumbnail')).toEqual([]);
  });
});
