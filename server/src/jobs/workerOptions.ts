import { Logger, type RunnerOptions } from 'graphile-worker';

import type { Dependencies } from '../dependencies';
import { createTaskList, CRONTAB } from './tasks';

const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'info', debug: 'debug' } as const;

// A worker exits if it loses PostgreSQL while it completes a job. By default that stops all jobs.
const replaceExitedWorker: GraphileConfig.Plugin = {
  name: 'ReplaceExitedWorker',
  worker: {
    middleware: { poolWorkerPrematureExit: (_next, event) => event.replaceWithNewWorker() },
  },
};

export function createWorkerOptions(dependencies: Dependencies): RunnerOptions {
  const { database, logger } = dependencies;
  return {
    pgPool: database.$client,
    taskList: createTaskList(dependencies),
    crontab: CRONTAB,
    concurrency: 2,
    noHandleSignals: true,
    preset: { plugins: [replaceExitedWorker] },
    // The third argument is not logged: it has the job's payload, which can contain photo tokens.
    logger: new Logger(() => (level, message) => logger[LOG_LEVELS[level]](message)),
  };
}
