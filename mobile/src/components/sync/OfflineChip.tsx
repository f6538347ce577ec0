import {
  useIsOffline,
  usePendingUploadCount,
  useQueuedRecordCount,
} from '../../hooks/useSyncStatus';
import { StatusChip } from '../common/StatusChip';

function QueuedCountChip() {
  const queuedCount = useQueuedRecordCount() + usePendingUploadCount();
  const label = queuedCount === 0 ? 'Offline' : `Offline · ${queuedCount} to sync`;
  return <StatusChip label={label} tone="neutral" icon="cloud-offline-outline" />;
}

export function OfflineChip() {
  return useIsOffline() ? <QueuedCountChip /> : null;
}
