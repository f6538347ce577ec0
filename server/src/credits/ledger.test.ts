import { randomUUID } from 'node:crypto';

import { PRODUCT_CREDITS } from '@doorsill/domain';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';

import { creditTxns, users } from '../db/schema';
import { runInParallel } from '../testing/concurrency';
import { createLease, createProperty, getBalance, getSyncPage } from '../testing/requests';
import { startTestServer } from '../testing/testServer';
import { createTestStore } from '../testing/testStore';
import { createTestUser } from '../testing/testUser';

const store = createTestStore();
const server = await startTestServer({ receiptVerifiers: { ios: store } });
afterAll(server.close);

describe('random sequences of purchase, finalise and delete', () => {
  const PRODUCT_IDS = ['credits_1', 'credits_1', 'credits_1', 'credits_10'];
  // With four leases and four receipts, most sequences repeat an operation.
  const operationArbitrary = fc.record({
    action: fc.constantFrom('purchase', 'finalise', 'delete'),
    index: fc.nat(PRODUCT_IDS.length - 1),
  });
  const parameters = { seed: 20270301, numRuns: 15 };

  async function createAccount() {
    const user = await createTestUser(server);
    const { id: propertyId } = await createProperty(user);
    const leases = await runInParallel(PRODUCT_IDS.length, () => createLease(user, { propertyId }));
    const receipts = PRODUCT_IDS.map((productId) => store.setPurchase(user, { productId }));
    const requests = {
      purchase: (index) => user.api.post('/credits/purchase').send({ receipt: receipts[index] }),
      finalise: (index) => user.api.post(`/leases/${leases[index].id}/finalise`),
      delete: (index) => user.api.delete(`/leases/${leases[index].id}`),
    };
    return { user, runOperation: ({ action, index }) => requests[action](index) };
  }

  function computeExpectedBalance(operations) {
    const applied = { purchase: new Set(), finalise: new Set(), delete: new Set() };
    let balance = 1;
    for (const { action, index } of operations) {
      const isRejected = action === 'finalise' && (balance === 0 || applied.delete.has(index));
      if (isRejected || applied[action].has(index)) continue;
      applied[action].add(index);
      if (action === 'purchase') balance += PRODUCT_CREDITS[PRODUCT_IDS[index]];
      if (action === 'finalise') balance -= 1;
    }
    return balance;
  }

  it('count each receipt and each lease once', async () => {
    const sequenceArbitrary = fc.array(operationArbitrary, { minLength: 8, maxLength: 16 });
    const property = fc.asyncProperty(sequenceArbitrary, async (operations) => {
      const { user, runOperation } = await createAccount();

      for (const operation of operations) await runOperation(operation);

      expect(await getBalance(user)).toBe(computeExpectedBalance(operations));
    });
    await fc.assert(property, parameters);
  });

  it('keep the balance equal to the non-negative sum of the ledger, in parallel too', async () => {
    const batchArbitrary = fc.array(operationArbitrary, { minLength: 1, maxLength: 6 });
    const batchesArbitrary = fc.array(batchArbitrary, { minLength: 2, maxLength: 5 });
    const property = fc.asyncProperty(batchesArbitrary, async (batches) => {
      const { user, runOperation } = await createAccount();

      for (const batch of batches) {
        await Promise.all(batch.map(runOperation));

        const page = await getSyncPage(user);
        const ledgerSum = page.creditTxns.reduce((sum, { delta }) => sum + delta, 0);
        expect(await getBalance(user)).toBe(ledgerSum);
        expect(ledgerSum).toBeGreaterThanOrEqual(0);
      }
    });
    await fc.assert(property, parameters);
  });
});

describe('the database', () => {
  const insertCreditTxn = ({ id }, entry) =>
    server.database
      .insert(creditTxns)
      .values({ ownerId: id, description: '', version: 1, ...entry });

  it.each([
    { reason: 'free', delta: 1, externalRef: null },
    { reason: 'purchase', delta: 10, externalRef: randomUUID() },
    { reason: 'finalise', delta: -1, externalRef: randomUUID() },
  ])('rejects a duplicate $reason row', async (entry) => {
    const user = await createTestUser(server);

    const insertions = runInParallel(2, () => insertCreditTxn(user, entry));

    await expect(insertions).rejects.toHaveProperty(
      'cause.constraint',
      `credit_txns_${entry.reason}_unique`
    );
  });

  it('rejects a finalise row that adds a credit', async () => {
    const entry = { reason: 'finalise', delta: 1, externalRef: randomUUID() };

    const insertion = insertCreditTxn(await createTestUser(server), entry);

    await expect(insertion).rejects.toHaveProperty('cause.constraint', 'credit_txns_delta_check');
  });

  it('rejects a negative balance', async () => {
    const user = await createTestUser(server);

    const update = server.database.update(users).set({ credits: -1 }).where(eq(users.id, user.id));

    await expect(update).rejects.toHaveProperty('cause.constraint', 'users_credits_check');
  });
});
