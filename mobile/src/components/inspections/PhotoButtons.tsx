import { formatCount, LIMITS } from '@doorsill/domain';

import { useSession } from '../../contexts/runtimeContexts';
import { useShowToast } from '../../contexts/ToastProvider';
import { useDialogs } from '../../hooks/useDialogs';
import { usePhotos } from '../../hooks/usePhotos';
import type { ItemReference } from '../../services/inspections/inspectionService';
import type { PhotoSource } from '../../services/photos/captureService';
import { Button, ButtonRow } from '../common/Button';
import { Text } from '../common/Text';

interface PhotoButtonsProps {
  itemReference: ItemReference;
  photoCount: number;
}

export function PhotoButtons({ itemReference, photoCount }: PhotoButtonsProps) {
  const { captures, services } = useSession();
  const { askChoice } = useDialogs();
  const { isImporting } = usePhotos();
  const showToast = useShowToast();

  async function addPhotos(source: PhotoSource): Promise<void> {
    const { failedCount, excessCount } = await captures.capturePhotos({ ...itemReference, source });
    if (failedCount + excessCount === 0) return;
    showToast({
      tone: 'danger',
      title: `${formatCount(failedCount + excessCount, 'photo')} couldn't be added`,
      detail:
        failedCount > 0
          ? "The file can't be read, or your phone's storage is full."
          : `A space holds up to ${LIMITS.photosPerItem} photos.`,
    });
  }

  async function takePhoto(): Promise<void> {
    if (await services.photoPicker.requestCameraPermission()) return addPhotos('camera');
    const choice = await askChoice({
      title: 'Camera access is off',
      choices: [
        {
          value: 'gallery',
          title: 'Choose from gallery',
          subtitle: 'Use photos you already have',
          icon: 'images-outline',
        },
        {
          value: 'settings',
          title: 'Open Settings',
          subtitle: 'Allow Doorsill to use the camera',
          icon: 'settings-outline',
        },
      ],
    });
    if (choice === 'gallery') await addPhotos('gallery');
    if (choice === 'settings') await services.linkOpener.openSettings();
  }

  const buttonProps = {
    variant: 'secondary',
    isCompact: true,
    className: 'grow',
    disabled: isImporting || photoCount >= LIMITS.photosPerItem,
  } as const;
  return (
    <>
      <ButtonRow>
        <Button icon="camera" label="Take photo" onPress={takePhoto} {...buttonProps} />
        <Button
          icon="images-outline"
          label="Gallery"
          onPress={() => addPhotos('gallery')}
          {...buttonProps}
        />
      </ButtonRow>
      <Text variant="caption" color="muted" className="text-center">
        {isImporting
          ? 'Saving photos…'
          : `${photoCount} of ${LIMITS.photosPerItem} photos · saved as you go`}
      </Text>
    </>
  );
}
