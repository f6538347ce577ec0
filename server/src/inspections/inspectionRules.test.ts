import { randomUUID } from 'node:crypto';

import { buildInspection, buildInspectionItem } from '@doorsill/domain/src/testing/factories';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { countStatuses, runInParallel } from '../testing/concurrency';
import {
  createInspection,
  createLease,
  getSyncPage,
  putRecord,
  updateRecord,
} from '../testing/requests';
import { startTestServer } from '../testing/testServer';
import { createTestUser } from '../testing/testUser';

const server = await startTestServer();
afterAll(server.close);

let user;
beforeEach(async () => {
  user = await createTestUser(server);
});

const putInspection = (overrides) => putRecord(user, 'inspections', buildInspection(overrides));
const updateInspection = (inspection, changes) =>
  updateRecord(user, 'inspections', inspection, changes);

describe('a new inspection', () => {
  it('rejects the leaseId of another account', async () => {
    const lease = await createLease(await createTestUser(server));

    const response = await putInspection({ leaseId: lease.id }).expect(409);

    expect(response.body.code).toBe('reference_not_found');
  });

  it.each(['moveIn', 'moveOut'])('rejects a second %s for one lease', async (type) => {
    const { leaseId } = await createInspection(user, { status: 'completed' });
    await createInspection(user, { leaseId, type: 'moveOut' });

    const response = await putInspection({ leaseId, type }).expect(409);

    expect(response.body.code).toBe('inspection_exists');
  });

  it('accepts one of 10 parallel move-ins for one lease', async () => {
    const lease = await createLease(user);

    const responses = await runInParallel(10, () => putInspection({ leaseId: lease.id }));

    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 9 });
  });

  it('rejects a move-out for a lease without a move-in', async () => {
    const lease = await createLease(user);

    const response = await putInspection({ leaseId: lease.id, type: 'moveOut' }).expect(409);

    expect(response.body.code).toBe('move_in_incomplete');
  });

  it('rejects a move-out while the move-in is a draft', async () => {
    const { leaseId } = await createInspection(user);

    const response = await putInspection({ leaseId, type: 'moveOut' }).expect(409);

    expect(response.body.code).toBe('move_in_incomplete');
  });

  it('rejects a shareToken that another account uses', async () => {
    const { shareToken } = await createInspection(await createTestUser(server));
    const lease = await createLease(user);

    const response = await putInspection({ leaseId: lease.id, shareToken }).expect(409);

    expect(response.body.code).toBe('share_token_in_use');
  });
});

describe('a draft inspection', () => {
  it.each([
    ['leaseId', randomUUID()],
    ['type', 'moveOut'],
    ['shareToken', 'a'.repeat(32)],
  ])('rejects a change of %s', async (fieldName, value) => {
    const response = await updateInspection(await createInspection(user), { [fieldName]: value });

    expect(response.body).toEqual({
      code: 'field_locked',
      message: expect.stringContaining(fieldName),
    });
  });

  it('keeps the UTC offset of completedAt', async () => {
    const completion = { status: 'completed', completedAt: '2027-03-01T23:30:00+13:00' };

    const response = await updateInspection(await createInspection(user), completion);

    expect(response.body).toMatchObject(completion);
  });

  it('cannot be completed with an unrated space', async () => {
    const inspection = await createInspection(user, {
      items: [buildInspectionItem({ condition: null })],
    });
    const completion = { status: 'completed', completedAt: '2027-03-01T10:00:00Z' };

    const response = await updateInspection(inspection, completion).expect(400);

    expect(Object.keys(response.body.fieldErrors)).toEqual(['items.0.condition']);
  });

  it('is unchanged by an edit of the spaces of its property', async () => {
    const inspection = await createInspection(user);
    const [property] = (await getSyncPage(user)).properties;

    await updateRecord(user, 'properties', property, { spaces: [] }).expect(200);

    expect((await getSyncPage(user)).inspections).toEqual([inspection]);
  });
});

describe('a completed inspection', () => {
  it.each([
    ['date', { date: '2027-03-02' }],
    ['status', { status: 'draft', completedAt: null }],
    ['completedAt', { completedAt: '2027-03-02T10:00:00Z' }],
    ['items', { items: [buildInspectionItem()] }],
  ])('rejects a change of %s', async (fieldName, changes) => {
    const inspection = await createInspection(user, { status: 'completed' });

    const response = await updateInspection(inspection, changes).expect(409);

    expect(response.body).toEqual({
      code: 'field_locked',
      message: expect.stringContaining(fieldName),
    });
  });

  it('accepts an identical PUT', async () => {
    const inspection = await createInspection(user, { status: 'completed' });

    expect((await updateInspection(inspection, {})).status).toBe(200);
  });

  it('cannot be deleted without its lease', async () => {
    const inspection = await createInspection(user, { status: 'completed' });

    const response = await user.api.delete(`/inspections/${inspection.id}`).expect(409);

    expect(response.body.code).toBe('record_in_use');
  });
});
