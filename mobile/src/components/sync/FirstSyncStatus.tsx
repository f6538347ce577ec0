import { useSession } from '../../contexts/runtimeContexts';
import { useSyncError } from '../../hooks/useSyncStatus';
import { getErrorMessage } from '../../services/errorMessages';
import { Button } from '../common/Button';
import { SkeletonCards } from '../common/SkeletonCards';
import { StateMessage } from '../common/StateMessage';

/** Replaces an empty list until the app knows whether the account has records. */
export function FirstSyncStatus() {
  const { sync } = useSession();
  const syncError = useSyncError();
  if (syncError === null) return <SkeletonCards count={4} label="Loading" />;
  return (
    <StateMessage icon="cloud-offline-outline" tone="neutral" {...getErrorMessage(syncError)}>
      <Button label="Try again" onPress={sync.syncNow} />
    </StateMessage>
  );
}
