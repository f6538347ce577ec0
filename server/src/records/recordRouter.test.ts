import { randomUUID } from 'node:crypto';

import {
  buildInspection,
  buildLease,
  buildProperty,
  buildTemplate,
} from '@doorsill/domain/src/testing/factories';
import { afterAll, describe, expect, it } from 'vitest';

import { countStatuses, runInParallel } from '../testing/concurrency';
import {
  createLease,
  createProperty,
  getSyncPage,
  putRecord,
  updateRecord,
} from '../testing/requests';
import { startTestServer } from '../testing/testServer';
import { createTestUser } from '../testing/testUser';

const server = await startTestServer();
afterAll(server.close);

describe.each([
  { type: 'properties', buildFields: async () => buildProperty(), changes: { name: 'Oak House' } },
  { type: 'templates', buildFields: async () => buildTemplate(), changes: { name: 'Short let' } },
  {
    type: 'leases',
    buildFields: async (user) => buildLease({ propertyId: (await createProperty(user)).id }),
    changes: { rentAmount: '999999999999.99' },
  },
  {
    type: 'inspections',
    buildFields: async (user) => buildInspection({ leaseId: (await createLease(user)).id }),
    changes: { date: '1900-01-01' },
  },
])('$type', ({ type, buildFields, changes }) => {
  async function createUserWithRecord() {
    const user = await createTestUser(server);
    const fields = await buildFields(user);
    const response = await putRecord(user, type, fields).expect(200);
    return { user, fields, record: response.body };
  }

  describe('PUT', () => {
    it('returns a new record with its fields and the id of the client', async () => {
      const { user, fields, record } = await createUserWithRecord();

      expect(record).toMatchObject({ ...fields, lastClientId: user.clientId });
    });

    it('stores an update under the next version', async () => {
      const { user, record } = await createUserWithRecord();

      const response = await updateRecord(user, type, record, changes).expect(200);

      expect(response.body).toMatchObject({ ...changes, version: record.version + 1 });
    });

    it('ignores id and createdAt in the body', async () => {
      const { user, record } = await createUserWithRecord();

      const response = await updateRecord(user, type, record, {
        id: randomUUID(),
        createdAt: '2000-01-01T00:00:00.000Z',
      });

      expect(response.body).toMatchObject({ id: record.id, createdAt: record.createdAt });
    });

    it('returns version_conflict with the stored record for a stale baseVersion', async () => {
      const { user, record } = await createUserWithRecord();
      const { body: stored } = await updateRecord(user, type, record, changes);

      const response = await updateRecord(user, type, record).expect(409);

      expect(response.body).toMatchObject({ code: 'version_conflict', record: stored });
    });

    it('accepts one of 10 parallel updates of one version', async () => {
      const { user, record } = await createUserWithRecord();

      const responses = await runInParallel(10, () => updateRecord(user, type, record, changes));

      expect(countStatuses(responses)).toEqual({ 200: 1, 409: 9 });
    });

    it('creates an unknown id whose baseVersion is above 0', async () => {
      const user = await createTestUser(server);

      const response = await putRecord(user, type, {
        ...(await buildFields(user)),
        baseVersion: 7,
      });

      expect(response.status).toBe(200);
    });

    it('returns record_deleted for a deleted id', async () => {
      const { user, record } = await createUserWithRecord();
      await user.api.delete(`/${type}/${record.id}`).expect(204);

      const response = await updateRecord(user, type, record).expect(409);

      expect(response.body.code).toBe('record_deleted');
    });

    it('leaves the record of another account with the same id unchanged', async () => {
      const { user: owner, record } = await createUserWithRecord();
      const user = await createTestUser(server);
      const fields = { ...(await buildFields(user)), ...changes };

      const created = await putRecord(user, type, fields, record.id).expect(200);
      await updateRecord(user, type, created.body).expect(200);

      expect((await getSyncPage(owner))[type]).toEqual([record]);
    });
  });

  describe('DELETE', () => {
    it('replaces the record with a tombstone', async () => {
      const { user, record } = await createUserWithRecord();

      await user.api.delete(`/${type}/${record.id}`).expect(204);

      const tombstone = { recordType: type, id: record.id, version: record.version + 1 };
      expect(await getSyncPage(user)).toMatchObject({ [type]: [], tombstones: [tombstone] });
    });

    it('returns 204 when repeated', async () => {
      const { user, record } = await createUserWithRecord();
      await user.api.delete(`/${type}/${record.id}`).expect(204);

      expect((await user.api.delete(`/${type}/${record.id}`)).status).toBe(204);
    });

    it('prevents a delayed PUT from creating the record', async () => {
      const user = await createTestUser(server);
      const id = randomUUID();
      await user.api.delete(`/${type}/${id}`).expect(204);

      const response = await putRecord(user, type, await buildFields(user), id);

      expect(response.body.code).toBe('record_deleted');
    });

    it('leaves the record of another account unchanged', async () => {
      const { user: owner, record } = await createUserWithRecord();
      const user = await createTestUser(server);
      await putRecord(user, type, await buildFields(user), record.id).expect(200);

      await user.api.delete(`/${type}/${record.id}`).expect(204);

      expect(await getSyncPage(owner)).toMatchObject({ [type]: [record], tombstones: [] });
    });
  });
});
