import { it } from '@doorsill/dev/testing/appFixtures';
import { saveDraft, saveInspection, saveSyncedDraft } from '@doorsill/dev/testing/appScenarios';
import { waitUntil } from '@doorsill/dev/testing/waitUntil';
import { LIMITS } from '@doorsill/domain';
import { buildProperty, buildTemplate, buildTerm } from '@doorsill/domain/src/testing/factories';
import {
  createInspection,
  createProperty,
  createTemplate,
  getSyncPage,
  updateRecord,
} from '@doorsill/server/src/testing/requests';
import { describe, expect, vi } from 'vitest';

import { NetworkError } from '../errors';

describe('network failures', () => {
  it('sends a record again after the network failed before the request', async ({ app, user }) => {
    const id = await app.createRecord('properties', buildProperty());
    app.phone.network.failRequest('PUT');
    await expect(app.syncRecords()).rejects.toThrow(NetworkError);

    await app.syncRecords();

    expect((await getSyncPage(user)).properties).toMatchObject([{ id }]);
  });

  it('stores a record once when the network failed after the commit', async ({ app, user }) => {
    const id = await app.createRecord('properties', buildProperty());
    app.phone.network.dropResponse('PUT');
    await expect(app.syncRecords()).rejects.toThrow(NetworkError);

    await app.syncRecords();

    expect((await getSyncPage(user)).properties).toMatchObject([{ id }]);
    expect(app.findRecord('properties', id).syncState).toBe('synced');
  });

  it.for([
    ['again', 'Third'],
    ['back to its earlier value', 'First'],
  ])('syncs a record edited %s after a lost response', async ([, name], { app, user }) => {
    const id = await app.createRecord('properties', buildProperty({ name: 'First' }));
    await app.syncRecords();
    await app.editRecord('properties', id, { name: 'Second' });
    app.phone.network.dropResponse('PUT');
    await expect(app.syncRecords()).rejects.toThrow(NetworkError);

    await app.editRecord('properties', id, { name });
    await app.syncRecords();

    expect((await getSyncPage(user)).properties).toMatchObject([{ name }]);
    expect(app.findRecord('properties', id)).toMatchObject({ name, syncState: 'synced' });
  });

  it.for([
    [429, 'rate_limited'],
    [500, 'internal_error'],
  ])('retries by itself after a %i', async ([status, code], { app, user }) => {
    const id = await app.createRecord('properties', buildProperty());
    app.phone.network.respondWithError('PUT', code);
    await expect(app.syncRecords()).rejects.toMatchObject({ status });

    vi.advanceTimersByTime(2_000);
    await waitUntil(() => app.findRecord('properties', id).syncState === 'synced');

    expect((await getSyncPage(user)).properties).toMatchObject([{ id }]);
  });
});

describe('edits during a sync', () => {
  it('sends an edit made during a PUT in the next sync', async ({ app, user }) => {
    const id = await app.createRecord('properties', buildProperty());
    const hold = app.phone.network.holdResponse('PUT');
    const firstSync = app.syncRecords();
    await hold.waitUntilHeld();

    await app.editRecord('properties', id, { name: 'Oak House' });
    hold.release();
    await firstSync;
    await app.syncRecords();

    expect((await getSyncPage(user)).properties).toMatchObject([{ name: 'Oak House' }]);
  });

  it('sends a lease after a property that was added during the push', async ({ app, user }) => {
    const { leaseId } = await saveDraft(app);
    const hold = app.phone.network.holdResponse('PUT /properties');
    const firstSync = app.syncRecords();
    await hold.waitUntilHeld();

    const propertyId = await app.createRecord('properties', buildProperty());
    await app.editRecord('leases', leaseId, { propertyId });
    hold.release();
    await firstSync;
    await app.syncRecords();

    expect((await getSyncPage(user)).leases).toMatchObject([{ propertyId }]);
  });
});

