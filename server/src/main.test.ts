import { createServer } from 'node:net';

import { createFakeReceipt } from '@doorsill/dev/fakes/fakeReceipt';
import { addCalendarDays, getUtcDate } from '@doorsill/domain';
import { sql } from 'drizzle-orm';
import supertest from 'supertest';
import { afterAll, expect, it, onTestFinished } from 'vitest';

import { listenOnPort } from './http/listen';
import { countStatuses, runInParallel } from './testing/concurrency';
import { createFinalisedLease, getBalance } from './testing/requests';
import { spawnEntry } from './testing/serverProcess';
import { createEmptyDatabase } from './testing/testDatabase';
import { startTestServer } from './testing/testServer';
import { createTestUser } from './testing/testUser';

const server = await startTestServer();
const { config, database } = server;
afterAll(server.close);

it('starts two processes together on an empty database', async () => {
  const emptyDatabase = await createEmptyDatabase();
  onTestFinished(emptyDatabase.drop);

  const responses = await runInParallel(2, async () => {
    const url = await spawnEntry('main.ts', {
      ...config,
      databaseUrl: emptyDatabase.url,
    }).waitForUrl();
    return supertest(url).post('/auth/code').send({ email: 'sam@example.com' });
  });

  expect(countStatuses(responses)).toEqual({ 204: 2 });
});

it('credits no fake receipt', async () => {
  const url = await spawnEntry('main.ts', config).waitForUrl();
  const user = await createTestUser({ url, database });
  const receipt = createFakeReceipt({ purchaseId: '1', userId: user.id, productId: 'credits_10' });

  await user.api.post('/credits/purchase').send({ receipt }).expect(503);

  expect(await getBalance(user)).toBe(1);
});

it('keeps serving when PostgreSQL drops the connection that completes a job', async () => {
  const faultyServer = await startTestServer();
  onTestFinished(faultyServer.close);
  await faultyServer.database.execute(sql`
    create function drop_connection() returns trigger language plpgsql
      as 'begin perform pg_terminate_backend(pg_backend_pid()); end';
    create trigger fault before delete on graphile_worker._private_jobs
      for each row execute function drop_connection();
    select graphile_worker.add_job('delete_expired_rows');
  `);

  const { waitForLogEntry, waitForUrl } = spawnEntry('main.ts', faultyServer.config);
  await waitForLogEntry('Background query failed');

  expect((await supertest(await waitForUrl()).get('/health')).status).toBe(200);
});

it('exits with status 0 on SIGTERM', async () => {
  const { child, exit, waitForUrl } = spawnEntry('main.ts', config);
  await waitForUrl();

  child.kill('SIGTERM');

  expect(await exit).toEqual({ exitCode: 0, stderr: '' });
});

it('fails with one line that names each missing variable', async () => {
  const { exit } = spawnEntry('main.ts', { ...config, smtpUrl: '', mailFrom: '' });

  expect(await exit).toEqual({
    exitCode: 1,
    stderr: 'Invalid configuration: SMTP_URL is required; MAIL_FROM is required\n',
  });
});

it('fails with one line when PostgreSQL is unreachable', async () => {
  const resettingServer = createServer((socket) => socket.resetAndDestroy());
  const port = await listenOnPort(resettingServer, 0, '127.0.0.1');
  onTestFinished(() => resettingServer.close());

  const databaseUrl = `postgres://doorsill@127.0.0.1:${port}/doorsill`;
  const { exit } = spawnEntry('main.ts', { ...config, databaseUrl });

  expect(await exit).toEqual({
    exitCode: 1,
    stderr: expect.stringMatching(/^Cannot connect to PostgreSQL at DATABASE_URL: .+\n$/),
  });
});

it('has sent the due reminders when the reminder entry exits', async () => {
  const user = await createTestUser(server);
  const endDate = addCalendarDays(getUtcDate(new Date()), 20);
  await createFinalisedLease(user, { startDate: '2020-01-01', endDate });

  const { exit } = spawnEntry('reminders/main.ts', config);

  expect(await exit).toEqual({ exitCode: 0, stderr: '' });
  expect(server.inbox.listMails(user.email)).toHaveLength(1);
});
