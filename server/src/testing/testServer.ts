import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runOnce } from 'graphile-worker';

import { createApp } from '../app';
import type { Config } from '../config';
import type { ReceiptVerifiers } from '../credits/receiptVerifier';
import { closeDatabase } from '../db/database';
import { createDependencies, type Dependencies, type DependencyOptions } from '../dependencies';
import { listenOnPort } from '../http/listen';
import { createWorkerOptions } from '../jobs/workerOptions';
import { createLogger } from '../logger';
import { createTestDatabase } from './testDatabase';
import { startTestInbox, type TestInbox } from './testInbox';

export interface TestServerOptions {
  receiptVerifiers?: ReceiptVerifiers;
  config?: Partial<Pick<Config, 'databasePoolSize' | 'storeTesterEmails' | 'trustProxy'>>;
}

interface Instance extends Dependencies {
  url: string;
  close(): Promise<void>;
}

export interface TestServer extends Instance {
  inbox: TestInbox;
  logLines: string[];
  /** Runs the queued jobs to completion. A test server runs none by itself. */
  runJobs(): Promise<void>;
  /** Starts an instance with its own pool on the same database. `close` stops it too. */
  addInstance(): Promise<Dependencies & { url: string }>;
}

async function startInstance(options: DependencyOptions): Promise<Instance> {
  const httpServer = createServer();
  const url = `http://127.0.0.1:${await listenOnPort(httpServer, 0, '127.0.0.1')}`;
  const config = { ...options.config, publicUrl: url };
  const dependencies = createDependencies({ ...options, config });
  httpServer.on('request', createApp(dependencies));

  async function close() {
    httpServer.close().closeAllConnections();
    await once(httpServer, 'close');
    await closeDatabase(dependencies.database);
  }
  return { ...dependencies, url, close };
}

/** Serves the API on the loopback interface, with its own database, inbox and photo directory. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const testDatabase = await createTestDatabase();
  const inbox = await startTestInbox();
  const logLines: string[] = [];
  const logger = createLogger({ write: (line) => logLines.push(line) });
  const config: Config = {
    databaseUrl: testDatabase.url,
    databasePoolSize: 4,
    smtpUrl: inbox.smtpUrl,
    mailFrom: 'Doorsill <no-reply@example.com>',
    publicUrl: '',
    photoDirectory: await mkdtemp(path.join(tmpdir(), 'doorsill-photos-')),
    port: 0,
    trustProxy: 0,
    storeTesterEmails: [],
    ...options.config,
  };

  const instances: Instance[] = [];
  async function addInstance() {
    const { receiptVerifiers = {} } = options;
    const instance = await startInstance({ config, logger, receiptVerifiers });
    instances.push(instance);
    return instance;
  }
  async function close() {
    await Promise.all(instances.map((instance) => instance.close()));
    await inbox.close();
    await testDatabase.drop();
    await rm(config.photoDirectory, { recursive: true, force: true });
  }

  const firstInstance = await addInstance();
  const runJobs = () => runOnce(createWorkerOptions(firstInstance));
  return { ...firstInstance, inbox, logLines, runJobs, addInstance, close };
}
