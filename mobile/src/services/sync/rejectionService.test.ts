import { it, openApp } from '@doorsill/dev/testing/appFixtures';
import { saveInspection, saveSyncedDraft, syncPhotos } from '@doorsill/dev/testing/appScenarios';
import { listPhotoIds } from '@doorsill/domain';
import { buildLease, buildProperty } from '@doorsill/domain/src/testing/factories';
import {
  createInspection,
  createLease,
  getSyncPage,
  updateRecord,
} from '@doorsill/server/src/testing/requests';
import { describe, expect } from 'vitest';

import { buildLeaseDocument } from '../sending/documentBuilders';

const LOCAL_RENT = '999.00';

/** Edits the rent on the phone, and syncs after `changeOnServer` has changed the same draft. */
async function createRejectedDraft(app, user, changeOnServer) {
  const lease = await createLease(user);
  await app.syncRecords();
  await app.editRecord('leases', lease.id, { rentAmount: LOCAL_RENT });
  await changeOnServer(user, lease);
  await app.syncRecords();
  return lease;
}

describe('two phones edit one draft', () => {
  const editRent = (user, lease, rentAmount = '1500.00') =>
    updateRecord(user, 'leases', lease, { rentAmount }).expect(200);

  it('holds both edits until the user chooses', async ({ app, user }) => {
    const { id } = await createRejectedDraft(app, user, editRent);

    expect(app.getRejection(id)).toMatchObject({
      local: { rejection: 'version_conflict', fields: { rentAmount: LOCAL_RENT } },
      server: { rentAmount: '1500.00' },
    });
  });

  it('overwrites the server copy on keep', async ({ app, user }) => {
    const { id } = await createRejectedDraft(app, user, editRent);

    await app.keepCopy(id);
    await app.syncRecords();

    expect((await getSyncPage(user)).leases).toMatchObject([{ rentAmount: LOCAL_RENT }]);
  });

  it('does not overwrite an edit that arrived after the choice was shown', async ({
    app,
    user,
  }) => {
    const { id } = await createRejectedDraft(app, user, editRent);
    const displayedEntry = app.getRejection(id);
    await editRent(user, displayedEntry.server, '1600.00');
    await app.syncRecords();

    await app.session.rejections.keepLocalCopy(displayedEntry);
    await app.syncRecords();

    expect(app.getRejection(id).server.rentAmount).toBe('1600.00');
  });

  it('shows the server copy on discard', async ({ app, user }) => {
    const { id } = await createRejectedDraft(app, user, editRent);

    await app.discardCopy(id);

    expect(app.findRecord('leases', id)).toMatchObject({ rentAmount: '1500.00' });
  });

  it('reports no conflict when both saved the same values', async ({ app, user }) => {
    await createRejectedDraft(app, user, (_, lease) => editRent(user, lease, LOCAL_RENT));

    expect(app.listRejections()).toEqual([]);
  });
});

describe('another phone deletes a lease that was edited offline', () => {
  const deleteLease = (user, { id }) => user.api.delete(`/leases/${id}`).expect(204);

  it('saves the edit as a new draft on keep', async ({ app, user }) => {
    const { id } = await createRejectedDraft(app, user, deleteLease);

    await app.keepCopy(id);
    await app.syncRecords();

    expect((await getSyncPage(user)).leases).toMatchObject([{ rentAmount: LOCAL_RENT }]);
  });

  it('removes the lease on discard', async ({ app, user }) => {
    const { id } = await createRejectedDraft(app, user, deleteLease);

    await app.discardCopy(id);

    expect(app.findRecord('leases', id)).toBeUndefined();
  });
});

describe('another phone finalises a lease that was edited offline', () => {
  const finaliseLease = (user, { id }) => user.api.post(`/leases/${id}/finalise`).expect(200);

  it('shows the locked fields of the server copy', async ({ app, user }) => {
    const { id, rentAmount } = await createRejectedDraft(app, user, finaliseLease);

    expect(app.findRecord('leases', id)).toMatchObject({ rentAmount, syncState: 'rejected' });
  });

  it('prints the locked fields of the server copy', async ({ app, user }) => {
    const { id } = await createRejectedDraft(app, user, finaliseLease);

    const { html } = buildLeaseDocument(app.session, id);

    expect(html).toContain('$1,250');
    expect(html).not.toContain('$999');
  });

  it('saves the edit as a new draft beside the finalised lease on keep', async ({ app, user }) => {
    const { id, rentAmount } = await createRejectedDraft(app, user, finaliseLease);

    await app.keepCopy(id);
    await app.syncRecords();

    expect((await getSyncPage(user)).leases).toMatchObject([
      { id, rentAmount },
      { rentAmount: LOCAL_RENT, finalisedAt: null },
    ]);
  });

  it('leaves the finalised lease on discard', async ({ app, user }) => {
    const { id, rentAmount } = await createRejectedDraft(app, user, finaliseLease);

    await app.discardCopy(id);

    expect(app.findRecord('leases', id)).toMatchObject({ rentAmount, syncState: 'synced' });
  });

  it('terminates the lease before the choice and still offers the edit', async ({ app, user }) => {
    const { id } = await createRejectedDraft(app, user, finaliseLease);

    await app.editRecord('leases', id, { terminationDate: '2027-06-01' });
    await app.syncRecords();

    expect((await getSyncPage(user)).leases).toMatchObject([{ terminationDate: '2027-06-01' }]);
    expect(app.listRejections()).toMatchObject([{ local: { fields: { rentAmount: LOCAL_RENT } } }]);
  });
});

