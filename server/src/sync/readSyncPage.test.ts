import { randomUUID } from 'node:crypto';

import { LIMITS } from '@doorsill/domain';
import { buildTerm } from '@doorsill/domain/src/testing/factories';
import { eq } from 'drizzle-orm';
import { afterAll, beforeEach, expect, it } from 'vitest';

import { users } from '../db/schema';
import { writeTombstones } from '../db/tombstones';
import { runWriteTransaction } from '../db/writeTransaction';
import { createUploadedPhoto } from '../photos/testing/photoRequests';
import { runInParallel } from '../testing/concurrency';
import {
  createFinalisedLease,
  createProperty,
  createTemplate,
  getSyncPage,
  updateRecord,
} from '../testing/requests';
import { startTestServer } from '../testing/testServer';
import { createTestUser } from '../testing/testUser';
import { PAGE_LIMITS } from './readSyncPage';

const EMPTY_PAGE = {
  hasMore: false,
  properties: [],
  templates: [],
  leases: [],
  inspections: [],
  photos: [],
  creditTxns: [],
  tombstones: [],
};

const server = await startTestServer();
afterAll(server.close);

let user;
beforeEach(async () => {
  user = await createTestUser(server);
});

/** Writes `rowCount` tombstones under one version and returns their ids. */
async function writeTombstoneBatch(rowCount) {
  const ids = Array.from({ length: rowCount }, () => randomUUID());
  await runWriteTransaction(server.database, user.id, (context) =>
    writeTombstones(context, 'photos', ids)
  );
  return ids;
}

async function listPages(reader, since = 0) {
  const page = await getSyncPage(reader, since);
  return page.hasMore ? [page, ...(await listPages(reader, page.cursor))] : [page];
}

it('returns only the records that changed after the cursor', async () => {
  const property = await createProperty(user);
  await createProperty(user);
  const { cursor } = await getSyncPage(user);
  const { body: updated } = await updateRecord(user, 'properties', property, { name: 'Oak House' });

  const page = await getSyncPage(user, cursor);

  expect(page).toEqual({ ...EMPTY_PAGE, cursor: updated.version, properties: [updated] });
});

it('returns an empty page with the same cursor when nothing has changed', async () => {
  const { version: cursor } = await createProperty(user);

  expect(await getSyncPage(user, cursor)).toEqual({ ...EMPTY_PAGE, cursor });
});

it('returns no row of another account whose version is in the range of the page', async () => {
  await server.database.update(users).set({ syncVersion: 100 }).where(eq(users.id, user.id));
  const otherUser = await createTestUser(server);
  await createUploadedPhoto(otherUser);
  await createFinalisedLease(otherUser);
  await createTemplate(otherUser);
  await otherUser.api.delete(`/leases/${randomUUID()}`).expect(204);

  expect(await getSyncPage(user, 1)).toEqual({ ...EMPTY_PAGE, cursor: 100 });
});

it('ends a page with the whole version that reaches the row limit', async () => {
  const batchSize = PAGE_LIMITS.rowCount - 1;
  await runInParallel(3, () => writeTombstoneBatch(batchSize));

  const pages = await listPages(user, 1);

  expect(pages.map(({ tombstones }) => tombstones.length)).toEqual([2 * batchSize, batchSize]);
});

it('ends a page with the record that reaches the byte limit', async () => {
  const body = 'x'.repeat(LIMITS.termBodyLength);
  const terms = Array.from({ length: LIMITS.termCount }, (_, order) => buildTerm({ body, order }));
  await runInParallel(4, () => createTemplate(user, { terms }));

  const pages = await listPages(user);

  expect(pages.map(({ templates }) => templates.length)).toEqual([3, 1]);
});

it('skips no row or tombstone while eight writers run during paging', async () => {
  const reader = await createTestUser(await server.addInstance(), user.email);
  const writtenIds = [];
  let activeWriterCount = 8;
  const writers = runInParallel(activeWriterCount, async () => {
    try {
      for (let round = 0; round < 15; round += 1) {
        writtenIds.push((await createProperty(user)).id, ...(await writeTombstoneBatch(50)));
      }
    } finally {
      activeWriterCount -= 1;
    }
  });

  const pages = [];
  const pullPages = async () => pages.push(...(await listPages(reader, pages.at(-1)?.cursor)));
  while (activeWriterCount > 0) await pullPages();
  await writers;
  await pullPages();

  const pulledRows = pages.flatMap(({ properties, tombstones }) => [...properties, ...tombstones]);
  expect(pulledRows.map(({ id }) => id).sort()).toEqual(writtenIds.sort());
});

it('starts from 0 for a cursor that is ahead of the account', async () => {
  await createProperty(user);

  expect(await getSyncPage(user, 1000)).toEqual(await getSyncPage(user, 0));
});

it('continues after a restore has set the sync version to the time in milliseconds', async () => {
  const syncVersion = Date.now();
  await server.database.update(users).set({ syncVersion }).where(eq(users.id, user.id));
  const property = await createProperty(user);

  const page = await getSyncPage(user, syncVersion);

  expect(page).toMatchObject({ cursor: syncVersion + 1, properties: [property] });
});

it.each(['-1', '1.5', 'abc', '', '9'.repeat(30)])('returns 400 for since=%s', async (since) => {
  const response = await user.api.get('/sync').query({ since }).expect(400);

  expect(response.body.fieldErrors).toHaveProperty('since');
});
