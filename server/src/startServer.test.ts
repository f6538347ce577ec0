import { Agent } from 'node:http';

import { addCalendarDays, getUtcDate } from '@doorsill/domain';
import { sql } from 'drizzle-orm';
import supertest from 'supertest';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

import { runTransaction } from './db/database';
import { enqueueJob } from './jobs/enqueueJob';
import { startServer } from './startServer';
import { runInParallel } from './testing/concurrency';
import { createFinalisedLease } from './testing/requests';
import { createEmptyDatabase, runAdminQuery } from './testing/testDatabase';
import { startTestServer } from './testing/testServer';
import { createTestUser } from './testing/testUser';

const POLL_OPTIONS = { timeout: 30_000 };

const { config, logger, database, inbox, url, close } = await startTestServer();
const databaseName = new URL(config.databaseUrl).pathname.slice(1);
const options = { config, logger, receiptVerifiers: {} };
afterAll(close);

const getHealth = ({ port }) => supertest(`http://127.0.0.1:${port}`).get('/health');

async function startServerForTest() {
  const server = await startServer(options);
  onTestFinished(server.close);
  return server;
}

async function createUserWithDueReminder() {
  const user = await createTestUser({ url, database });
  const endDate = addCalendarDays(getUtcDate(new Date()), 20);
  await createFinalisedLease(user, { startDate: '2020-01-01', endDate });
  return user;
}

function dropConnections() {
  const statement =
    'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1';
  return runAdminQuery(statement, [databaseName]);
}

it('migrates an empty database once when servers start together', async () => {
  const emptyDatabase = await createEmptyDatabase();
  onTestFinished(emptyDatabase.drop);
  const sharedOptions = { ...options, config: { ...config, databaseUrl: emptyDatabase.url } };

  const servers = await runInParallel(2, () => startServer(sharedOptions));
  for (const server of servers) onTestFinished(server.close);

  expect(await Promise.all(servers.map(getHealth))).toMatchObject([
    { status: 200 },
    { status: 200 },
  ]);
});

it('runs the reminder job that was missed while no server was running', async () => {
  await (await startServer(options)).close();
  const user = await createUserWithDueReminder();
  await database.execute(sql`
    update graphile_worker._private_known_crontabs
    set known_since = now() - interval '2 days', last_execution = now() - interval '2 days'
  `);

  await startServerForTest();

  await expect.poll(() => inbox.listMails(user.email), POLL_OPTIONS).toHaveLength(1);
});

it('completes a running request before it closes', async () => {
  let closing;
  function closeServer(_request, _response, next) {
    closing = server.close();
    next();
  }
  const server = await startServer({ ...options, middleware: [closeServer] });

  const response = await supertest(`http://127.0.0.1:${server.port}`)
    .post('/auth/code')
    .send({ email: 'sam@example.com' });
  await closing;

  expect(response.status).toBe(204);
});

it('keeps an idle connection open for 65 seconds', async () => {
  const server = await startServerForTest();

  const response = await getHealth(server).agent(new Agent({ keepAlive: true }));

  expect(response.get('Keep-Alive')).toBe('timeout=65');
});

it('serves no further request on a keep-alive connection that was busy at closing', async () => {
  let closing;
  function closeServer(_request, _response, next) {
    closing ??= server.close();
    next();
  }
  const server = await startServer({ ...options, middleware: [closeServer] });
  onTestFinished(() => closing);
  const agent = new Agent({ keepAlive: true, maxSockets: 1 });
  await getHealth(server).agent(agent).expect(200);

  await expect(getHealth(server).agent(agent)).rejects.toThrow(/ECONN|socket hang up/);
});

describe('when PostgreSQL drops its connections', () => {
  it('serves the next request', async () => {
    const server = await startServerForTest();
    await getHealth(server).expect(200);

    await dropConnections();

    expect((await getHealth(server)).status).toBe(200);
  });

  it('runs the next job', async () => {
    await startServerForTest();
    const user = await createUserWithDueReminder();
    await dropConnections();

    await runTransaction(database, (transaction) => enqueueJob(transaction, 'send_reminders', {}));

    await expect.poll(() => inbox.listMails(user.email), POLL_OPTIONS).toHaveLength(1);
  });
});
