import { type Inspection, listPhotoIds } from '@doorsill/domain';
import { useEffect, useState } from 'react';

import { useSession } from '../contexts/runtimeContexts';
import { buildReportDocument } from '../services/sending/documentBuilders';
import { usePhotos } from './usePhotos';

export function useReportHtml(inspection: Inspection) {
  const { id, updatedAt } = inspection;
  const session = useSession();
  const { getUploadState } = usePhotos();
  const [report, setReport] = useState<{ html: string } | 'loading' | 'failed'>('loading');
  const [attemptCount, setAttemptCount] = useState(1);
  // New HTML resets the scroll position, so it is built after the last upload, not after each one.
  const isUploaded = listPhotoIds(inspection).every(
    (photoId) => getUploadState(photoId) === 'uploaded'
  );

  useEffect(() => {
    let isCurrent = true;
    void buildReportDocument(session, id)
      .catch(() => 'failed' as const)
      .then((result) => isCurrent && setReport(result));
    return () => {
      isCurrent = false;
    };
  }, [session, id, updatedAt, isUploaded, attemptCount]);

  return { report, retryReport: () => setAttemptCount(attemptCount + 1) };
}
