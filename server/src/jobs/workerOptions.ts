import { Logger, type RunnerOptions } from 'graphile-worker';

import type { Dependencies } from '../dependencies';
import { createTaskList, CRONTAB } from './tasks';

const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'info', debug: 'debug' } as const;

export function createWorkerOptions(dependencies: Dependencies): RunnerOptions {
  const { database, logger } = dependencies;
  return {
    pgPool: database.$client,
    taskList: createTaskList(dependencies),
    crontab: CRONTAB,
    concurrency: 2,
    noHandleSignals: true,
    // The third argument is not logged: it has the job's payload, which can contain photo tokens.
    logger: new Logger(() => (level, message) => logger[LOG_LEVELS[level]](message)),
  };
}
