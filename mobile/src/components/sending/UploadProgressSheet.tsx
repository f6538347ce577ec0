import { useEffect } from 'react';

import type { CloseSheet } from '../../contexts/SheetProvider';
import { usePhotos } from '../../hooks/usePhotos';
import { Button, ButtonRow } from '../common/Button';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';
import { Sheet } from '../sheets/Sheet';
import { FailedUploadsBanner } from './FailedUploadsBanner';

interface UploadProgressSheetProps {
  photoIds: string[];
  /** Called with true when every photo is uploaded, or for "Send anyway". */
  onClose: CloseSheet<true>;
}

export function UploadProgressSheet({ photoIds, onClose }: UploadProgressSheetProps) {
  const { getUploadState } = usePhotos();
  const uploadedCount = photoIds.filter((id) => getUploadState(id) === 'uploaded').length;
  const isComplete = uploadedCount === photoIds.length;

  useEffect(() => {
    if (isComplete) onClose(true);
  }, [isComplete, onClose]);

  const footer = (
    <ButtonRow>
      <Button
        label="Send anyway"
        variant="secondary"
        className="grow"
        onPress={() => onClose(true)}
      />
      <Button label="Send later" className="grow" onPress={() => onClose()} />
    </ButtonRow>
  );
  return (
    <Sheet title="Photos are still uploading" onClose={onClose} footer={footer}>
      <Text weight="semibold">
        {uploadedCount} of {photoIds.length} uploaded
      </Text>
      <ProgressBar label="Uploaded photos" value={uploadedCount} max={photoIds.length} />
      <Text color="muted">
        Your email opens as soon as they finish. If you send it now, the rest read “upload pending”
        and appear on the report's photo page later.
      </Text>
      <FailedUploadsBanner photoIds={photoIds} />
    </Sheet>
  );
}
