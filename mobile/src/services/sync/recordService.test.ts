import { it } from '@doorsill/dev/testing/appFixtures';
import {
  saveDraft,
  saveInspection,
  saveSyncedDraft,
  syncPhotos,
  waitForFailedUpload,
} from '@doorsill/dev/testing/appScenarios';
import { waitUntil } from '@doorsill/dev/testing/waitUntil';
import { buildLease, buildProperty } from '@doorsill/domain/src/testing/factories';
import {
  createInspection,
  createProperty,
  createTemplate,
  getSyncPage,
  updateRecord,
} from '@doorsill/server/src/testing/requests';
import { describe, expect, vi } from 'vitest';

import { NetworkError, StorageWriteError } from '../errors';

async function keepEveryCopy(app) {
  for (const { type, id } of app.listRejections()) {
    // Keeping a parent queues its children again.
    if (app.findRecord(type, id).syncState === 'rejected') await app.keepCopy(id);
    await app.syncRecords();
  }
}

describe('saving', () => {
  it('writes one storage key for one edit', async ({ app, user }) => {
    const { leaseId } = await saveSyncedDraft(app);
    app.phone.storage.writtenKeys = [];

    await app.editRecord('leases', leaseId, { reminderDays: 7 });

    expect(app.phone.storage.writtenKeys).toEqual([`accounts/${user.id}/leases/${leaseId}`]);
  });

  it('syncs an edit after the debounce', async ({ app, user }) => {
    const id = await app.createRecord('properties', buildProperty());

    vi.advanceTimersByTime(400);
    await waitUntil(() => app.findRecord('properties', id).syncState === 'synced');

    expect((await getSyncPage(user)).properties).toMatchObject([{ id }]);
  });

  it('rejects an edit and shows the stored values when storage is full', async ({ app }) => {
    const { leaseId } = await saveDraft(app, { reminderDays: 30 });
    app.phone.storage.isFull = true;

    const edit = app.editRecord('leases', leaseId, { reminderDays: 7 });

    await expect(edit).rejects.toThrow(StorageWriteError);
    expect(app.findRecord('leases', leaseId).reminderDays).toBe(30);
  });

  it('pulls a page again after storage was too full for it', async ({ app, user }) => {
    const { id } = await createProperty(user);
    app.phone.storage.isFull = true;
    await expect(app.syncRecords()).rejects.toThrow(StorageWriteError);
    app.phone.storage.isFull = false;

    await app.syncRecords();

    expect(app.findRecord('properties', id)).toBeDefined();
  });

  it('conflicts with a change that was pulled while the editor was open', async ({ app, user }) => {
    const loaded = await createProperty(user);
    await updateRecord(user, 'properties', loaded, { name: 'Theirs' }).expect(200);
    await app.syncRecords();

    const fields = { ...loaded, notes: 'Mine' };
    await app.session.records.saveRecord('properties', loaded.id, fields, loaded.version);
    await app.syncRecords();

    expect(app.getRejection(loaded.id).server.name).toBe('Theirs');
  });
});

describe('deleting on this phone', () => {
  it('deletes a lease and its inspection on the phone and the server', async ({ app, user }) => {
    const { leaseId, inspectionId } = await saveInspection(app);
    await app.syncRecords();

    await app.session.records.deleteRecord('leases', leaseId);

    expect(app.findRecord('inspections', inspectionId)).toBeUndefined();
    expect(await getSyncPage(user)).toMatchObject({ leases: [], inspections: [] });
  });

  it('pulls the current data before the confirmation', async ({ app, user }) => {
    const { leaseId } = await saveSyncedDraft(app);
    const { id } = await createInspection(user, { leaseId });

    await app.session.records.prepareDeletion('leases', leaseId);

    expect(app.findRecord('inspections', id)).toBeDefined();
  });

  it('neither deletes a sent record offline nor queues the deletion', async ({ app }) => {
    const { leaseId } = await saveSyncedDraft(app);
    app.phone.setConnected(false);

    await expect(app.session.records.deleteRecord('leases', leaseId)).rejects.toThrow(NetworkError);
    app.phone.setConnected(true);
    await app.syncRecords();

    expect(app.findRecord('leases', leaseId).syncState).toBe('synced');
  });

  it('deletes a record that was never sent while offline', async ({ app }) => {
    app.phone.setConnected(false);
    const { leaseId } = await saveDraft(app);
    await expect(app.syncRecords()).rejects.toThrow(NetworkError);

    await app.session.records.prepareDeletion('leases', leaseId);
    await app.session.records.deleteRecord('leases', leaseId);

    expect(app.findRecord('leases', leaseId)).toBeUndefined();
  });

  it('deletes the server copy of a record whose only response was lost', async ({ app, user }) => {
    const id = await app.createRecord('properties', buildProperty());
    app.phone.network.dropResponse('PUT');
    await expect(app.syncRecords()).rejects.toThrow(NetworkError);

    await app.session.records.deleteRecord('properties', id);

    expect((await getSyncPage(user)).properties).toEqual([]);
  });

  it('removes the record by itself after a lost DELETE response', async ({ app }) => {
    const { leaseId } = await saveSyncedDraft(app);
    // Cancels the sync that saving the draft scheduled.
    await app.restartRuntime();
    app.phone.network.dropResponse('DELETE');
    await expect(app.session.records.deleteRecord('leases', leaseId)).rejects.toThrow(NetworkError);

    vi.advanceTimersByTime(400);
    await waitUntil(() => !app.findRecord('leases', leaseId));

    expect(app.phone.network.countRequests('DELETE')).toBe(1);
  });

  it('keeps the record when a captive portal answers the DELETE', async ({ app }) => {
    const { leaseId } = await saveSyncedDraft(app);
    app.phone.network.respondWithStatus('DELETE', 200);

    await expect(app.session.records.deleteRecord('leases', leaseId)).rejects.toThrow(NetworkError);

    expect(app.findRecord('leases', leaseId)).toBeDefined();
  });
});

