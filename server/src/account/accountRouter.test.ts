import { getTableName, isTable } from 'drizzle-orm';
import supertest from 'supertest';
import { afterAll, describe, expect, it } from 'vitest';

import * as schema from '../db/schema';
import {
  createFinalisedLease,
  createInspection,
  createTemplate,
  getSyncPage,
} from '../testing/requests';
import { startTestServer } from '../testing/testServer';
import { createTestStore } from '../testing/testStore';
import { createTestUser } from '../testing/testUser';

const store = createTestStore();
const server = await startTestServer({ receiptVerifiers: { ios: store } });
afterAll(server.close);

async function countRowsByTable() {
  const rowCounts = {};
  for (const table of Object.values(schema).filter(isTable)) {
    rowCounts[getTableName(table)] = await server.database.$count(table);
  }
  return rowCounts;
}

describe('GET /me', () => {
  it('returns the user', async () => {
    const { id, email, api } = await createTestUser(server);

    const response = await api.get('/me').expect(200);

    const createdAt = expect.stringMatching(/^\d{4}-.+Z$/);
    expect(response.body).toEqual({ id, email, notifyEmail: email, credits: 1, createdAt });
  });
});

describe('PATCH /me', () => {
  it('stores a normalised notifyEmail', async () => {
    const user = await createTestUser(server);

    const response = await user.api.patch('/me').send({ notifyEmail: ' Office@Example.com ' });

    expect(response.body.notifyEmail).toBe('office@example.com');
  });

  it('ignores email and credits', async () => {
    const user = await createTestUser(server);
    const email = 'office@example.com';

    const response = await user.api.patch('/me').send({ notifyEmail: email, email, credits: 99 });

    expect(response.body).toMatchObject({ email: user.email, credits: 1 });
  });

  it.each(['', 'office', 'a@example.com, b@example.com'])(
    'rejects notifyEmail %j',
    async (notifyEmail) => {
      const user = await createTestUser(server);

      const response = await user.api.patch('/me').send({ notifyEmail }).expect(400);

      expect(response.body.fieldErrors).toHaveProperty('notifyEmail');
    }
  );
});

describe('DELETE /account', () => {
  it('leaves no row in any table', async () => {
    const initialRowCounts = await countRowsByTable();
    const user = await createTestUser(server);
    const lease = await createFinalisedLease(user, { templateId: (await createTemplate(user)).id });
    await createInspection(user, { leaseId: lease.id, status: 'completed' });
    await user.api.delete(`/templates/${(await createTemplate(user)).id}`).expect(204);
    await user.api
      .post('/credits/purchase')
      .send({ receipt: store.setPurchase(user) })
      .expect(200);
    await supertest(server.url).post('/auth/code').send({ email: user.email }).expect(204);

    await user.api.delete('/account').expect(204);

    // The one additional row counts the requests of the IP address.
    const rate_limits = initialRowCounts.rate_limits + 1;
    expect(await countRowsByTable()).toEqual({ ...initialRowCounts, rate_limits });
  });

  it('revokes every token of the account', async () => {
    const user = await createTestUser(server);
    const otherSession = await createTestUser(server, user.email);

    await user.api.delete('/account').expect(204);

    expect((await otherSession.api.get('/sync')).status).toBe(401);
  });

  it('leaves other accounts unchanged', async () => {
    const [user, otherUser] = [await createTestUser(server), await createTestUser(server)];
    await createInspection(otherUser);
    const expectedPage = await getSyncPage(otherUser);

    await user.api.delete('/account').expect(204);

    expect(await getSyncPage(otherUser)).toEqual(expectedPage);
  });

  it('lets the email register again as a new account with a free credit', async () => {
    const user = await createTestUser(server);
    await createFinalisedLease(user);
    await user.api.delete('/account').expect(204);

    const page = await getSyncPage(await createTestUser(server, user.email));

    expect(page).toMatchObject({ leases: [], creditTxns: [{ reason: 'free', delta: 1 }] });
  });
});
