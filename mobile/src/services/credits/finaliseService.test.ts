import { it, server } from '@doorsill/dev/testing/appFixtures';
import { saveDraft, saveSyncedDraft } from '@doorsill/dev/testing/appScenarios';
import { buildTemplate, buildTerm } from '@doorsill/domain/src/testing/factories';
import {
  createFinalisedLease,
  getBalance,
  getSyncPage,
  updateRecord,
} from '@doorsill/server/src/testing/requests';
import { grantCredits } from '@doorsill/server/src/testing/testUser';
import { describe, expect } from 'vitest';

import { NetworkError, StorageWriteError } from '../errors';

async function openPreview(app) {
  const templateId = await app.createRecord('templates', buildTemplate());
  const { leaseId } = await saveDraft(app, { templateId });
  return (await app.session.finalisation.prepareFinalise(leaseId)).preview;
}

/** Edits the account's only record of `type`, as another phone does. */
async function editOnServer(user, type, changes) {
  const [record] = (await getSyncPage(user))[type];
  await updateRecord(user, type, record, changes).expect(200);
}

describe('prepareFinalise', () => {
  it('rejects while offline', async ({ app }) => {
    const { leaseId } = await saveDraft(app);
    app.phone.setConnected(false);

    await expect(app.session.finalisation.prepareFinalise(leaseId)).rejects.toThrow(NetworkError);
  });

  it('returns noCredits when the balance is 0', async ({ app, user }) => {
    const { leaseId } = await saveDraft(app);
    await createFinalisedLease(user);

    const step = await app.session.finalisation.prepareFinalise(leaseId);

    expect(step).toEqual({ status: 'noCredits' });
  });

  it('returns unsynced when an edit of the property was rejected', async ({ app, user }) => {
    const { propertyId, leaseId } = await saveSyncedDraft(app);
    await editOnServer(user, 'properties', { name: 'Theirs' });
    await app.editRecord('properties', propertyId, { name: 'Mine' });

    const step = await app.session.finalisation.prepareFinalise(leaseId);

    expect(step).toEqual({ status: 'unsynced' });
  });
});

describe('finaliseLease', () => {
  it('stores the finalised lease and the new balance', async ({ app }) => {
    const preview = await openPreview(app);

    await app.session.finalisation.finaliseLease(preview);

    expect(app.findRecord('leases', preview.lease.id).finalisedAt).not.toBeNull();
    expect(app.session.userStore.getState().credits).toBe(0);
  });

  it('takes one credit for a double tap', async ({ app, user }) => {
    await grantCredits(server, user, 1);
    const preview = await openPreview(app);
    const { finaliseLease } = app.session.finalisation;

    const steps = await Promise.all([finaliseLease(preview), finaliseLease(preview)]);

    expect(steps).toEqual([{ status: 'finalised' }, { status: 'finalised' }]);
    expect(await getBalance(user)).toBe(1);
  });

  it('takes one credit for a retry after a lost response', async ({ app, user }) => {
    await grantCredits(server, user, 1);
    const preview = await openPreview(app);
    app.phone.network.dropResponse('POST /leases');
    await expect(app.session.finalisation.finaliseLease(preview)).rejects.toThrow(NetworkError);

    const step = await app.session.finalisation.finaliseLease(preview);

    expect(step).toEqual({ status: 'finalised' });
    expect(await getBalance(user)).toBe(1);
  });

  it.for([
    ['leases', { rentAmount: '1777.00' }, '1777.00'],
    ['properties', { addressLines: ['9 Oak Lane'] }, '9 Oak Lane'],
    ['templates', { terms: [buildTerm({ body: 'No pets.' })] }, 'No pets.'],
  ])(
    'takes no credit and returns the new values after a change in %s',
    async ([type, changes, expectedText], { app, user }) => {
      const preview = await openPreview(app);
      await editOnServer(user, type, changes);

      const step = await app.session.finalisation.finaliseLease(preview);

      expect(JSON.stringify(step.preview)).toContain(expectedText);
      expect(await getBalance(user)).toBe(1);
    }
  );

  it('returns noCredits and shows balance 0 after a 402', async ({ app, user }) => {
    const preview = await openPreview(app);
    await createFinalisedLease(user);

    const step = await app.session.finalisation.finaliseLease(preview);

    expect(step).toEqual({ status: 'noCredits' });
    expect(app.session.userStore.getState().credits).toBe(0);
  });

  it('returns deleted when another phone deleted the lease', async ({ app, user }) => {
    const preview = await openPreview(app);
    await user.api.delete(`/leases/${preview.lease.id}`).expect(204);

    expect(await app.session.finalisation.finaliseLease(preview)).toEqual({ status: 'deleted' });
  });

  it('keeps the draft and the balance when a captive portal answers', async ({ app }) => {
    const preview = await openPreview(app);
    app.phone.network.respondWithStatus('POST /leases', 200);

    await expect(app.session.finalisation.finaliseLease(preview)).rejects.toThrow(NetworkError);

    expect(app.findRecord('leases', preview.lease.id).finalisedAt).toBeNull();
    expect(app.session.userStore.getState().credits).toBe(1);
  });

  it('shows the spent credit when storage is too full for the lease', async ({ app }) => {
    const preview = await openPreview(app);
    app.phone.storage.isFull = true;

    const step = app.session.finalisation.finaliseLease(preview);

    await expect(step).rejects.toThrow(StorageWriteError);
    expect(app.session.userStore.getState().credits).toBe(0);
  });
});
