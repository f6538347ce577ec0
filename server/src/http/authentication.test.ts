import { RECORD_TYPES } from '@doorsill/domain';
import supertest from 'supertest';
import { afterAll, expect, it } from 'vitest';

import { startTestServer } from '../testing/testServer';

const ID = '00000000-0000-4000-8000-000000000000';

const server = await startTestServer();
afterAll(server.close);

it.each([
  ['delete', '/auth/session'],
  ['delete', '/account'],
  ['get', '/me'],
  ['patch', '/me'],
  ['get', '/sync'],
  ['post', `/leases/${ID}/finalise`],
  ['post', '/credits/purchase'],
  ['post', '/photos'],
  ...RECORD_TYPES.map((type) => ['put', `/${type}/${ID}`]),
  ...RECORD_TYPES.map((type) => ['delete', `/${type}/${ID}`]),
])('returns 401 for %s %s without a token', async (method, path) => {
  const response = await supertest(server.url)[method](path).expect(401);

  expect(response.body.code).toBe('unauthorized');
});

it.each(['Bearer unknown', 'Bearer', 'Basic c2FtOnNhbQ=='])(
  'returns 401 for Authorization: %s',
  async (header) => {
    const response = await supertest(server.url).get('/me').set('Authorization', header);

    expect(response.status).toBe(401);
  }
);

it('serves /health without a token', async () => {
  expect((await supertest(server.url).get('/health')).status).toBe(200);
});
