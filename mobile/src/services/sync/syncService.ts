import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { getUser } from '../api/accountApi';
import { assertConnected } from '../api/httpClient';
import { createRetryTimer } from '../retryTimer';
import type { SessionContext } from '../session/sessionContext';
import { pullRecords } from './pull';
import { pushQueuedRecords } from './push';

// An inspection is saved on every keystroke.
const EDIT_DEBOUNCE_MS = 400;

/** `onSettled` also runs after a failed sync: with full storage, only it can free space. */
export function createSyncService(context: SessionContext, onSettled: () => void) {
  const { http, connectivityStore, userStore, signal } = context;
  /** Holds the error of the latest sync, or null if it succeeded. */
  const errorStore = createStore<{ error: unknown }>(() => ({ error: null }));
  const retryTimer = createRetryTimer(syncInBackground, signal);

  // Every request whose response updates a record or the user runs through this queue, so an
  // older response never overwrites a newer one.
  const runExclusively = pLimit(1);
  let queuedSync: Promise<void> | null = null;

  async function runSync(): Promise<void> {
    queuedSync = null;
    try {
      // Checked before the push, which would mark new records as sent.
      assertConnected(connectivityStore);
      const [pushFailure] = await pushQueuedRecords(context);
      await pullRecords(context);
      userStore.setState(await getUser(http));
      if (pushFailure) throw pushFailure.error;
      errorStore.setState({ error: null });
      retryTimer.resetBackoff();
    } catch (error) {
      errorStore.setState({ error });
      retryTimer.scheduleRetry();
      throw error;
    } finally {
      onSettled();
    }
  }

  /** Resolves after a complete sync that started after this call. */
  function syncNow(): Promise<void> {
    queuedSync ??= runExclusively(runSync);
    return queuedSync;
  }

  function syncInBackground(): void {
    // runSync has stored the error and scheduled a retry.
    syncNow().catch(() => undefined);
  }

  function syncAfterEdit(): void {
    retryTimer.scheduleAfter(EDIT_DEBOUNCE_MS);
  }

  return { errorStore, runExclusively, syncNow, syncInBackground, syncAfterEdit };
}

export type SyncService = ReturnType<typeof createSyncService>;
