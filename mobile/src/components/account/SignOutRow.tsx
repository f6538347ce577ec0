import { formatCount } from '@doorsill/domain';

import { useRuntime, useSession } from '../../contexts/runtimeContexts';
import { useDialogs } from '../../hooks/useDialogs';
import {
  usePendingUploadCount,
  useQueuedRecordCount,
  useRejectedEntries,
} from '../../hooks/useSyncStatus';
import { ActionRow } from '../common/Row';

/** Returns a line for each kind of work that exists only on this phone. */
function useUnsyncedWork(): string[] {
  const counts = [
    [useQueuedRecordCount(), 'change', 'waiting to sync'],
    [useRejectedEntries().length, 'change', "that couldn't sync"],
    [usePendingUploadCount(), 'photo', 'not uploaded yet'],
  ] as const;
  return counts
    .filter(([count]) => count > 0)
    .map(([count, noun, state]) => `${formatCount(count, noun)} ${state}`);
}

export function SignOutRow() {
  const { auth } = useRuntime();
  const session = useSession();
  const { askConfirmation } = useDialogs();
  const unsyncedWork = useUnsyncedWork();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await askConfirmation(
      unsyncedWork.length > 0
        ? {
            title: 'Sign out and lose unsynced work?',
            message: 'Signing out deletes what is only on this phone:',
            items: unsyncedWork,
            confirmLabel: 'Sign out anyway',
            isDestructive: true,
          }
        : {
            title: 'Sign out?',
            message:
              'Everything is synced. Your data is removed from this phone until you sign in again.',
            confirmLabel: 'Sign out',
          }
    );
    if (isConfirmed) await auth.signOut(session);
  }

  return (
    <ActionRow
      icon="log-out-outline"
      tone="neutral"
      title="Sign out"
      trailing={null}
      onPress={confirmSignOut}
    />
  );
}
