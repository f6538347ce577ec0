import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';

import express, { type RequestHandler } from 'express';
import { run } from 'graphile-worker';

import { createApp } from './app';
import { closeDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import { createDependencies, type Dependencies, type DependencyOptions } from './dependencies';
import { listenOnPort } from './http/listen';
import { createWorkerOptions } from './jobs/workerOptions';

// Above a proxy's usual 60 seconds, so that it never reuses a connection that the server is closing.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

interface ServerOptions extends DependencyOptions {
  /** Runs before the app. */
  middleware?: RequestHandler[];
}

interface RunningServer {
  port: number;
  dependencies: Dependencies;
  /** Stops accepting work, waits for running requests and jobs, then closes the pool. */
  close(): Promise<void>;
}

/** `close` ends only idle connections, so a proxy could keep a busy one open indefinitely. */
function closeConnectionsOnShutdown(httpServer: Server): void {
  httpServer.on('request', (_request, response) => {
    response.on('finish', () => {
      if (!httpServer.listening) httpServer.closeIdleConnections();
    });
  });
}

/** Migrates the database, serves the API and runs jobs. */
export async function startServer({
  middleware = [],
  ...options
}: ServerOptions): Promise<RunningServer> {
  const dependencies = createDependencies(options);
  const { config, database } = dependencies;
  await migrateDatabase(database);
  await mkdir(config.photoDirectory, { recursive: true });

  const app = express().use(...middleware, createApp(dependencies));
  const httpServer = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  closeConnectionsOnShutdown(httpServer);
  const port = await listenOnPort(httpServer, config.port);
  const worker = await run(createWorkerOptions(dependencies));

  async function close() {
    await Promise.all([once(httpServer.close(), 'close'), worker.stop()]);
    await closeDatabase(database);
  }
  return { port, dependencies, close };
}
