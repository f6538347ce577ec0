import type { TaskList } from 'graphile-worker';

import { deleteExpiredSessions } from '../auth/sessions';
import type { Dependencies } from '../dependencies';
import { deleteExpiredRateLimits } from '../http/rateLimiter';

export const CRONTAB = '30 * * * * delete_expired_rows';

export function createTaskList(dependencies: Dependencies): TaskList {
  const { database } = dependencies;
  return {
    delete_expired_rows: async () => {
      await deleteExpiredSessions(database);
      await deleteExpiredRateLimits(database);
    },
  };
}
