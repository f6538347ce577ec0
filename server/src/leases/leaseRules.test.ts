import { randomUUID } from 'node:crypto';

import { buildContact, buildLease } from '@doorsill/domain/src/testing/factories';
import { eq } from 'drizzle-orm';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { leases } from '../db/schema';
import {
  createFinalisedLease,
  createInspection,
  createLease,
  createProperty,
  createTemplate,
  getBalance,
  getSyncPage,
  putRecord,
  updateRecord,
} from '../testing/requests';
import { startTestServer } from '../testing/testServer';
import { createTestUser } from '../testing/testUser';

const REMINDER_SENT_AT = '2028-01-30T08:00:00.000Z';

const server = await startTestServer();
afterAll(server.close);

let user;
beforeEach(async () => {
  user = await createTestUser(server);
});

const updateLease = (lease, changes) => updateRecord(user, 'leases', lease, changes);

function markReminderSent({ id }) {
  return server.database
    .update(leases)
    .set({ reminderSentAt: REMINDER_SENT_AT })
    .where(eq(leases.id, id));
}

describe('a draft', () => {
  it.each(['propertyId', 'templateId'])('rejects an unknown %s', async (fieldName) => {
    const response = await updateLease(await createLease(user), { [fieldName]: randomUUID() });

    expect(response.body.code).toBe('reference_not_found');
  });

  it.each([
    ['propertyId', createProperty],
    ['templateId', createTemplate],
  ])('rejects a %s of another account', async (fieldName, createReference) => {
    const { id: propertyId } = await createProperty(user);
    const reference = await createReference(await createTestUser(server));

    const response = await putRecord(
      user,
      'leases',
      buildLease({ propertyId, [fieldName]: reference.id })
    );

    expect(response.body.code).toBe('reference_not_found');
  });

  it('rejects a terminationDate', async () => {
    const response = await updateLease(await createLease(user), { terminationDate: '2027-06-01' });

    expect(response.body.code).toBe('lease_not_finalised');
  });

  it('ignores the fields that only finalising sets', async () => {
    const finalised = await createFinalisedLease(user);

    const response = await putRecord(user, 'leases', finalised).expect(200);

    expect(response.body).toMatchObject({
      status: 'draft',
      finalisedAt: null,
      creditTxnId: null,
      templateSnapshot: null,
      propertySnapshot: null,
    });
  });

  it('accepts another propertyId', async () => {
    const { id: propertyId } = await createProperty(user);

    const response = await updateLease(await createLease(user), { propertyId });

    expect(response.body.propertyId).toBe(propertyId);
  });

  it('locks propertyId once it has an inspection', async () => {
    const lease = await createLease(user);
    await createInspection(user, { leaseId: lease.id });

    const response = await updateLease(lease, { propertyId: (await createProperty(user)).id });

    expect(response.body.code).toBe('field_locked');
  });

  it('resets reminderSentAt when endDate changes', async () => {
    const lease = await createLease(user);
    await markReminderSent(lease);

    const response = await updateLease(lease, { endDate: '2029-02-28' });

    expect(response.body.reminderSentAt).toBeNull();
  });
});

describe('a finalised lease', () => {
  it.each([
    ['propertyId', randomUUID()],
    ['templateId', randomUUID()],
    ['landlord', buildContact({ name: 'Another Landlord' })],
    ['tenants', [buildContact({ name: 'Another Tenant' })]],
    ['startDate', '2027-04-01'],
    ['endDate', '2029-02-28'],
    ['rentAmount', '1250.01'],
    ['currency', 'EUR'],
    ['rentFrequency', 'weekly'],
    ['depositAmount', null],
  ])('rejects a change of %s', async (fieldName, value) => {
    const lease = await createFinalisedLease(user);

    const response = await updateLease(lease, { [fieldName]: value }).expect(409);

    expect(response.body).toEqual({
      code: 'field_locked',
      message: expect.stringContaining(fieldName),
    });
  });

  it('reports a stale baseVersion before a locked field', async () => {
    const lease = await createFinalisedLease(user);

    const response = await updateLease(lease, { baseVersion: lease.version - 1, rentAmount: '1' });

    expect(response.body.code).toBe('version_conflict');
  });

  it('changes no other field with a phone number', async () => {
    const lease = await createFinalisedLease(user);
    const tenants = [buildContact({ phone: '+1 555 010 0000' })];

    const { body } = await updateLease(lease, { tenants });

    const { version, updatedAt, lastClientId } = body;
    expect(body).toEqual({ ...lease, tenants, version, updatedAt, lastClientId });
  });

  it('ignores a PUT that clears the fields that finalising set', async () => {
    const lease = await createFinalisedLease(user);

    const response = await updateLease(lease, { finalisedAt: null, templateSnapshot: null });

    const { finalisedAt, templateSnapshot } = lease;
    expect(response.body).toMatchObject({ finalisedAt, templateSnapshot });
  });

  it('keeps reminderSentAt when reminderDays changes', async () => {
    const lease = await createFinalisedLease(user);
    await markReminderSent(lease);

    const response = await updateLease(lease, { reminderDays: 7 });

    expect(response.body.reminderSentAt).toBe(REMINDER_SENT_AT);
  });

  it('becomes terminated with a terminationDate', async () => {
    const lease = await createFinalisedLease(user);

    const response = await updateLease(lease, { terminationDate: '2027-06-01' });

    expect(response.body.status).toBe('terminated');
  });

  it.each([null, '2027-07-01'])(
    'rejects a change of terminationDate to %s',
    async (terminationDate) => {
      const lease = await createFinalisedLease(user);
      const { body: terminated } = await updateLease(lease, { terminationDate: '2027-06-01' });

      const response = await updateLease(terminated, { terminationDate });

      expect(response.body.code).toBe('field_locked');
    }
  );

  it.each([
    ['edited', (lease) => updateLease(lease, { reminderDays: 7 }).expect(200)],
    ['terminated', (lease) => updateLease(lease, { terminationDate: '2027-06-01' }).expect(200)],
    ['deleted', (lease) => user.api.delete(`/leases/${lease.id}`).expect(204)],
  ])('refunds no credit when it is %s', async (_action, sendRequest) => {
    await sendRequest(await createFinalisedLease(user));

    expect(await getBalance(user)).toBe(0);
  });
});

it('writes a tombstone for a deleted lease and for each of its inspections', async () => {
  const { id: moveInId, leaseId } = await createInspection(user, { status: 'completed' });
  const { id: moveOutId } = await createInspection(user, { leaseId, type: 'moveOut' });

  await user.api.delete(`/leases/${leaseId}`).expect(204);

  const { tombstones } = await getSyncPage(user);
  expect(tombstones.map(({ id }) => id).sort()).toEqual([leaseId, moveInId, moveOutId].sort());
});
