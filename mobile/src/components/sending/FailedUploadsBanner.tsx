import { formatCount } from '@doorsill/domain';

import { useSession } from '../../contexts/runtimeContexts';
import { usePhotos } from '../../hooks/usePhotos';
import { Banner } from '../common/Banner';

export function FailedUploadsBanner({ photoIds }: { photoIds: string[] }) {
  const { uploads } = useSession();
  const { getUploadState } = usePhotos();
  const failedIds = photoIds.filter((photoId) => getUploadState(photoId) === 'failed');
  if (failedIds.length === 0) return null;
  return (
    <Banner
      tone="danger"
      title={`${formatCount(failedIds.length, 'upload')} failed`}
      action={{ label: 'Retry', onPress: () => failedIds.forEach(uploads.retryUpload) }}
    />
  );
}
