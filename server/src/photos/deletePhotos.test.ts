import { buildInspectionItem } from '@doorsill/domain/src/testing/factories';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { runWriteTransaction } from '../db/writeTransaction';
import { getSyncPage, updateRecord } from '../testing/requests';
import { startTestServer } from '../testing/testServer';
import { createTestUser } from '../testing/testUser';
import { deletePhotos } from './deletePhotos';
import { createUploadedPhoto, listPhotoFiles } from './testing/photoRequests';

let server;
let user;

beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

beforeEach(async () => {
  user = await createTestUser(server);
});

async function getLinkStatuses({ fullUrl, thumbUrl }) {
  const responses = await Promise.all([fetch(fullUrl), fetch(thumbUrl)]);
  return responses.map(({ status }) => status);
}

const RECORD_DELETIONS = [
  [
    'removing a photo from its inspection',
    (inspection) =>
      updateRecord(user, 'inspections', inspection, { items: [buildInspectionItem()] }),
  ],
  ['deleting an inspection', ({ id }) => user.api.delete(`/inspections/${id}`)],
  ['deleting a lease', ({ leaseId }) => user.api.delete(`/leases/${leaseId}`)],
];
const ACCOUNT_DELETION = ['deleting an account', () => user.api.delete('/account')];

describe.each([...RECORD_DELETIONS, ACCOUNT_DELETION])('%s', (_description, sendDeletion) => {
  it('makes the photo links return 404 before any job runs', async () => {
    const { inspection, links } = await createUploadedPhoto(user);

    await sendDeletion(inspection);

    expect(await getLinkStatuses(links)).toEqual([404, 404]);
  });

  it('leaves no file once the job has run', async () => {
    const { inspection, links } = await createUploadedPhoto(user);

    await sendDeletion(inspection);
    await server.runJobs();

    expect(await listPhotoFiles(server)).not.toContainEqual(
      expect.stringContaining(links.remoteId)
    );
  });

  it('keeps the photos of another account', async () => {
    const { inspection } = await createUploadedPhoto(user);
    const otherPhoto = await createUploadedPhoto(await createTestUser(server));

    await sendDeletion(inspection);
    await server.runJobs();

    expect(await getLinkStatuses(otherPhoto.links)).toEqual([200, 200]);
  });
});

describe('deletePhotos', () => {
  it.each(RECORD_DELETIONS)('writes a tombstone on %s', async (_description, sendDeletion) => {
    const { inspection, photoId } = await createUploadedPhoto(user);

    await sendDeletion(inspection);

    const { tombstones } = await getSyncPage(user, inspection.version);
    expect(tombstones).toContainEqual(
      expect.objectContaining({ recordType: 'photos', id: photoId })
    );
  });

  it('keeps a photo that the updated inspection still lists', async () => {
    const { inspection, links } = await createUploadedPhoto(user);

    await updateRecord(user, 'inspections', inspection, { date: '2027-03-02' }).expect(200);

    expect(await getLinkStatuses(links)).toEqual([200, 200]);
  });

  it('keeps every photo when inspectionIds is empty', async () => {
    const { links } = await createUploadedPhoto(user);

    await runWriteTransaction(server.database, user.id, (context) => deletePhotos(context, []));

    expect(await getLinkStatuses(links)).toEqual([200, 200]);
  });

  it('keeps the files when the transaction rolls back', async () => {
    const { inspection, links } = await createUploadedPhoto(user);

    const deletion = runWriteTransaction(server.database, user.id, async (context) => {
      await deletePhotos(context, [inspection.id]);
      throw new Error('Rollback');
    });
    await expect(deletion).rejects.toThrow('Rollback');
    await server.runJobs();

    expect(await getLinkStatuses(links)).toEqual([200, 200]);
  });
});
