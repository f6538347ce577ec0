import { buildProperty } from '@doorsill/domain/src/testing/factories';
import { sql } from 'drizzle-orm';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { createInspection, putRecord } from '../testing/requests';
import { startTestServer } from '../testing/testServer';
import { createTestUser } from '../testing/testUser';

const SECRET = 'secret-value';

const server = await startTestServer();
const user = await createTestUser(server);
await server.database.execute(sql`alter table properties add constraint fault check (notes = '')`);
afterAll(server.close);
beforeEach(() => {
  server.logLines.length = 0;
});

async function waitForLog(route) {
  await expect.poll(() => server.logLines.join('')).toContain(`"route":"${route}"`);
  return server.logLines.join('');
}

it('logs the method, the route and the status as JSON', async () => {
  await user.api.get('/me');

  expect(JSON.parse(await waitForLog('/me'))).toMatchObject({
    req: { method: 'GET' },
    res: { statusCode: 200 },
  });
});

it('logs no session token', async () => {
  await user.api.get('/me');

  expect(await waitForLog('/me')).not.toContain(user.token);
});

it('logs no query parameter value', async () => {
  await user.api.get('/sync').query({ since: SECRET });

  expect(await waitForLog('/sync')).not.toContain(SECRET);
});

it('logs no sign-in code', async () => {
  await user.api.post('/auth/code').send({ email: user.email });
  const code = server.inbox.getSignInCode(user.email);
  await user.api.post('/auth/verify').send({ email: user.email, code });

  expect(await waitForLog('/auth/verify')).not.toMatch(new RegExp(`\\b${code}\\b`));
});

it('logs no receipt', async () => {
  const receipt = { platform: 'ios', productId: 'credits_1', purchaseToken: SECRET };
  await user.api.post('/credits/purchase').send({ receipt });

  expect(await waitForLog('/credits/purchase')).not.toContain(SECRET);
});

it('logs no token of a public URL', async () => {
  const { shareToken } = await createInspection(user);
  await user.api.get(`/r/${shareToken}`).expect(200);

  expect(await waitForLog('/r/:token')).not.toContain(shareToken);
});

describe('a failed SQL statement', () => {
  const putFailingProperty = () =>
    putRecord(user, 'properties', buildProperty({ notes: SECRET })).expect(500);

  it('is logged with its cause', async () => {
    await putFailingProperty();

    expect(await waitForLog('/properties/:id')).toContain('"code":"23514"');
  });

  it('is logged without its parameters', async () => {
    await putFailingProperty();

    expect(await waitForLog('/properties/:id')).not.toContain(SECRET);
  });

  it('is not described in the response', async () => {
    const response = await putFailingProperty();

    expect(response.body).toEqual({ code: 'internal_error', message: 'Internal server error' });
  });
});
