import { randomUUID } from 'node:crypto';
import { createServer } from 'node:net';

import { RECORD_TYPES } from '@doorsill/domain';
import { buildProperty } from '@doorsill/domain/src/testing/factories';
import { sql } from 'drizzle-orm';
import supertest from 'supertest';
import { afterAll, expect, it, onTestFinished } from 'vitest';

import { createApp } from '../app';
import { runWriteTransaction } from '../db/writeTransaction';
import { createDependencies } from '../dependencies';
import { putRecord } from '../testing/requests';
import { startTestServer } from '../testing/testServer';
import { createTestUser } from '../testing/testUser';
import { listenOnPort } from './listen';

const server = await startTestServer();
const user = await createTestUser(server);
afterAll(server.close);

it('returns 400 that names the cause for malformed JSON', async () => {
  const response = await user.api.patch('/me').type('json').send('{"notifyEmail":').expect(400);

  expect(response.body).toEqual({
    code: 'malformed_request',
    message: expect.stringContaining('JSON'),
  });
});

it('returns 400 for a malformed URL escape', async () => {
  const response = await user.api.delete('/leases/%E0%A4%A').expect(400);

  expect(response.body.code).toBe('malformed_request');
});

it.each(RECORD_TYPES)('returns 400 for a PUT to %s without a body', async (type) => {
  const response = await user.api.put(`/${type}/${randomUUID()}`).expect(400);

  expect(response.body.fieldErrors).toHaveProperty('body');
});

it.each([
  [2_000_000, 200],
  [2_100_000, 413],
])('answers a JSON body of %i bytes with %i', async (byteCount, expectedStatus) => {
  const fields = buildProperty({ padding: 'x'.repeat(byteCount) });

  expect((await putRecord(user, 'properties', fields)).status).toBe(expectedStatus);
});

it('returns 415 for an unsupported charset', async () => {
  const response = await user.api.patch('/me').type('application/json; charset=latin1').send('{}');

  expect(response.body.code).toBe('unsupported_media_type');
});

it('returns 404 in the error format for an unknown route', async () => {
  const response = await user.api.get('/tenants').expect(404);

  expect(response.body).toEqual({ code: 'not_found', message: 'No route matches GET /tenants' });
});

it('returns 503 for a request whose PostgreSQL connection is dropped', async () => {
  const dropBlockedConnections = () =>
    server.database.execute(sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'
    `);

  // The account's lock blocks the PUT until its connection is dropped.
  const response = await runWriteTransaction(server.database, user.id, async () => {
    const pendingResponse = Promise.resolve(putRecord(user, 'properties', buildProperty()));
    await expect.poll(dropBlockedConnections, { timeout: 30_000 }).toMatchObject({ rowCount: 1 });
    return pendingResponse;
  });

  expect(response).toMatchObject({ status: 503, body: { code: 'database_unavailable' } });
});

it('returns 503 for /health while PostgreSQL is unreachable', async () => {
  const resettingServer = createServer((socket) => socket.resetAndDestroy());
  const port = await listenOnPort(resettingServer, 0, '127.0.0.1');
  onTestFinished(() => resettingServer.close());
  const config = {
    ...server.config,
    databaseUrl: `postgres://doorsill@127.0.0.1:${port}/doorsill`,
  };

  const response = await supertest(createApp(createDependencies({ ...server, config }))).get(
    '/health'
  );

  expect(response).toMatchObject({ status: 503, body: { code: 'database_unavailable' } });
});
