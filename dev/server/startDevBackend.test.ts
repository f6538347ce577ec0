import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { LEASE_STATUSES, listPhotoIds } from '@doorsill/domain';
import { createTestDatabase } from '@doorsill/server/src/testing/testDatabase';
import { beforeAll, describe, expect, it } from 'vitest';

import { DEMO_EMAIL } from '../demo/demoEmail';
import { findFreePort } from './ports';
import { startDevBackend } from './startDevBackend';

let options;
let backend;
let token;

async function postJson(urlPath, body) {
  const headers = { 'Content-Type': 'application/json' };
  return fetch(backend.apiUrl + urlPath, { method: 'POST', headers, body: JSON.stringify(body) });
}

async function signIn(email) {
  await postJson('/auth/code', { email });
  const response = await postJson('/auth/verify', {
    email,
    code: await backend.waitForSignInCode(email),
  });
  return (await response.json()).token;
}

async function fetchDemoRecords() {
  const response = await fetch(`${backend.apiUrl}/sync?since=0`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  return response.json();
}

beforeAll(async () => {
  const testDatabase = await createTestDatabase();
  const apiPort = await findFreePort();
  options = {
    apiPort,
    inboxPort: await findFreePort(),
    smtpPort: await findFreePort(),
    publicUrl: `http://localhost:${apiPort}`,
    databaseUrl: testDatabase.url,
    // Like dev/.data, the path has a dot directory, which Express does not serve by default.
    photoDirectory: await mkdtemp(path.join(tmpdir(), '.doorsill-')),
  };
  backend = await startDevBackend(options);
  token = await signIn(DEMO_EMAIL);
  return async () => {
    await backend.close();
    await testDatabase.drop();
    await rm(options.photoDirectory, { recursive: true });
  };
});

describe('startDevBackend', () => {
  it('seeds a lease in every status', async () => {
    const { leases } = await fetchDemoRecords();

    expect(new Set(leases.map(({ status }) => status))).toEqual(new Set(LEASE_STATUSES));
  });

  it('uploads every photo that a demo inspection lists', async () => {
    const { inspections, photos } = await fetchDemoRecords();

    expect(new Set(photos.map(({ id }) => id))).toEqual(new Set(inspections.flatMap(listPhotoIds)));
  });

  it('serves a demo photo', async () => {
    const { photos } = await fetchDemoRecords();

    const { headers } = await fetch(photos[0].thumbUrl);

    expect(headers.get('Content-Type')).toBe('image/jpeg');
  });

  it('allows cross-origin requests', async () => {
    const { headers } = await fetch(`${backend.apiUrl}/health`);

    expect(headers.get('Access-Control-Allow-Origin')).toBe('*');
  });

  it('delivers the reminder for the expiring lease to the inbox', async () => {
    const mails = await (await fetch(`${backend.inboxUrl}/email`)).json();

    expect(mails.map(({ subject }) => subject)).toContainEqual(
      expect.stringContaining('Elm House')
    );
  });

  it('does not seed again on a restart', async () => {
    const initialRecords = await fetchDemoRecords();

    await backend.close();
    backend = await startDevBackend(options);

    expect(await fetchDemoRecords()).toEqual(initialRecords);
  });
});
