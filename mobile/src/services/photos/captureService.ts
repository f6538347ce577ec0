import { LIMITS } from '@doorsill/domain';

import { findView } from '../../stores/recordViews';
import type { PickedPhoto } from '../device/types';
import type { InspectionService, ItemReference } from '../inspections/inspectionService';
import type { SessionContext } from '../session/sessionContext';

const PENDING_CAPTURE_KEY = 'pendingCapture';

export type PhotoSource = 'camera' | 'gallery';

interface Capture extends ItemReference {
  source: PhotoSource;
}

interface CaptureResult {
  /** The number of picked photos beyond the item's limit. */
  excessCount: number;
  /** The number of picked photos that could not be decoded or stored. */
  failedCount: number;
}

export function createCaptureService(context: SessionContext, inspections: InspectionService) {
  const { accountStorage, recordStore, photoStore, photoFiles, services } = context;
  const { photoPicker, random } = services;

  function getRemainingCapacity({ inspectionId, itemId }: ItemReference): number {
    const inspection = findView(recordStore.getState(), 'inspections', inspectionId);
    const item = inspection?.items.find(({ id }) => id === itemId);
    return item ? LIMITS.photosPerItem - item.photos.length : 0;
  }

  /** Writes the files first, so that an item never lists a photo without them. */
  async function attachPhoto(item: ItemReference, { uri, ...time }: PickedPhoto): Promise<void> {
    const id = random.createUuid();
    photoStore.addIds('importingIds', [id]);
    try {
      await photoFiles.importPhoto(id, uri);
      photoStore.addIds('fullSizeIds', [id]);
      photoStore.addIds('thumbnailIds', [id]);
      await inspections.updateItem(item, ({ photos }) => ({
        photos: [...photos, { id, ...time }],
      }));
    } finally {
      photoStore.removeId('importingIds', id);
    }
  }

  /** Attaches one photo at a time, because a decoded photo needs tens of megabytes. */
  async function finishCapture(item: ItemReference, photos: PickedPhoto[]): Promise<CaptureResult> {
    // Some Android pickers ignore selectionLimit.
    const acceptedPhotos = photos.slice(0, getRemainingCapacity(item));
    let failedCount = 0;
    for (const photo of acceptedPhotos) {
      await attachPhoto(item, photo).catch(() => (failedCount += 1));
    }
    await accountStorage.writeValue(PENDING_CAPTURE_KEY, null);
    return { excessCount: photos.length - acceptedPhotos.length, failedCount };
  }

  async function capturePhotos(capture: Capture): Promise<CaptureResult> {
    const capacity = getRemainingCapacity(capture);
    if (capacity === 0) throw new Error(`itemId ${capture.itemId} has no capacity for a photo`);
    // Android may destroy the activity while the picker is open.
    await accountStorage.writeValue(PENDING_CAPTURE_KEY, capture);
    const photos =
      capture.source === 'camera'
        ? await photoPicker.takePhoto()
        : await photoPicker.pickFromGallery(capacity);
    return finishCapture(capture, photos);
  }

  /** Attaches the result of a capture that was interrupted by the end of the previous launch. */
  async function recoverCapture(): Promise<void> {
    const capture = await accountStorage.readValue<Capture>(PENDING_CAPTURE_KEY);
    if (capture) await finishCapture(capture, await photoPicker.getPendingPhotos(capture.source));
  }

  return { capturePhotos, recoverCapture };
}