describe('both phones create a move-in for one lease', () => {
  async function createRejectedMoveIn(app, user) {
    const { leaseId } = await saveSyncedDraft(app);
    const moveIn = await saveInspection(app, { leaseId });
    const photoId = await app.takePhoto(moveIn);
    const { id: otherId } = await createInspection(user, { leaseId });
    await app.syncRecords();
    return { id: moveIn.inspectionId, photoId, otherId };
  }

  it('holds the second move-in with its photo', async ({ app, user }) => {
    const { id, photoId } = await createRejectedMoveIn(app, user);

    expect(app.getRejection(id).local.rejection).toBe('inspection_exists');
    expect(await app.listPhotoFiles('full')).toEqual([photoId]);
  });

  it('syncs it with its photo on keep once the first is deleted', async ({ app, user }) => {
    const { id, photoId, otherId } = await createRejectedMoveIn(app, user);
    await app.session.records.deleteRecord('inspections', otherId);

    await app.keepCopy(id);
    await syncPhotos(app);

    expect((await getSyncPage(user)).photos).toMatchObject([{ id: photoId, inspectionId: id }]);
  });

  it('leaves only the first move-in on discard', async ({ app, user }) => {
    const { id, otherId } = await createRejectedMoveIn(app, user);

    await app.discardCopy(id);

    expect(Object.keys(app.session.recordStore.getState().inspections)).toEqual([otherId]);
  });
});

describe('two phones edit one inspection', () => {
  it('lists no photo that the other phone deleted after keep', async ({ app, user }) => {
    const item = await saveInspection(app);
    const deletedId = await app.takePhoto(item);
    await syncPhotos(app);
    const otherApp = await openApp(user);
    await otherApp.session.inspections.removePhoto(item, deletedId);
    await otherApp.syncRecords();
    const newId = await app.takePhoto(item);
    await app.syncRecords();

    await app.keepCopy(item.inspectionId);
    await app.syncRecords();

    expect((await getSyncPage(user)).inspections.flatMap(listPhotoIds)).toEqual([newId]);
  });

  it('shows the copy that the other phone completed on discard', async ({ app, user }) => {
    const { id } = await createInspection(user);
    await app.syncRecords();
    const otherApp = await openApp(user);
    await otherApp.session.inspections.completeInspection(id);
    await otherApp.syncRecords();
    await app.editRecord('inspections', id, { date: '2027-03-02' });
    await app.syncRecords();

    await app.discardCopy(id);

    expect(app.findRecord('inspections', id).status).toBe('completed');
  });
});

describe('other rejections', () => {
  it('keeps a lease as a new draft when an inspection locked its property', async ({
    app,
    user,
  }) => {
    const { leaseId } = await saveSyncedDraft(app);
    const propertyId = await app.createRecord('properties', buildProperty());
    await app.editRecord('leases', leaseId, { propertyId });
    await createInspection(user, { leaseId });
    await app.syncRecords();

    await app.keepCopy(leaseId);
    await app.syncRecords();

    expect((await getSyncPage(user)).leases).toMatchObject([{ id: leaseId }, { propertyId }]);
  });

  it('syncs a lease with a missing property once an edit replaces it', async ({ app, user }) => {
    const id = await app.createRecord('leases', buildLease());
    await app.syncRecords();
    expect(app.getRejection(id).local.rejection).toBe('reference_not_found');

    const propertyId = await app.createRecord('properties', buildProperty());
    await app.editRecord('leases', id, { propertyId });
    await app.syncRecords();

    expect((await getSyncPage(user)).leases).toMatchObject([{ id, propertyId }]);
  });

  it('syncs a move-out on keep once the move-in is completed', async ({ app, user }) => {
    const { leaseId, inspectionId } = await saveInspection(app, { type: 'moveOut' });
    await app.syncRecords();
    await createInspection(user, { leaseId, status: 'completed' });

    await app.keepCopy(inspectionId);
    await app.syncRecords();

    expect(app.findRecord('inspections', inspectionId).syncState).toBe('synced');
  });
});
