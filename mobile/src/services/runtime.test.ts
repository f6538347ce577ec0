import { it } from '@doorsill/dev/testing/appFixtures';
import { saveDraft, saveInspection } from '@doorsill/dev/testing/appScenarios';
import { buildPickedPhoto } from '@doorsill/dev/testing/testPhotos';
import { waitUntil } from '@doorsill/dev/testing/waitUntil';
import { RECORD_TYPES } from '@doorsill/domain';
import { createProperty, getSyncPage } from '@doorsill/server/src/testing/requests';
import { describe, expect, vi } from 'vitest';

import { createView } from '../stores/recordViews';
// Installed phones hold this format. A new format gets a migration and a second fixture.
import schemaVersion1 from './storage/testing/schemaVersion1.json';

/** Replaces the phone's storage. The phone stays offline, because no server has this account. */
function installStorage({ phone }, valuesByKey) {
  phone.setConnected(false);
  const entries = Object.entries(valuesByKey).map(([key, value]) => [key, JSON.stringify(value)]);
  phone.storage.values = new Map(entries);
}

function listViews(app) {
  const state = app.session.recordStore.getState();
  return RECORD_TYPES.flatMap((type) => Object.values(state[type]).map(createView));
}

describe('storage of schemaVersion 1', () => {
  it('opens with every record and its sync state', async ({ app }) => {
    installStorage(app, schemaVersion1);

    await app.restartRuntime();

    expect(listViews(app)).toMatchObject([
      { name: 'Elm House', notes: 'Key is in the lockbox', syncState: 'rejected' },
      { name: 'Pet-friendly lease', syncState: 'synced' },
      { reminderDays: 60, templateSnapshot: [{ title: 'Pets' }], syncState: 'queued' },
      { type: 'moveIn', status: 'completed', syncState: 'synced' },
      { type: 'moveOut', version: 0, syncState: 'queued' },
    ]);
  });

  it('opens with the session, cursor, photo links and credit history', async ({ app }) => {
    installStorage(app, schemaVersion1);

    await app.restartRuntime();

    const { token, clientId, userStore, recordStore } = app.session;
    const { cursor, photos, creditTxns } = recordStore.getState();
    expect(token).toBe('fixture-token');
    expect(clientId).toBe(schemaVersion1['app/installation'].clientId);
    expect(userStore.getState()).toEqual(schemaVersion1['app/user']);
    expect(cursor).toBe(8);
    expect(Object.values(photos)).toMatchObject([{ fullUrl: expect.stringContaining('/p/') }]);
    expect(Object.values(creditTxns)).toMatchObject([{ reason: 'free' }, { reason: 'finalise' }]);
  });

  it('opens with its interrupted capture', async ({ app }) => {
    installStorage(app, schemaVersion1);
    app.phone.photoPicker.pendingPhotos.push(buildPickedPhoto());

    await app.restartRuntime();
    await waitUntil(async () => (await app.listPhotoFiles('full')).length === 1);

    expect(listViews(app).at(-1).items[0].photos).toHaveLength(1);
  });
});

describe('storage that cannot be opened', () => {
  it('refuses a newer schemaVersion and deletes nothing', async ({ app }) => {
    installStorage(app, { ...schemaVersion1, 'app/installation': { schemaVersion: 2 } });
    const expectedValues = new Map(app.phone.storage.values);

    await expect(app.restartRuntime()).rejects.toThrow('Stored schemaVersion is 2, expected 1');

    expect(app.phone.storage.values).toEqual(expectedValues);
  });

  it.for([
    ['every read fails', (storage) => (storage.isUnreadable = true)],
    ['a record is truncated', (storage, key) => storage.values.set(key, '{"type":')],
    [
      'a listed key has no value',
      (storage, key) => vi.spyOn(storage, 'multiGet').mockResolvedValue([[key, null]]),
    ],
  ])('does not start with empty data when %s', async ([, breakStorage], { app, user }) => {
    const { storage, getPhotoFiles } = app.phone;
    const item = await saveInspection(app);
    const photoId = await app.takePhoto(item);
    breakStorage(storage, `accounts/${user.id}/inspections/${item.inspectionId}`);
    const expectedValues = new Map(storage.values);

    await expect(app.restartRuntime()).rejects.toThrow();

    expect(storage.values).toEqual(expectedValues);
    expect(await getPhotoFiles(user.id).listPhotoIds('full')).toEqual([photoId]);
  });
});

describe('device events', () => {
  it('pushes the queue on reconnect', async ({ app, user }) => {
    app.phone.setConnected(false);
    const { leaseId } = await saveDraft(app);

    app.phone.setConnected(true);
    await waitUntil(() => app.findRecord('leases', leaseId).syncState === 'synced');

    expect((await getSyncPage(user)).leases).toMatchObject([{ id: leaseId }]);
  });

  it('pulls on foreground', async ({ app, user }) => {
    const property = await createProperty(user);

    app.phone.moveToForeground();
    await waitUntil(() => !!app.findRecord('properties', property.id));

    expect(app.findRecord('properties', property.id)).toMatchObject(property);
  });
});
