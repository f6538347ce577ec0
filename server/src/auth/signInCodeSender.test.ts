import { sql } from 'drizzle-orm';
import supertest from 'supertest';
import { afterAll, beforeEach, expect, it } from 'vitest';

import { rateLimits } from '../db/schema';
import { countStatuses, runInParallel } from '../testing/concurrency';
import { startTestServer } from '../testing/testServer';
import { createTestEmail } from '../testing/testUser';

const EMAIL = 'sam@example.com';

const server = await startTestServer({ config: { trustProxy: 1 } });
afterAll(server.close);
beforeEach(async () => {
  await server.database.delete(rateLimits);
});

const postCode = (email, { url } = server) => supertest(url).post('/auth/code').send({ email });
const postCodeFrom = (forwardedFor) =>
  postCode(createTestEmail()).set('X-Forwarded-For', forwardedFor);

function backdateRateLimits(minuteCount) {
  return server.database.update(rateLimits).set({ expire: sql`expire - ${minuteCount * 60_000}` });
}

it('allows 5 codes for an email in 15 minutes, across two instances', async () => {
  const instances = [server, await server.addInstance()];

  const responses = await runInParallel(8, (index) => postCode(EMAIL, instances[index % 2]));

  expect(countStatuses(responses)).toEqual({ 204: 5, 429: 3 });
});

it('sets Retry-After to the seconds that remain of the window', async () => {
  await runInParallel(5, () => postCode(EMAIL));
  await backdateRateLimits(5);

  const response = await postCode(EMAIL).expect(429);

  expect(Math.ceil(Number(response.get('Retry-After')) / 60)).toBe(10);
});

it('allows 20 codes for an email in a day', async () => {
  for (let windowIndex = 0; windowIndex < 4; windowIndex += 1) {
    await runInParallel(5, () => postCode(EMAIL).expect(204));
    await backdateRateLimits(15);
  }

  const response = await postCode(EMAIL).expect(429);

  expect(response.body.message).toContain('20 in 86400 seconds');
});

it('allows 100 codes an hour for the IP address that the trusted proxy reports', async () => {
  const responses = await runInParallel(101, (index) =>
    postCodeFrom(`127.0.1.${index}, 127.0.0.2`)
  );

  expect(countStatuses(responses)).toEqual({ 204: 100, 429: 1 });
});

it('counts each IP address separately', async () => {
  await runInParallel(100, () => postCodeFrom('127.0.0.2'));

  expect((await postCodeFrom('127.0.0.3')).status).toBe(204);
});