describe('restarts', () => {
  it('sends the queue after a restart', async ({ app, user }) => {
    const { propertyId, leaseId } = await saveDraft(app);

    await app.restartRuntime();
    await waitUntil(() => app.findRecord('leases', leaseId).syncState === 'synced');

    expect((await getSyncPage(user)).leases).toMatchObject([{ id: leaseId, propertyId }]);
  });

  it('pulls every record after a restart in the middle of a paged pull', async ({ app, user }) => {
    const body = 'x'.repeat(LIMITS.termBodyLength);
    const terms = Array.from({ length: LIMITS.termCount }, () => buildTerm({ body }));
    // Three of these templates fill a page.
    for (let index = 0; index < 4; index += 1) await createTemplate(user, { terms });
    const countTemplates = () => Object.keys(app.session.recordStore.getState().templates).length;
    app.phone.network.holdResponse('GET /sync').release();
    const secondPage = app.phone.network.holdResponse('GET /sync');
    app.session.sync.syncInBackground();
    await secondPage.waitUntilHeld();
    expect(countTemplates()).toBeLessThan(4);

    await app.restartRuntime();
    await app.syncRecords();

    expect(countTemplates()).toBe(4);
  });
});

describe('a record that does not sync', () => {
  it('blocks no unrelated record when it is rejected', async ({ app, user }) => {
    const property = await createProperty(user);
    await app.syncRecords();
    await updateRecord(user, 'properties', property, { name: 'Theirs' }).expect(200);
    await app.editRecord('properties', property.id, { name: 'Mine' });
    const { leaseId } = await saveDraft(app);

    await app.syncRecords();

    expect(app.listRejections()).toMatchObject([{ id: property.id }]);
    expect((await getSyncPage(user)).leases).toMatchObject([{ id: leaseId }]);
  });

  it('blocks no move-out when it duplicates a completed move-in', async ({ app, user }) => {
    const { leaseId } = await saveSyncedDraft(app);
    await createInspection(user, { leaseId, status: 'completed' });
    await saveInspection(app, { leaseId });
    await app.syncRecords();
    const moveOut = await saveInspection(app, { leaseId, type: 'moveOut' });

    await app.syncRecords();

    expect(app.findRecord('inspections', moveOut.inspectionId).syncState).toBe('synced');
  });

  it.for([413, 500])(
    'blocks no other push or pull when its PUT always gets a %i page',
    async (status, { app, user }) => {
      const failingId = await app.createRecord('properties', buildProperty());
      const pushedId = await app.createRecord('templates', buildTemplate());
      const { id: pulledId } = await createTemplate(user);
      app.phone.network.respondWithStatus('PUT /properties', status, { count: Infinity });

      await expect(app.syncRecords()).rejects.toMatchObject({ status });

      expect(app.findRecord('properties', failingId).syncState).toBe('queued');
      expect(app.findRecord('templates', pushedId).syncState).toBe('synced');
      expect(app.findRecord('templates', pulledId)).toBeDefined();
    }
  );

  it('delays its children when its PUT gets a 500', async ({ app, user }) => {
    const { leaseId } = await saveSyncedDraft(app);
    const propertyId = await app.createRecord('properties', buildProperty());
    await app.editRecord('leases', leaseId, { propertyId });
    // If the inspection arrived first, it would lock the lease's earlier property.
    await saveInspection(app, { leaseId });
    app.phone.network.respondWithError('PUT /leases', 'internal_error');
    await expect(app.syncRecords()).rejects.toMatchObject({ status: 500 });

    await app.syncRecords();

    expect((await getSyncPage(user)).leases).toMatchObject([{ propertyId }]);
  });
});

describe('a captive portal', () => {
  it('leaves a record queued when it answers the PUT', async ({ app }) => {
    const fields = buildProperty();
    const id = await app.createRecord('properties', fields);
    app.phone.network.respondWithStatus('PUT', 200);

    await expect(app.syncRecords()).rejects.toThrow(NetworkError);

    expect(app.findRecord('properties', id)).toMatchObject({ ...fields, syncState: 'queued' });
  });

  it('changes no record and no cursor when it answers GET /sync', async ({ app }) => {
    await saveSyncedDraft(app);
    const expectedState = app.session.recordStore.getState();
    app.phone.network.respondWithStatus('GET /sync', 200);

    await expect(app.syncRecords()).rejects.toThrow(NetworkError);

    expect(app.session.recordStore.getState()).toEqual(expectedState);
  });

  it('does not replace the user when it answers GET /me', async ({ app, user }) => {
    app.phone.network.respondWithStatus('GET /me', 200);

    await expect(app.syncRecords()).rejects.toThrow(NetworkError);

    expect(app.session.userStore.getState()).toMatchObject({ id: user.id, credits: 1 });
  });
});
