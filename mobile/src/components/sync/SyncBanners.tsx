import { formatCount } from '@doorsill/domain';
import { View } from 'react-native';

import { useRejectedEntries, useSyncError } from '../../hooks/useSyncStatus';
import { getErrorMessage } from '../../services/errorMessages';
import { NetworkError } from '../../services/errors';
import { Banner } from '../common/Banner';
import { RejectionBanner } from './RejectionBanner';

/** Shows sync problems at the top of a list. Being offline is not one; the header shows that. */
export function SyncBanners() {
  const rejectedCount = useRejectedEntries().length;
  const syncError = useSyncError();
  const showsError = syncError !== null && !(syncError instanceof NetworkError);
  if (rejectedCount === 0 && !showsError) return null;
  return (
    <View className="gap-3 pb-3">
      {rejectedCount > 0 && (
        <RejectionBanner
          detail={`${formatCount(rejectedCount, 'change needs', 'changes need')} your decision.`}
        />
      )}
      {showsError && <Banner tone="warning" {...getErrorMessage(syncError)} />}
    </View>
  );
}