describe('a tombstone from another phone', () => {
  it('removes a synced lease with its inspection and thumbnail', async ({ app, user }) => {
    const item = await saveInspection(app);
    await app.takePhoto(item);
    await syncPhotos(app);
    await user.api.delete(`/leases/${item.leaseId}`).expect(204);

    await app.syncRecords();
    await waitUntil(async () => (await app.listPhotoFiles('thumbnail')).length === 0);

    const { leases, inspections, photos } = app.session.recordStore.getState();
    expect([leases, inspections, photos]).toEqual([{}, {}, {}]);
  });

  it('retains the lease and property of an unsynced inspection', async ({ app, user }) => {
    const { propertyId, leaseId } = await saveSyncedDraft(app);
    const { inspectionId } = await saveInspection(app, { leaseId });
    await user.api.delete(`/leases/${leaseId}`).expect(204);
    await user.api.delete(`/properties/${propertyId}`).expect(204);

    await app.syncRecords();
    await keepEveryCopy(app);

    expect((await getSyncPage(user)).inspections).toMatchObject([{ id: inspectionId }]);
  });

  it('retains the template of an unsynced draft', async ({ app, user }) => {
    const { id: propertyId } = await createProperty(user);
    const { id: templateId, terms } = await createTemplate(user);
    await app.syncRecords();
    await app.createRecord('leases', buildLease({ propertyId, templateId }));
    await user.api.delete(`/templates/${templateId}`).expect(204);

    await app.syncRecords();
    await keepEveryCopy(app);

    const { templates, leases } = await getSyncPage(user);
    expect(templates).toMatchObject([{ id: leases[0].templateId, terms }]);
  });

  it('retains the move-in of an unsynced move-out', async ({ app, user }) => {
    const { leaseId } = await saveInspection(app, { status: 'completed' });
    await app.syncRecords();
    await saveInspection(app, { leaseId, type: 'moveOut' });
    await user.api.delete(`/leases/${leaseId}`).expect(204);

    await app.syncRecords();
    await keepEveryCopy(app);

    const { inspections } = await getSyncPage(user);
    expect(inspections.map(({ type }) => type).sort()).toEqual(['moveIn', 'moveOut']);
  });

  it('retains that move-in when a PUT finds the deletion before a pull', async ({ app, user }) => {
    const { leaseId } = await saveInspection(app, { status: 'completed' });
    await app.syncRecords();
    await saveInspection(app, { leaseId, type: 'moveOut' });
    await app.editRecord('leases', leaseId, { reminderDays: 7 });
    await user.api.delete(`/leases/${leaseId}`).expect(204);
    app.phone.network.failRequest('GET /sync');
    await expect(app.syncRecords()).rejects.toThrow(NetworkError);
    await keepEveryCopy(app);

    await app.syncRecords();
    await keepEveryCopy(app);

    expect((await getSyncPage(user)).inspections).toHaveLength(2);
  });

  it('retains an inspection whose photo is not uploaded', async ({ app, user }) => {
    const item = await saveInspection(app);
    const photoId = await app.takePhoto(item);
    const upload = app.phone.network.holdRequest('POST /photos');
    await app.syncRecords();
    await user.api.delete(`/leases/${item.leaseId}`).expect(204);
    upload.release();
    await waitForFailedUpload(app, photoId);

    await app.syncRecords();
    await keepEveryCopy(app);
    await syncPhotos(app);

    expect((await getSyncPage(user)).photos).toMatchObject([{ id: photoId }]);
  });

  it('removes the unsynced inspection of a retained lease on discard', async ({ app, user }) => {
    const { leaseId } = await saveSyncedDraft(app);
    const { inspectionId } = await saveInspection(app, { leaseId });
    await user.api.delete(`/leases/${leaseId}`).expect(204);
    await app.syncRecords();

    await app.discardCopy(leaseId);

    expect(app.findRecord('inspections', inspectionId)).toBeUndefined();
  });
});
