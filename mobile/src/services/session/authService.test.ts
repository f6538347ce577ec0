import { it, server } from '@doorsill/dev/testing/appFixtures';
import { saveInspection, syncPhotos } from '@doorsill/dev/testing/appScenarios';
import { uploadPhotos } from '@doorsill/dev/testing/uploadPhotos';
import { waitUntil } from '@doorsill/dev/testing/waitUntil';
import { buildInspectionItem, buildItemPhoto } from '@doorsill/domain/src/testing/factories';
import { storeSignInCode } from '@doorsill/server/src/auth/signInCodes';
import { createInspection, getSyncPage } from '@doorsill/server/src/testing/requests';
import { createApiClient, createTestUser } from '@doorsill/server/src/testing/testUser';
import { describe, expect, vi } from 'vitest';

import { NetworkError } from '../errors';

const getAuthState = (app) => app.runtime.auth.authStore.getState();

async function signIn(app, { email }) {
  await storeSignInCode(server.database, email, '123456');
  await app.runtime.auth.signIn(email, '123456');
}

/** Saves a draft, an inspection and a photo, whose first PUT gets a 401. */
async function expireWithUnsyncedWork(app) {
  const item = await saveInspection(app);
  const photoId = await app.takePhoto(item);
  await app.phone.revokeToken();
  await expect(app.syncRecords()).rejects.toMatchObject({ status: 401 });
  return { leases: [{ id: item.leaseId }], photos: [{ id: photoId }] };
}

/** Lists the storage keys that name `user`, and the user's photo files. */
async function listAccountData({ phone }, user) {
  const photoFiles = phone.getPhotoFiles(user.id);
  return [
    ...[...phone.storage.values].filter((entry) => entry.join().includes(user.id)),
    ...(await photoFiles.listPhotoIds('full')),
    ...(await photoFiles.listPhotoIds('thumbnail')),
  ];
}

describe('an expired token', () => {
  it('leads to sign-in after a 401, also after a restart', async ({ app, user }) => {
    await expireWithUnsyncedWork(app);

    await app.restartRuntime();

    expect(getAuthState(app)).toMatchObject({ session: null, expiredUser: { id: user.id } });
  });

  it('keeps the unsynced work for the same account', async ({ app, user }) => {
    const expectedPage = await expireWithUnsyncedWork(app);

    await signIn(app, user);
    await syncPhotos(app);

    expect(await getSyncPage(user)).toMatchObject(expectedPage);
  });

  it("removes a deleted account's work when its email registers again", async ({ app, user }) => {
    await expireWithUnsyncedWork(app);
    await user.api.delete('/account').expect(204);

    await signIn(app, user);

    expect(await listAccountData(app, user)).toEqual([]);
  });
});

describe('another account on the same phone', () => {
  it("sees none of the first account's data", async ({ app }) => {
    await expireWithUnsyncedWork(app);

    await signIn(app, await createTestUser(server));

    const { properties, leases, inspections } = app.session.recordStore.getState();
    expect([properties, leases, inspections]).toEqual([{}, {}, {}]);
    expect(await app.listPhotoFiles('thumbnail')).toEqual([]);
  });

  it("sends none of the first account's data", async ({ app }) => {
    await expireWithUnsyncedWork(app);
    app.phone.network.requestLines = [];

    await signIn(app, await createTestUser(server));
    await syncPhotos(app);

    const writeRequests = app.phone.network.requestLines.filter((line) => !line.startsWith('GET'));
    expect(writeRequests).toEqual(['POST /auth/verify']);
  });

  it("leaves the first account's work in place when it signs out", async ({ app, user }) => {
    const expectedPage = await expireWithUnsyncedWork(app);
    await signIn(app, await createTestUser(server));

    await app.runtime.auth.signOut(app.session);
    await signIn(app, user);
    await syncPhotos(app);

    expect(await getSyncPage(user)).toMatchObject(expectedPage);
  });
});

describe('signOut', () => {
  it('revokes the token', async ({ app }) => {
    const { token } = app.session;

    await app.runtime.auth.signOut(app.session);

    expect((await createApiClient(server.url, token).get('/me')).status).toBe(401);
  });

  it.for([
    ['online', true],
    ['offline', false],
  ])('clears the account from the phone while %s', async ([, isConnected], { app, user }) => {
    await app.takePhoto(await saveInspection(app));
    app.phone.setConnected(isConnected);

    await app.runtime.auth.signOut(app.session);

    expect([...app.phone.storage.values.keys()]).toEqual(['app/installation']);
    expect(await listAccountData(app, user)).toEqual([]);
  });

  it('leaves no thumbnail whose download was in progress', async ({ app, user }) => {
    const items = [buildInspectionItem({ photos: [buildItemPhoto()] })];
    await uploadPhotos(user, await createInspection(user, { items }));
    const downloadThumbnail = vi.spyOn(app.session.photoFiles, 'downloadThumbnail');
    const download = app.phone.network.holdResponse('GET /p/');
    await app.syncRecords();
    await download.waitUntilHeld();

    const signOut = app.runtime.auth.signOut(app.session);
    await waitUntil(() => !app.phone.storage.values.has('app/token'));
    download.release();
    await Promise.all([signOut, downloadThumbnail.mock.results[0].value]);

    expect(await listAccountData(app, user)).toEqual([]);
  });
});

describe('deleteAccount', () => {
  it('removes the account from the server and the phone', async ({ app, user }) => {
    await app.takePhoto(await saveInspection(app));

    await app.runtime.auth.deleteAccount(app.session);

    expect((await user.api.get('/me')).status).toBe(401);
    expect(await listAccountData(app, user)).toEqual([]);
  });

  it('keeps the work on the phone when a captive portal answers', async ({ app }) => {
    const { inspectionId } = await saveInspection(app);
    app.phone.network.respondWithStatus('DELETE', 200);

    await expect(app.runtime.auth.deleteAccount(app.session)).rejects.toThrow(NetworkError);

    expect(app.findRecord('inspections', inspectionId)).toBeDefined();
  });
});
