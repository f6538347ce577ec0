import { buildInspectionItem } from '@doorsill/domain/src/testing/factories';
import { eq, sql } from 'drizzle-orm';
import { beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';

import { inspections } from '../db/schema';
import { runWriteTransaction } from '../db/writeTransaction';
import { getSyncPage, updateRecord } from '../testing/requests';
import { startTestServer } from '../testing/testServer';
import { createTestUser } from '../testing/testUser';
import {
  createListedPhoto,
  createUploadedPhoto,
  listPhotoFiles,
  postPhoto,
} from './testing/photoRequests';

let server;
let user;
let initialFiles;

beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

beforeEach(async () => {
  user = await createTestUser(server);
  initialFiles = await listPhotoFiles(server);
});

async function listNewFiles() {
  return (await listPhotoFiles(server)).filter((fileName) => !initialFiles.includes(fileName));
}

function listExpectedFiles({ remoteId }) {
  return [`full-${remoteId}.jpg`, `thumbnail-${remoteId}.jpg`];
}

async function findBlockedProcessId() {
  const { rows } = await server.database.execute(
    sql`select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`
  );
  return rows[0]?.pid;
}

/** Runs `interrupt` while the upload has written its files and waits for the account lock. */
async function postInterruptedPhoto(photo, interrupt) {
  let pendingResponse;
  await runWriteTransaction(server.database, user.id, async ({ transaction }) => {
    pendingResponse = postPhoto(user, photo);
    const processId = await vi.waitUntil(findBlockedProcessId, { timeout: 30_000 });
    await interrupt(transaction, processId);
  });
  return pendingResponse;
}

async function runScheduledJobs() {
  await server.database.execute(
    sql`select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())`
  );
  await server.runJobs();
}

describe('storePhoto', () => {
  it('returns the same links to a retry after a lost response', async () => {
    const photo = await createUploadedPhoto(user);

    const response = await postPhoto(user, photo);

    expect(response.body).toEqual(photo.links);
  });

  it('writes no files for a retry', async () => {
    const photo = await createUploadedPhoto(user);

    await postPhoto(user, photo);

    expect(await listNewFiles()).toEqual(listExpectedFiles(photo.links));
  });

  it('stores one photo for concurrent uploads of one photoId', async () => {
    const photo = await createListedPhoto(user);

    const responses = await Promise.all(Array.from({ length: 8 }, () => postPhoto(user, photo)));

    const newFiles = await listNewFiles();
    for (const { body } of responses) expect(newFiles).toEqual(listExpectedFiles(body));
  });

  it('leaves no file of a photo that is removed during its upload', async () => {
    const photo = await createListedPhoto(user);

    const response = await postInterruptedPhoto(photo, (transaction) =>
      transaction
        .update(inspections)
        .set({ items: [buildInspectionItem()] })
        .where(eq(inspections.id, photo.inspection.id))
    );

    expect(response.body.code).toBe('photo_not_listed');
    expect(await listNewFiles()).toEqual([]);
  });

  it('schedules the deletion of files whose transaction lost its connection', async () => {
    await postInterruptedPhoto(await createListedPhoto(user), (transaction, processId) =>
      transaction.execute(sql`select pg_terminate_backend(${processId}, 30000)`)
    );
    expect(await listNewFiles()).toHaveLength(2);

    await runScheduledJobs();

    expect(await listNewFiles()).toEqual([]);
  });

  it('keeps the files of a committed photo when the scheduled deletion runs', async () => {
    const { links } = await createUploadedPhoto(user);

    await runScheduledJobs();

    expect(await listNewFiles()).toEqual(listExpectedFiles(links));
  });

  it('replaces the tombstone of a photo that is listed and uploaded again', async () => {
    const photo = await createUploadedPhoto(user);
    const removal = await updateRecord(user, 'inspections', photo.inspection, {
      items: [buildInspectionItem()],
    });
    await updateRecord(user, 'inspections', removal.body, { items: photo.inspection.items }).expect(
      200
    );

    await postPhoto(user, photo);

    expect(await getSyncPage(user, photo.inspection.version)).toMatchObject({
      photos: [{ id: photo.photoId }],
      tombstones: [],
    });
  });
});
