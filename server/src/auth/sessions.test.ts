import { eq, sql } from 'drizzle-orm';
import { afterAll, expect, it } from 'vitest';

import { sessions } from '../db/schema';
import { startTestServer } from '../testing/testServer';
import { createTestUser } from '../testing/testUser';

const server = await startTestServer();
afterAll(server.close);

function backdateSession(user, interval) {
  return server.database
    .update(sessions)
    .set({ lastUsedAt: sql`last_used_at - ${interval}::interval` })
    .where(eq(sessions.userId, user.id));
}

it.each([
  ['89 days', 200],
  ['91 days', 401],
])('answers a token that was unused for %s with %i', async (idleTime, expectedStatus) => {
  const user = await createTestUser(server);
  await backdateSession(user, idleTime);

  expect((await user.api.get('/me')).status).toBe(expectedStatus);
});

it('extends a session when it is used', async () => {
  const user = await createTestUser(server);
  await backdateSession(user, '60 days');
  await user.api.get('/me').expect(200);
  await backdateSession(user, '60 days');

  expect((await user.api.get('/me')).status).toBe(200);
});

it('does not store the token', async () => {
  const user = await createTestUser(server);

  expect(JSON.stringify(await server.database.select().from(sessions))).not.toContain(user.token);
});

it('revokes the token on sign-out', async () => {
  const user = await createTestUser(server);

  await user.api.delete('/auth/session').expect(204);

  expect((await user.api.get('/me')).status).toBe(401);
});

it('keeps the other sessions of the account on sign-out', async () => {
  const user = await createTestUser(server);
  const otherSession = await createTestUser(server, user.email);

  await user.api.delete('/auth/session').expect(204);

  expect((await otherSession.api.get('/me')).status).toBe(200);
});
