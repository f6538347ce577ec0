import { afterAll, expect, it } from 'vitest';

import { createFinalisedLease, createLease } from '../testing/requests';
import { startTestServer } from '../testing/testServer';
import { createTestUser } from '../testing/testUser';

const server = await startTestServer();
afterAll(server.close);

it.each([
  ['draft', createLease],
  ['finalised', createFinalisedLease],
])('refuses to delete a property that a %s lease uses', async (_status, createLeaseWithStatus) => {
  const user = await createTestUser(server);
  const lease = await createLeaseWithStatus(user);

  const response = await user.api.delete(`/properties/${lease.propertyId}`).expect(409);

  expect(response.body).toEqual({
    code: 'record_in_use',
    message: expect.stringContaining(lease.id),
  });
});

it('deletes a property once its lease is deleted', async () => {
  const user = await createTestUser(server);
  const lease = await createLease(user);
  await user.api.delete(`/leases/${lease.id}`).expect(204);

  expect((await user.api.delete(`/properties/${lease.propertyId}`)).status).toBe(204);
});
