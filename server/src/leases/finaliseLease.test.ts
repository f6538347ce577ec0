import { DEFAULT_TEMPLATE } from '@doorsill/domain';
import { buildTerm } from '@doorsill/domain/src/testing/factories';
import { sql } from 'drizzle-orm';
import { afterAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';

import { countStatuses, runInParallel } from '../testing/concurrency';
import {
  createFinalisedLease,
  createLease,
  createProperty,
  createTemplate,
  getBalance,
  getSyncPage,
  putRecord,
  updateRecord,
} from '../testing/requests';
import { startTestServer } from '../testing/testServer';
import { createApiClient, createTestUser, grantCredits } from '../testing/testUser';

const server = await startTestServer();
const secondInstance = await server.addInstance();
afterAll(server.close);

let user;
beforeEach(async () => {
  user = await createTestUser(server);
});

const postFinalise = ({ id }, body = {}) => user.api.post(`/leases/${id}/finalise`).send(body);

async function createDraftWithTemplate() {
  const property = await createProperty(user);
  const template = await createTemplate(user);
  const lease = await createLease(user, { propertyId: property.id, templateId: template.id });
  const expectedVersions = {
    lease: lease.version,
    property: property.version,
    template: template.version,
  };
  return { property, template, lease, expectedVersions };
}

describe('finalising a draft', () => {
  it('activates it for one credit', async () => {
    const lease = await createLease(user, { endDate: '2200-01-01' });

    const response = await postFinalise(lease).expect(200);

    expect(response.body).toMatchObject({ credits: 0, lease: { id: lease.id, status: 'active' } });
  });

  it('syncs a credit transaction that names the property', async () => {
    const draft = await createLease(user);

    const { lease } = (await postFinalise(draft)).body;

    expect((await getSyncPage(user, draft.version)).creditTxns).toMatchObject([
      { id: lease.creditTxnId, delta: -1, reason: 'finalise', description: 'Elm House' },
    ]);
  });

  it('sets lastClientId to null', async () => {
    expect((await createFinalisedLease(user)).lastClientId).toBeNull();
  });

  it('returns 402 when the credit balance is 0', async () => {
    await createFinalisedLease(user);

    const response = await postFinalise(await createLease(user)).expect(402);

    expect(response.body).toEqual({ code: 'no_credits', message: 'No credits left' });
  });

  it('changes nothing when the credit balance is 0', async () => {
    await createFinalisedLease(user);
    const lease = await createLease(user);
    const expectedPage = await getSyncPage(user);

    await postFinalise(lease).expect(402);

    expect(await getSyncPage(user)).toEqual(expectedPage);
  });

  it('keeps the credit when the lease cannot be written', async () => {
    const lease = await createLease(user);
    await server.database.execute(
      sql`alter table leases add constraint fault check (false) not valid`
    );
    onTestFinished(() => server.database.execute(sql`alter table leases drop constraint fault`));

    await postFinalise(lease).expect(500);

    expect(await getBalance(user)).toBe(1);
  });

  it('answers a retry after a lost response like the first request', async () => {
    const { lease, expectedVersions } = await createDraftWithTemplate();
    const firstResponse = await postFinalise(lease, { expectedVersions }).expect(200);

    const retryResponse = await postFinalise(lease, { expectedVersions }).expect(200);

    expect(retryResponse.body).toEqual(firstResponse.body);
  });

  it('returns 404 for the lease of another account', async () => {
    const lease = await createLease(await createTestUser(server));

    expect((await postFinalise(lease)).status).toBe(404);
  });

  it('cannot reuse the id of a deleted finalised lease', async () => {
    const lease = await createFinalisedLease(user);
    await user.api.delete(`/leases/${lease.id}`).expect(204);
    await putRecord(user, 'leases', lease, lease.id);

    const response = await postFinalise(lease).expect(409);

    expect(response.body.code).toBe('record_deleted');
  });
});

describe('snapshots', () => {
  it('hold the default terms for templateId null', async () => {
    expect((await createFinalisedLease(user)).templateSnapshot).toEqual(DEFAULT_TEMPLATE.terms);
  });

  it('keep the terms when the template is edited', async () => {
    const { lease, template } = await createDraftWithTemplate();
    await postFinalise(lease).expect(200);

    const terms = [buildTerm({ body: 'No pets.' })];
    await updateRecord(user, 'templates', template, { terms }).expect(200);

    expect((await getSyncPage(user)).leases[0].templateSnapshot).toEqual(template.terms);
  });

  it('keep the address when the property is edited', async () => {
    const { lease, property } = await createDraftWithTemplate();
    await postFinalise(lease).expect(200);

    await updateRecord(user, 'properties', property, { addressLines: ['1 Oak Road'] }).expect(200);

    const { name, addressLines } = property;
    expect((await getSyncPage(user)).leases[0].propertySnapshot).toEqual({ name, addressLines });
  });
});

describe('expectedVersions', () => {
  it.each([
    ['lease', 'leases'],
    ['property', 'properties'],
    ['template', 'templates'],
  ])('takes no credit when the %s has changed', async (recordName, type) => {
    const draft = await createDraftWithTemplate();
    await updateRecord(user, type, draft[recordName]).expect(200);

    await postFinalise(draft.lease, { expectedVersions: draft.expectedVersions }).expect(409);

    expect(await getBalance(user)).toBe(1);
  });

  it('accepts template null for the default template', async () => {
    const property = await createProperty(user);
    const lease = await createLease(user, { propertyId: property.id });
    const expectedVersions = { lease: lease.version, property: property.version, template: null };

    expect((await postFinalise(lease, { expectedVersions })).status).toBe(200);
  });

  it('is checked before the balance', async () => {
    await createFinalisedLease(user);
    const { lease, expectedVersions } = await createDraftWithTemplate();
    await updateRecord(user, 'leases', lease).expect(200);

    const response = await postFinalise(lease, { expectedVersions });

    expect(response.body.code).toBe('version_conflict');
  });
});

describe.each([
  ['one instance', [server]],
  ['two instances', [server, secondInstance]],
])('50 parallel requests to %s', (_description, instances) => {
  function postFinaliseToInstance({ id }, index) {
    const { url } = instances[index % instances.length];
    return createApiClient(url, user.token).post(`/leases/${id}/finalise`);
  }

  it('take one credit for one lease', async () => {
    await grantCredits(server, user, 9);
    const lease = await createLease(user);

    await runInParallel(50, (index) => postFinaliseToInstance(lease, index).expect(200));

    expect(await getBalance(user)).toBe(9);
  });

  it('finalise one of 50 leases with one credit', async () => {
    const { id: propertyId } = await createProperty(user);
    const leases = await runInParallel(50, () => createLease(user, { propertyId }));

    const responses = await Promise.all(leases.map(postFinaliseToInstance));

    expect(countStatuses(responses)).toEqual({ 200: 1, 402: 49 });
  });
});
