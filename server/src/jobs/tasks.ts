import type { TaskList } from 'graphile-worker';

import { deleteExpiredSessions } from '../auth/sessions';
import { deleteExpiredSignInCodes } from '../auth/signInCodes';
import type { Dependencies } from '../dependencies';
import { deleteExpiredRateLimits } from '../http/rateLimiter';
import { createPhotoTasks } from '../photos/fileDeletionJob';
import { sendReminders } from '../reminders/sendReminders';

// Times are UTC. `fill` runs a job at start if no server was running at its time in the last day;
// 10 attempts span about 3.5 hours.
export const CRONTAB = `
0 8 * * * send_reminders ?fill=1d&max=10
30 * * * * delete_expired_rows ?max=1
`;

export function createTaskList(dependencies: Dependencies): TaskList {
  const { database } = dependencies;
  return {
    ...createPhotoTasks(dependencies),
    send_reminders: async () => {
      await sendReminders(dependencies);
    },
    delete_expired_rows: async () => {
      await deleteExpiredSignInCodes(database);
      await deleteExpiredSessions(database);
      await deleteExpiredRateLimits(database);
    },
  };
}
